import { type CalendarDate, getCalendarDate } from '../../domain/dates';
import { sortEntries, type SortMode } from '../../domain/listOrder';
import { getOrCreate } from '../../domain/memoize';
import type { ListItemType } from '../commands/listItemFields';
import type { RecordOf } from '../records/recordSchemas';
import type { RecordReader } from '../storage/recordReader';
import { getPlateName, listVisibleItems } from './catalog';

type ListItem = RecordOf<ListItemType>;

/** An item with what its list sorts and searches by. */
export type ListEntry<Item extends ListItem = ListItem> = Pick<
  ListItem,
  'id' | 'name' | 'createdAt' | 'isArchived'
> & {
  item: Item;
  /** The extraction date of a batch, the run date of an import, and otherwise the creation date. */
  date: CalendarDate;
  /** Blank for an experiment. */
  experimentName: string;
  searchText: string;
};

const creationDatesByItem = new WeakMap<ListItem, CalendarDate>();

function getItemDate(item: ListItem): CalendarDate {
  if ('extractionDate' in item) return item.extractionDate;
  if ('runDate' in item) return item.runDate;
  return getOrCreate(creationDatesByItem, item, () => getCalendarDate(item.createdAt));
}

function getExtraSearchText(reader: RecordReader, item: ListItem): string {
  if ('notes' in item) return item.notes;
  if ('plateId' in item) return `${item.fileName} ${getPlateName(reader, item.plateId)}`;
  return '';
}

function getParentExperimentId(item: ListItem): string {
  return 'experimentId' in item ? item.experimentId : '';
}

/**
 * Returns the visible items of `type` in one experiment, or in all if `experimentId` is `null`.
 * Across experiments, the items of an archived experiment count as archived.
 */
export function listEntries<Type extends ListItemType>(
  reader: RecordReader,
  type: Type,
  experimentId: string | null,
  sortMode: SortMode,
): ListEntry<RecordOf<Type>>[] {
  const entries = listVisibleItems(reader, type)
    .filter((item) => experimentId === null || getParentExperimentId(item) === experimentId)
    .map((item) => {
      const experiment = reader.getRecord('experiment', getParentExperimentId(item));
      const experimentName = experiment?.name ?? '';
      return {
        item,
        id: item.id,
        name: item.name,
        createdAt: item.createdAt,
        isArchived: item.isArchived || (experimentId === null && experiment?.isArchived === true),
        date: getItemDate(item),
        experimentName,
        searchText: `${item.name} ${experimentName} ${getExtraSearchText(reader, item)}`,
      };
    });
  return sortEntries(entries, sortMode, reader.getRecord('listOrder', type)?.itemIds ?? []);
}
