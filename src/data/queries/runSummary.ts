import { multiplyDecimals, sumDecimals } from '../../domain/decimalArithmetic';
import { listRunAdditions } from '../../domain/reverseTranscription/mixTable';
import type { RunChange } from '../../domain/reverseTranscription/runChanges';
import {
  isOverdrawnRow,
  isValidRow,
  listBatchNames,
} from '../../domain/reverseTranscription/runRow';
import type { RtConfirmation, RtRun } from '../records/rtRecords';
import type { RecordReader } from '../storage/recordReader';
import { getAdditionState } from './mixCellMarks';
import { getRunCalculation, type RunStatus } from './runCalculation';

export type RunSummary = {
  run: RtRun;
  status: RunStatus;
  changes: RunChange[];
  batchNames: string[];
  /** The samples that have an RT row, with or without an error. */
  sampleIds: string[];
  /** Rows that are left out because of an error. 0 in a draft. */
  errorRowCount: number;
  isOverdrawn: boolean;
  /** Pipetting progress. Both counts are 0 unless `status` is `calculated`. */
  addedCellCount: number;
  cellCount: number;
  /** The confirmed cDNA after dilution, without no-RT product. `null` before confirmation. */
  cdnaVolumeUl: number | null;
};

export function sumConfirmedCdnaVolumeUl({ rows, dilutionFactor }: RtConfirmation): number {
  const volumesUl = rows.filter((row) => row.rowType === 'rt').map((row) => row.productVolumeUl);
  return multiplyDecimals(sumDecimals(volumesUl), dilutionFactor);
}

export function getRunSummary(reader: RecordReader, runId: string): RunSummary | null {
  const calculation = getRunCalculation(reader, runId);
  if (!calculation) return null;
  const { run, rows, status, changes, confirmation } = calculation;
  const additions = status === 'calculated' ? listRunAdditions(run.protocol, rows) : [];
  const states = additions.map((addition) => getAdditionState(reader, runId, addition));
  return {
    run,
    status,
    changes,
    batchNames: listBatchNames(rows),
    sampleIds: rows.filter((row) => row.rowType === 'rt').map((row) => row.sampleId),
    errorRowCount: status === 'draft' ? 0 : rows.filter((row) => !isValidRow(row)).length,
    isOverdrawn: rows.some(isOverdrawnRow),
    addedCellCount: states.filter((state) => state === 'added').length,
    cellCount: additions.length,
    cdnaVolumeUl: confirmation && sumConfirmedCdnaVolumeUl(confirmation),
  };
}
