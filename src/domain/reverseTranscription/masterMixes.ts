import { groupBy } from '../collections';
import { sumDecimals } from '../decimalArithmetic';
import { calculateMixVolumeUl, roundPipettedVolumeUl } from '../volumes';
import type { ReagentComponent, RtProtocol } from './rtProtocol';
import { type CalculatedRow, isValidRow, type RowType } from './runRow';
import { sumComponentVolumesUl } from './validateRtProtocol';

type ProtocolStep = { stepNumber: number; name: string; components: ReagentComponent[] };

export type MasterMix = {
  stepNumber: number;
  stepName: string;
  /** `null` if the step has no enzyme, so that RT and no-RT rows share the mix. */
  rowType: RowType | null;
  portions: number;
  components: (ReagentComponent & { totalVolumeUl: number })[];
  volumePerPortionUl: number;
  totalVolumeUl: number;
};

/** Returns the steps in order. Step 1 is always present, because RNA and water belong to it. */
export function listProtocolSteps(protocol: RtProtocol): ProtocolStep[] {
  const componentsByStep = groupBy(protocol.components, (component) => component.stepNumber);
  return [...new Set([1, ...componentsByStep.keys()])]
    .sort((first, second) => first - second)
    .map((stepNumber) => ({
      stepNumber,
      name: protocol.stepNames[stepNumber - 1] ?? '',
      components: componentsByStep.get(stepNumber) ?? [],
    }));
}

/** Rows with an error are left out. */
export function sumRnaMassNg(rows: readonly CalculatedRow[]): number {
  return sumDecimals(rows.filter(isValidRow).map((row) => row.result.value.rnaMassNg));
}

/** Returns one mix per step. A step with an enzyme has a second mix for the no-RT rows. */
export function calculateMasterMixes(
  { protocol, lossFactor }: { protocol: RtProtocol; lossFactor: number },
  rows: readonly CalculatedRow[],
): MasterMix[] {
  function calculateMix(step: ProtocolStep, rowType: RowType | null): MasterMix {
    const mixRows = rows
      .filter(isValidRow)
      .filter((row) => rowType === null || row.rowType === rowType);
    const portions = sumDecimals(mixRows.map((row) => row.result.value.portions));
    const components = step.components.map((component) => ({
      ...component,
      name: rowType === 'noRt' && component.isEnzyme ? 'Water' : component.name,
      totalVolumeUl: roundPipettedVolumeUl(
        calculateMixVolumeUl(component.volumePerReactionUl, portions, lossFactor),
      ),
    }));
    return {
      stepNumber: step.stepNumber,
      stepName: step.name,
      rowType,
      portions,
      components,
      volumePerPortionUl: sumComponentVolumesUl(step.components),
      totalVolumeUl: sumDecimals(components.map((component) => component.totalVolumeUl)),
    };
  }

  return listProtocolSteps(protocol)
    .flatMap((step) =>
      step.components.some((component) => component.isEnzyme)
        ? [calculateMix(step, 'rt'), calculateMix(step, 'noRt')]
        : [calculateMix(step, null)],
    )
    .filter((mix) => mix.totalVolumeUl > 0);
}
