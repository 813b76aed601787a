import { subtractDecimals } from '../decimalArithmetic';
import { getOrCreate, memoize } from '../memoize';
import { getNameKey } from '../names';
import type { QpcrRecipe } from '../plates/qpcrRecipe';
import type { Well } from '../plates/well';
import type { Result } from '../result';
import { calculateMixVolumeUl } from '../volumes';
import { listReactionWells } from './reactionWells';
import { type QpcrRecipeError, validateQpcrRecipe } from './validateQpcrRecipe';

export type QpcrMixComponent = {
  /** Unique within a mix. */
  key: string;
  name: string;
  /** The gene of a primer or probe in a multiplex mix; otherwise `null`. */
  geneName: string | null;
  volumePerWellUl: number;
  totalVolumeUl: number;
};

export type QpcrMixVolumes = {
  components: QpcrMixComponent[];
  volumePerWellUl: number;
  totalVolumeUl: number;
};

type GeneWells = { key: string; geneNames: string[]; positions: string[] };

/** The master mix of one gene or gene combination. It fails if the primers overfill the well. */
export type QpcrMix = GeneWells & { result: Result<QpcrMixVolumes, QpcrRecipeError> };

function groupWellsByGenes(wells: readonly Well[]): GeneWells[] {
  const getGeneKey = memoize(getNameKey);
  const groups = new Map<string, GeneWells>();
  for (const { position, geneNames } of listReactionWells(wells)) {
    if (geneNames.length === 0) continue;
    const key = JSON.stringify(geneNames.map(getGeneKey).sort());
    getOrCreate(groups, key, () => ({ key, geneNames, positions: [] })).positions.push(position);
  }
  return [...groups.values()];
}

function listAssayComponents(recipe: QpcrRecipe, geneNames: readonly string[]) {
  const oligos = [
    { key: 'forward', name: 'Forward primer', volumePerWellUl: recipe.forwardPrimerVolumeUl },
    { key: 'reverse', name: 'Reverse primer', volumePerWellUl: recipe.reversePrimerVolumeUl },
    { key: 'probe', name: 'Probe', volumePerWellUl: recipe.probeVolumeUl },
  ];
  return geneNames.flatMap((geneName) =>
    oligos.map((oligo) => ({
      ...oligo,
      key: `${oligo.key}:${getNameKey(geneName)}`,
      geneName: geneNames.length > 1 ? geneName : null,
    })),
  );
}

function calculateVolumes(
  recipe: QpcrRecipe,
  { geneNames, positions }: GeneWells,
): QpcrMix['result'] {
  const validation = validateQpcrRecipe(recipe, geneNames.length);
  if (!validation.ok) return validation;
  const calculateTotalVolumeUl = (volumePerWellUl: number) =>
    calculateMixVolumeUl(volumePerWellUl, positions.length, recipe.lossFactor);
  const components = [
    {
      key: 'masterMix',
      name: recipe.masterMixName,
      geneName: null,
      volumePerWellUl: recipe.masterMixVolumeUl,
    },
    {
      key: 'water',
      name: 'Water',
      geneName: null,
      volumePerWellUl: validation.value.waterVolumeUl,
    },
    ...listAssayComponents(recipe, geneNames),
  ]
    .filter((component) => component.volumePerWellUl > 0)
    .map((component) => ({
      ...component,
      totalVolumeUl: calculateTotalVolumeUl(component.volumePerWellUl),
    }));
  const volumePerWellUl = subtractDecimals(recipe.reactionVolumeUl, recipe.cdnaVolumeUl);
  return {
    ok: true,
    value: { components, volumePerWellUl, totalVolumeUl: calculateTotalVolumeUl(volumePerWellUl) },
  };
}

/** Returns a plate's master mixes, without cDNA, in the order of their first wells. */
export function calculateQpcrMixes(recipe: QpcrRecipe, wells: readonly Well[]): QpcrMix[] {
  return groupWellsByGenes(wells).map((group) => ({
    ...group,
    result: calculateVolumes(recipe, group),
  }));
}

export function formatMixName(geneNames: readonly string[]): string {
  return geneNames.join(' + ');
}
