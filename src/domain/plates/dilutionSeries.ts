import { groupBy } from '../collections';
import { getWellCoordinates } from './positions';
import type { Well } from './well';

export type DilutionSeries = {
  startQuantity: number;
  dilutionFactor: number;
  wellCountPerStep: number;
  order: 'rowMajor' | 'columnMajor';
};

/** Removes binary rounding error: 0.3 / 3 gives 0.1. */
const QUANTITY_PRECISION = 12;

/** Returns `null` if the quantity underflows to zero. */
function calculateStepQuantity(series: DilutionSeries, stepIndex: number): number | null {
  const quantity = series.startQuantity / series.dilutionFactor ** stepIndex;
  return quantity > 0 ? Number(quantity.toPrecision(QUANTITY_PRECISION)) : null;
}

function getColumnIndex(well: Well): number {
  return getWellCoordinates(well.position).columnIndex;
}

/** Sets the quantity of the standards in the row-major `wells`. Each gene starts its own series. */
export function applyDilutionSeries(wells: readonly Well[], series: DilutionSeries): Well[] {
  const standards = wells.filter((well) => well.role === 'standard');
  if (series.order === 'columnMajor') {
    standards.sort((first, second) => getColumnIndex(first) - getColumnIndex(second));
  }
  const standardsByGeneName = groupBy(standards, (well) => well.geneName);
  return wells.map((well) => {
    const wellIndex = standardsByGeneName.get(well.geneName)?.indexOf(well) ?? -1;
    if (wellIndex < 0) return well;
    const stepIndex = Math.floor(wellIndex / series.wellCountPerStep);
    return { ...well, quantity: calculateStepQuantity(series, stepIndex) };
  });
}
