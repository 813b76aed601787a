import type { ItemType } from '../../data/records/listRecords';
import { formatCount } from '../../domain/formatNumber';

export const ITEM_NOUNS: Record<ItemType, { singular: string; plural: string }> = {
  experiment: { singular: 'experiment', plural: 'experiments' },
  rnaBatch: { singular: 'batch', plural: 'batches' },
  rnaSample: { singular: 'sample', plural: 'samples' },
  rtRun: { singular: 'run', plural: 'runs' },
  plate: { singular: 'plate', plural: 'plates' },
  resultImport: { singular: 'record', plural: 'records' },
  analysisPlan: { singular: 'plan', plural: 'plans' },
  analysisResult: { singular: 'result', plural: 'results' },
  primerTemplate: { singular: 'primer', plural: 'primers' },
  rtTemplate: { singular: 'protocol', plural: 'protocols' },
  qpcrTemplate: { singular: 'recipe', plural: 'recipes' },
};

/** Returns the name of a single item, and otherwise a count such as `3 plates`. */
export function formatItems(itemType: ItemType, items: readonly { name: string }[]): string {
  const [firstItem] = items;
  if (firstItem && items.length === 1) return firstItem.name;
  return formatCount(items.length, ITEM_NOUNS[itemType].singular, ITEM_NOUNS[itemType].plural);
}
