import { formatTrimmed } from '../formatNumber';
import type { ProgramStep } from './rtProtocol';

const SECONDS_PER_MINUTE = 60;
/** The share of the narrowest step that each half of a ramp takes. */
const RAMP_FRACTION = 0.14;
/** The longest step gets this much more remaining width than a step without a duration. */
const MAX_EXTRA_WEIGHT = 0.9;

type ProfileFrame = { width: number; top: number; bottom: number };
type ProfileSegment = { step: ProgramStep; left: number; width: number; y: number };

/** Formats as `30 s`, `15 min` or `1 min 30 s`. `null` is a final hold. */
export function formatDuration(durationSeconds: number | null): string {
  if (durationSeconds === null) return 'Hold';
  const minutes = Math.floor(durationSeconds / SECONDS_PER_MINUTE);
  const seconds = durationSeconds % SECONDS_PER_MINUTE;
  if (minutes === 0) return `${seconds} s`;
  return seconds === 0 ? `${minutes} min` : `${minutes} min ${seconds} s`;
}

export function formatTemperature(temperatureC: number): string {
  return `${formatTrimmed(temperatureC, 1)} °C`;
}

export function sumDurationSeconds(program: readonly ProgramStep[]): number {
  return program.reduce((sum, step) => sum + (step.durationSeconds ?? 0), 0);
}

function createLinePath(segments: readonly ProfileSegment[], frame: ProfileFrame): string {
  const rampWidth = Math.min(...segments.map((segment) => segment.width)) * RAMP_FRACTION;
  const commands = segments.map((segment, index) => {
    const start = index === 0 ? 'M0' : `L${segment.left + rampWidth}`;
    const endX =
      index === segments.length - 1 ? frame.width : segment.left + segment.width - rampWidth;
    return `${start} ${segment.y}H${endX}`;
  });
  return commands.join('');
}

/**
 * Lays out `program` between the `top` (hottest) and `bottom` (coldest) of `frame`. Longer steps
 * get more of the width that remains after every step has its `getMinWidth`.
 */
export function layoutThermalProfile(
  program: readonly ProgramStep[],
  frame: ProfileFrame,
  getMinWidth: (step: ProgramStep) => number = () => 0,
) {
  const temperaturesC = program.map((step) => step.temperatureC);
  const minTemperatureC = Math.min(...temperaturesC);
  const temperatureRangeC = Math.max(...temperaturesC) - minTemperatureC;
  const maxDurationSeconds = Math.max(1, ...program.map((step) => step.durationSeconds ?? 0));
  const getWeight = (step: ProgramStep) =>
    1 + (MAX_EXTRA_WEIGHT * (step.durationSeconds ?? 0)) / maxDurationSeconds;
  const remainingWidth = program.reduce((width, step) => width - getMinWidth(step), frame.width);
  const unitWidth = remainingWidth / program.reduce((sum, step) => sum + getWeight(step), 0);

  const segments: ProfileSegment[] = [];
  let left = 0;
  for (const step of program) {
    const level =
      temperatureRangeC === 0 ? 0.5 : (step.temperatureC - minTemperatureC) / temperatureRangeC;
    const width = getMinWidth(step) + getWeight(step) * unitWidth;
    segments.push({ step, left, width, y: frame.bottom - level * (frame.bottom - frame.top) });
    left += width;
  }

  return { segments, linePath: createLinePath(segments, frame) };
}
