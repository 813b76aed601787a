import { formatLeftOutReason } from '../../domain/analysis/analysisText';
import type {
  Measurement,
  ResultContent,
  ResultSample,
  ResultWell,
} from '../../domain/analysis/resultContent';
import { getElement } from '../../domain/collections';
import { formatFlag } from '../../domain/dataChecks/flagText';
import { formatWellStatus } from '../../domain/dataChecks/wellStatusText';
import { ROLE_NAMES } from '../../domain/plates/wellRoles';
import type { CqTerm } from '../../domain/units';
import { createTable, listFactorColumns, type Table } from './table';

type WellRow = {
  plateName: string;
  sample: ResultSample;
  conditionIndex: number | null;
  measurement: Measurement;
  well: ResultWell;
};

type ExclusionRow = {
  kind: string;
  sampleName: string;
  reason: string | null;
  geneName?: string;
  plateName?: string;
  well?: Pick<ResultWell, 'position' | 'cq'>;
};

function listWellRows({ measurements, samples, runs }: ResultContent): WellRow[] {
  return measurements.flatMap((measurement) => {
    const { plateName } = getElement(runs, measurement.runIndex);
    const sample = getElement(samples, measurement.sampleIndex);
    const { conditionIndex } = sample;
    return measurement.wells.map((well) => ({
      plateName,
      sample,
      conditionIndex,
      measurement,
      well,
    }));
  });
}

function formatWellNote({ sample, measurement, well }: WellRow): string | null {
  if (well.exclusionReason !== null) return well.exclusionReason;
  if (measurement.isSuperseded) return 'Not used: another run of this sample and gene was used';
  return sample.role === 'calibrator' ? 'Inter-run calibrator' : null;
}

/** Lists each well once, however many targets it normalises. */
export function createWellTable(content: ResultContent, cqTerm: CqTerm): Table {
  return createTable(
    [
      ['Plate', (row) => row.plateName],
      ['Well', (row) => row.well.position],
      ['Sample', (row) => row.sample.name],
      ...listFactorColumns(content),
      ['Gene', (row) => row.measurement.geneName],
      [`Raw ${cqTerm}`, (row) => row.well.cq],
      ['Status', (row) => formatWellStatus(row.well.status)],
      ['Note', formatWellNote],
    ],
    listWellRows(content),
  );
}

function listExclusionRows(content: ResultContent): ExclusionRow[] {
  const excludedWells = listWellRows(content)
    .filter(({ well }) => well.status === 'excluded')
    .map(({ plateName, sample, measurement, well }) => ({
      kind: 'Well',
      sampleName: sample.name,
      reason: well.exclusionReason,
      geneName: measurement.geneName,
      plateName,
      well,
    }));
  const excludedControls = content.excludedControlWells.map((well) => ({
    kind: 'Control well',
    sampleName: ROLE_NAMES[well.role],
    reason: well.exclusionReason,
    geneName: well.geneName,
    plateName: getElement(content.runs, well.runIndex).plateName,
    well,
  }));
  const deselectedSamples = content.samples
    .filter(({ role }) => role === 'leftOut')
    .map(({ name }) => ({ kind: 'Sample', sampleName: name, reason: 'Left out of the plan' }));
  const samplesWithoutValue = content.genes.flatMap(({ geneName, leftOutSamples }) =>
    leftOutSamples.map((leftOutSample) => ({
      kind: 'Sample, for one gene',
      sampleName: getElement(content.samples, leftOutSample.sampleIndex).name,
      reason: formatLeftOutReason(leftOutSample),
      geneName,
    })),
  );
  return [...excludedWells, ...excludedControls, ...deselectedSamples, ...samplesWithoutValue];
}

export function createExclusionTable(content: ResultContent, cqTerm: CqTerm): Table {
  return createTable(
    [
      ['Excluded', (row) => row.kind],
      ['Plate', (row) => row.plateName],
      ['Well', (row) => row.well?.position],
      ['Sample', (row) => row.sampleName],
      ['Gene', (row) => row.geneName],
      [`Raw ${cqTerm}`, (row) => row.well?.cq],
      ['Reason', (row) => row.reason],
    ],
    listExclusionRows(content),
  );
}

export function createFlagTable({ openFlags }: ResultContent, cqTerm: CqTerm): Table {
  return createTable(
    [
      ['Open flag', (row) => row.title],
      ['Where', (row) => row.subject],
      ['Finding', (row) => row.description],
    ],
    openFlags.map((flag) => formatFlag(flag, cqTerm)),
  );
}
