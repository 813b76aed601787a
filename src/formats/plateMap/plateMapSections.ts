import { groupBy } from '../../domain/collections';
import { formatPipettedVolume } from '../../domain/formatNumber';
import { calculateQpcrMixes, type QpcrMix } from '../../domain/pipetting/qpcrMixes';
import type { QpcrRecipe } from '../../domain/plates/qpcrRecipe';
import type { Well } from '../../domain/plates/well';
import {
  formatPositionRanges,
  formatQuantity,
  listUsedSamples,
  type PlateSamplesById,
} from '../../domain/plates/wellText';

export type KeyEntry = { term: string; text: string };

function listComponents(mix: QpcrMix) {
  return mix.result.ok ? mix.result.value.components : [];
}

function createMixRow(mix: QpcrMix, componentNames: readonly string[]): string[] {
  const leadingCells = [mix.geneNames.join(' + '), String(mix.positions.length)];
  if (!mix.result.ok) return [...leadingCells, 'Overfills the well'];
  const volumeCells = componentNames.map((name) => {
    const component = listComponents(mix).find((candidate) => candidate.name === name);
    const volumeText = formatPipettedVolume(component?.totalVolumeUl ?? null);
    // A multiplex mix takes the same volume of the primers or the probe of each gene.
    return component?.geneName ? `${volumeText} each` : volumeText;
  });
  return [...leadingCells, ...volumeCells, formatPipettedVolume(mix.result.value.totalVolumeUl)];
}

/** Returns one row of plain text per master mix. */
export function createMixTable(recipe: QpcrRecipe, wells: readonly Well[]) {
  const mixes = calculateQpcrMixes(recipe, wells);
  const componentNames = [...new Set(mixes.flatMap(listComponents).map(({ name }) => name))];
  return {
    headers: ['Gene', 'Wells', ...componentNames, 'Total'],
    rows: mixes.map((mix) => createMixRow(mix, componentNames)),
  };
}

function formatWellNote(well: Well, samplesById: PlateSamplesById): string {
  if (well.skipNote !== null) return `Skipped: ${well.skipNote}`;
  if (well.quantity !== null) return `Standard: ${formatQuantity(well.quantity)}`;
  const sample = samplesById.get(well.sampleId ?? '');
  return well.role === 'noRt' && sample ? `No-RT: ${sample.name}` : '';
}

/** Explains the sample numbers, and then the wells whose content the drawing does not show. */
export function listKeyEntries(wells: readonly Well[], samplesById: PlateSamplesById): KeyEntry[] {
  const wellsByNote = groupBy(wells, (well) => formatWellNote(well, samplesById));
  wellsByNote.delete('');
  return [
    ...listUsedSamples(wells, samplesById).map(({ number, name }) => ({
      term: String(number),
      text: name,
    })),
    ...[...wellsByNote].map(([text, noteWells]) => ({
      term: formatPositionRanges(noteWells.map((well) => well.position)),
      text,
    })),
  ];
}
