import { z } from 'zod';

/** The manual order of one list. `id` is the record type that the list shows. */
export const listOrderSchema = z.object({ id: z.string(), itemIds: z.array(z.string()) });

/**
 * Exists while an item is in the trash; `id` is the item's id. It is a separate record, so that a
 * deletion on one device does not overwrite an edit on the other.
 */
export const trashEntrySchema = z.object({
  id: z.string(),
  itemType: z.enum([
    'experiment',
    'rnaBatch',
    'rnaSample',
    'rtRun',
    'plate',
    'resultImport',
    'analysisPlan',
    'analysisResult',
    'primerTemplate',
    'rtTemplate',
    'qpcrTemplate',
  ]),
  /** The experiment that is or contains the item. `null` for templates. */
  experimentId: z.string().nullable(),
  deletedAt: z.int(),
});

export type TrashEntry = z.infer<typeof trashEntrySchema>;
export type ItemType = TrashEntry['itemType'];

export const ITEM_TYPES = trashEntrySchema.shape.itemType.options;

export function isItemType(type: string): type is ItemType {
  return ITEM_TYPES.some((itemType) => itemType === type);
}
