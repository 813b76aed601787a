import type { PlateFormat } from '../../domain/plates/positions';
import { type QpcrRecipe, qpcrRecipeSchema } from '../../domain/plates/qpcrRecipe';
import type { Well } from '../../domain/plates/well';
import { listPlates } from '../queries/catalog';
import type { Plate } from '../records/plateRecords';
import { DEFAULT_QPCR_TEMPLATE } from '../records/shippedTemplates';
import type { Transaction } from '../storage/transaction';
import { createListItemFields } from './listItemFields';

type NewPlate = { experimentId: string; name: string; format: PlateFormat; wells: readonly Well[] };

function getInitialRecipe(transaction: Transaction, experimentId: string): QpcrRecipe {
  const newestPlate = listPlates(transaction, experimentId).at(-1);
  const plateRecipe = newestPlate && transaction.getScopedRecord('plateRecipe', newestPlate.id);
  // Parsing strips the template's `id`.
  return plateRecipe?.recipe ?? qpcrRecipeSchema.parse(DEFAULT_QPCR_TEMPLATE);
}

/** Inserts a plate with its layout and the recipe of the newest plate. `name` must be valid. */
export function insertPlate(
  transaction: Transaction,
  { experimentId, name, format, wells }: NewPlate,
): Plate {
  const recipe = getInitialRecipe(transaction, experimentId);
  const plate = { ...createListItemFields(transaction, 'plate', name), experimentId };
  transaction.putRecord('plate', plate);
  transaction.putRecord('plateLayout', { id: plate.id, format, wells: [...wells] });
  transaction.putRecord('plateRecipe', { id: plate.id, recipe });
  return plate;
}
