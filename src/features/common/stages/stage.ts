import type { ResultImport } from '../../../data/records/importRecords';
import type { PlateLayout } from '../../../data/records/plateRecords';
import type { ProgramStep } from '../../../domain/reverseTranscription/rtProtocol';
import type { Destination } from '../routes';

export const STAGE_LABELS = ['RNA', 'RT', 'Plates', 'Results', 'Analysis'] as const;

/** `skipped` is bench work that was done without the app, as when starting from a result file. */
export type StageState = 'notStarted' | 'inProgress' | 'done' | 'stale' | 'skipped';

export type NextStep = {
  title: string;
  detail?: string;
  kind:
    | 'rna'
    | 'pipetting'
    | 'reconfirmation'
    | 'shortage'
    | 'layout'
    | 'import'
    | 'review'
    | 'analysis'
    | 'rerun';
  /** A step that reviews or repeats work, instead of advancing it. */
  isWarning?: boolean;
  destination: Destination;
};

export type ThumbnailContent =
  | { kind: 'yields'; yieldsNg: number[] }
  | { kind: 'program'; program: ProgramStep[] }
  | { kind: 'layout'; layout: PlateLayout }
  | { kind: 'heatmap'; resultImport: ResultImport };

/** One of the five parts of an experiment's workflow. */
export type Stage = {
  label: (typeof STAGE_LABELS)[number];
  state: StageState;
  headline: string;
  detail: string;
  /** Replaces `detail`, in amber. */
  warning?: string | null;
  thumbnail?: ThumbnailContent | null;
  destination: Destination;
  nextSteps: NextStep[];
};

/** `hasOutput` means measured samples, confirmed cDNA or a plated plate. */
export function getStageState(nextSteps: readonly NextStep[], hasOutput: boolean): StageState {
  if (nextSteps.length > 0) return 'inProgress';
  return hasOutput ? 'done' : 'skipped';
}
