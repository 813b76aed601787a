import type { PlateFormat } from '../../domain/plates/positions';
import { type QpcrRecipe, qpcrRecipeSchema } from '../../domain/plates/qpcrRecipe';
import type { Well } from '../../domain/plates/well';
import { listPlates } from '../queries/catalog';
import { getPlateRecipe } from '../queries/plateMixes';
import type { Plate } from '../records/plateRecords';
import { DEFAULT_QPCR_TEMPLATE } from '../records/shippedTemplates';
import type { Transaction } from '../storage/transaction';
import { createListItemFields } from './listItemFields';

type NewPlate = { experimentId: string; name: string; format: PlateFormat; wells: readonly Well[] };

export function putPlateRecipe(
  transaction: Transaction,
  plateId: string,
  recipe: QpcrRecipe,
): void {
  // Parsing strips the `id` of a template.
  transaction.putRecord('plateRecipe', { id: plateId, recipe: qpcrRecipeSchema.parse(recipe) });
}

/** Inserts a plate with its layout and the recipe of the newest plate. `name` must be valid. */
export function insertPlate(
  transaction: Transaction,
  { experimentId, name, format, wells }: NewPlate,
): Plate {
  const newestPlate = listPlates(transaction, experimentId).at(-1);
  const recipe = newestPlate ? getPlateRecipe(transaction, newestPlate.id) : DEFAULT_QPCR_TEMPLATE;
  const plate = { ...createListItemFields(transaction, 'plate', name), experimentId };
  transaction.putRecord('plate', plate);
  transaction.putRecord('plateLayout', { id: plate.id, format, wells: [...wells] });
  putPlateRecipe(transaction, plate.id, recipe);
  return plate;
}
