import { getWellStatus } from '../analysis/measurements';
import type { ResultWell } from '../analysis/resultContent';
import { comparePositions } from '../plates/positions';
import type { CqRow } from '../resultImport/cqRow';
import type { WellMeasurement } from '../resultImport/joinWellMeasurements';

export type ImportedValue = {
  /** Unique within an import. */
  key: string;
  position: string;
  /** `unused`: the row is a discarded duplicate, or its well is empty or skipped in the layout. */
  status: ResultWell['status'] | 'unused';
  /** `null` if `status` is `absent`. */
  row: CqRow | null;
  /** `null` if `status` is `unused`. */
  measurement: WellMeasurement | null;
};

/** Returns every row of the file and every layout well that the file lacks, in row-major order. */
export function listImportedValues(
  rows: readonly CqRow[],
  measurements: readonly WellMeasurement[],
): ImportedValue[] {
  const measurementsByRowIndex = new Map(
    measurements.map((measurement) => [measurement.rowIndex, measurement]),
  );
  const fileValues = rows.map((row, rowIndex): ImportedValue => {
    const measurement = measurementsByRowIndex.get(rowIndex) ?? null;
    const status = measurement ? getWellStatus(measurement) : 'unused';
    return { key: String(rowIndex), position: row.position, status, row, measurement };
  });
  const absentValues = measurements
    .filter(({ rowIndex }) => rowIndex === null)
    .map((measurement): ImportedValue => {
      const { position, geneName } = measurement.well;
      return { key: `${position}:${geneName}`, position, status: 'absent', row: null, measurement };
    });
  return [...fileValues, ...absentValues].sort(comparePositions);
}
