import { getPlateLayout } from '../../data/queries/plateLayout';
import { getTrashedItem, getPurgeTimeMs, listContainedRecords } from '../../data/queries/trash';
import type { ItemType, TrashEntry } from '../../data/records/listRecords';
import type { RecordReader } from '../../data/storage/recordReader';
import { formatCount } from '../../domain/formatNumber';
import { countWells } from '../../domain/plates/wellText';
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

function formatContent(reader: RecordReader, entry: TrashEntry): string | null {
  switch (entry.itemType) {
    case 'experiment':
      return formatContainedCounts(reader, entry, ['rnaBatch', 'plate']);
    case 'rnaBatch':
      return formatContainedCounts(reader, entry, ['rnaSample']);
    case 'plate':
      return formatCount(countWells(getPlateLayout(reader, entry.id).wells), 'well');
    default:
      return null;
  }
}

export function getTrashRow(reader: RecordReader, entry: TrashEntry) {
  const typeLabel = TYPE_LABELS[entry.itemType];
  const contentText = formatContent(reader, entry);
  const experiment = reader.getRecord('experiment', entry.experimentId ?? '');
  return {
    name: getTrashedItem(reader, entry)?.name ?? typeLabel,
    description: contentText ? `${typeLabel} · ${contentText}` : typeLabel,
    /** Distinguishes items with a default name, such as `Plate 1`. */
    experimentName: entry.itemType === 'experiment' ? undefined : experiment?.name,
    purgeTimeMs: getPurgeTimeMs(reader, entry),
  };
}
