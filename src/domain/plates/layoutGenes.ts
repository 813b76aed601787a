import { groupBy } from '../collections';
import { getOrCreate } from '../memoize';
import { areNamesEqual, getNameKey, listDistinctNames } from '../names';
import { isCommonReferenceGene } from '../resultImport/suggestRoles';
import type { Well } from './well';
import { isMeasurementRole } from './wellRoles';

export type LayoutGene = { name: string; isReference: boolean };

export function getGeneRole(gene: LayoutGene): 'target' | 'reference' {
  return gene.isReference ? 'reference' : 'target';
}

export function getWellGene(well: Well): LayoutGene {
  return { name: well.geneName, isReference: well.role === 'reference' };
}

/** Splits a typed or pasted list. Spaces do not separate, because `18S rRNA` is one name. */
export function parseNameList(text: string): string[] {
  return listDistinctNames(text.split(/[,;\n\t，、；]/));
}

/** Returns the known gene of that name with its spelling and role, or else a new gene. */
export function resolveGene(name: string, knownGenes: readonly LayoutGene[]): LayoutGene {
  const knownGene = knownGenes.find((gene) => areNamesEqual(gene.name, name));
  return knownGene ?? { name, isReference: isCommonReferenceGene(name) };
}

const distinctWellsCache = new WeakMap<readonly Well[], Well[]>();

/** Returns one well per combination of gene spelling and role. */
function listDistinctWells(wells: readonly Well[]): Well[] {
  return getOrCreate(distinctWellsCache, wells, () => [
    ...new Map(wells.map((well) => [`${well.role}:${well.geneName}`, well])).values(),
  ]);
}

/**
 * Returns the genes of the plates and then those of `templates`, each in its first spelling. A gene
 * has the role of its first sample well, or else that of its template.
 */
export function collectGenes(
  wellsByPlate: readonly (readonly Well[])[],
  templates: readonly LayoutGene[],
): LayoutGene[] {
  const wells = wellsByPlate.flatMap(listDistinctWells);
  const measuredGenes = wells.filter((well) => isMeasurementRole(well.role)).map(getWellGene);
  const genesByKey = groupBy([...measuredGenes, ...templates], (gene) => getNameKey(gene.name));
  const names = [...wells.map((well) => well.geneName), ...templates.map((gene) => gene.name)];
  return listDistinctNames(names).map((name) => ({
    name,
    isReference: genesByKey.get(getNameKey(name))?.[0]?.isReference ?? isCommonReferenceGene(name),
  }));
}
