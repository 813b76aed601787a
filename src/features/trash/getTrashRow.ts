import { getTrashedItem, getPurgeTimeMs, listContainedRecords } from '../../data/queries/trash';
import type { ItemType, TrashEntry } from '../../data/records/listRecords';
import type { RecordReader } from '../../data/storage/recordReader';
import { formatCount } from '../../domain/formatNumber';
import { ITEM_NOUNS } from '../common/itemNouns';

const TYPE_LABELS: Record<ItemType, string> = {
  experiment: 'Experiment',
  rnaBatch: 'RNA batch',
  rnaSample: 'RNA sample',
  rtRun: 'RT run',
  plate: 'Plate',
  resultImport: 'Record',
  analysisPlan: 'Analysis plan',
  analysisResult: 'Result',
  primerTemplate: 'Primer',
  rtTemplate: 'RT protocol',
  qpcrTemplate: 'qPCR recipe',
};

function formatContainedCounts(
  reader: RecordReader,
  entry: TrashEntry,
  itemTypes: ItemType[],
): string {
  const records = listContainedRecords(reader, entry);
  const countTexts = itemTypes.flatMap((itemType) => {
    const { singular, plural } = ITEM_NOUNS[itemType];
    const count = records.filter(({ type }) => type === itemType).length;
    return count > 0 ? formatCount(count, singular, plural) : [];
  });
  return countTexts.join(', ') || 'empty';
}

function formatDetail(reader: RecordReader, entry: TrashEntry): string {
  if (entry.itemType === 'experiment')
    return formatContainedCounts(reader, entry, ['rnaBatch', 'plate']);
  if (entry.itemType === 'rnaBatch') return formatContainedCounts(reader, entry, ['rnaSample']);
  if (entry.itemType === 'plate') {
    const wells = reader.getScopedRecord('plateLayout', entry.id)?.wells ?? [];
    return formatCount(new Set(wells.map((well) => well.position)).size, 'well');
  }
  return reader.getRecord('experiment', entry.experimentId ?? '')?.name ?? 'Templates';
}

export function getTrashRow(reader: RecordReader, entry: TrashEntry) {
  return {
    name: getTrashedItem(reader, entry)?.name ?? TYPE_LABELS[entry.itemType],
    description: `${TYPE_LABELS[entry.itemType]} · ${formatDetail(reader, entry)}`,
    purgeTimeMs: getPurgeTimeMs(reader, entry),
  };
}
