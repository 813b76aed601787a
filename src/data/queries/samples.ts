import { getNameKey, listDistinctNames } from '../../domain/names';
import type { RnaSample } from '../records/rnaRecords';
import type { RecordReader } from '../storage/recordReader';
import { isItemVisible } from './catalog';
import { getExperimentDesign } from './experiments';

/** Returns the visible samples of an experiment in entry order. */
export function listSamples(reader: RecordReader, experimentId: string): RnaSample[] {
  return reader
    .listScopedRecords('rnaSample', experimentId)
    .filter((sample) => isItemVisible(reader, sample))
    .sort((first, second) => first.sortIndex - second.sortIndex);
}

/** Returns the groups that have a sample, in the order of the experiment's design. */
export function listGroupNames(reader: RecordReader, experimentId: string): string[] {
  const usedNames = listSamples(reader, experimentId).map((sample) => sample.groupName);
  const usedKeys = new Set(listDistinctNames(usedNames).map(getNameKey));
  const { groupOrder } = getExperimentDesign(reader, experimentId);
  const orderedNames = groupOrder.filter((name) => usedKeys.has(getNameKey(name)));
  return listDistinctNames([...orderedNames, ...usedNames]);
}
