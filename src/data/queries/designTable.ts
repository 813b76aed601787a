import { listDistinctNames } from '../../domain/names';
import type { Experiment } from '../records/experimentRecords';
import type { RnaSample } from '../records/rnaRecords';
import type { RecordReader } from '../storage/recordReader';
import { getExperiment, getExperimentDesign } from './experiments';
import { listGroupNames, listSamples } from './samples';

export type DesignTable = {
  experiment: Experiment;
  samples: RnaSample[];
  groupNames: string[];
  factorNames: string[];
};

/** Includes a factor that only samples name, as can happen after a merge. */
export function listFactorNames(reader: RecordReader, experimentId: string): string[] {
  const usedNames = listSamples(reader, experimentId).flatMap((sample) =>
    sample.factors.map((factor) => factor.factorName),
  );
  return listDistinctNames([
    ...getExperimentDesign(reader, experimentId).factorNames,
    ...usedNames,
  ]);
}

export function getDesignTable(reader: RecordReader, experimentId: string): DesignTable | null {
  const experiment = getExperiment(reader, experimentId);
  if (!experiment) return null;
  return {
    experiment,
    samples: listSamples(reader, experimentId),
    groupNames: listGroupNames(reader, experimentId),
    factorNames: listFactorNames(reader, experimentId),
  };
}
