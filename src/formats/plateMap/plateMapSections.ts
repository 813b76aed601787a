import { getElement, groupBy } from '../../domain/collections';
import { formatPipettedVolume } from '../../domain/formatNumber';
import { calculateQpcrMixes, formatMixName, type QpcrMix } from '../../domain/pipetting/qpcrMixes';
import type { QpcrRecipe } from '../../domain/plates/qpcrRecipe';
import type { Well } from '../../domain/plates/well';
import {
  formatPositionRanges,
  formatQuantity,
  listUsedSamples,
  type PlateSamplesById,
} from '../../domain/plates/wellText';

export type KeyEntry = { term: string; text: string };

const MAX_SEPARATE_ROW_COUNT = 14;

function listComponents(mix: QpcrMix) {
  return mix.result.ok ? mix.result.value.components : [];
}

function createMixRow(mix: QpcrMix, componentNames: readonly string[]): string[] {
  const leadingCells = [formatMixName(mix.geneNames), String(mix.positions.length)];
  if (!mix.result.ok) return [...leadingCells, 'Overfills the well'];
  const volumeCells = componentNames.map((name) => {
    const component = listComponents(mix).find((candidate) => candidate.name === name);
    const volumeText = formatPipettedVolume(component?.totalVolumeUl ?? null);
    // A multiplex mix takes the same volume of the primers or the probe of each gene.
    return component?.geneName ? `${volumeText} each` : volumeText;
  });
  return [...leadingCells, ...volumeCells, formatPipettedVolume(mix.result.value.totalVolumeUl)];
}

function mergeEqualRows(rows: readonly string[][]): string[][] {
  const groups = groupBy(rows, (row) => row.slice(1).join(' '));
  return [...groups.values()].map((group) => [
    group.map(([geneText]) => geneText).join(', '),
    ...getElement(group, 0).slice(1),
  ]);
}

/** Returns one row of plain text per mix. In a long table, mixes with equal volumes share a row. */
export function createMixTable(recipe: QpcrRecipe, wells: readonly Well[]) {
  const mixes = calculateQpcrMixes(recipe, wells);
  const componentNames = [...new Set(mixes.flatMap(listComponents).map(({ name }) => name))];
  const rows = mixes.map((mix) => createMixRow(mix, componentNames));
  const isLong = rows.length > MAX_SEPARATE_ROW_COUNT;
  return {
    headers: [isLong ? 'One mix for each of' : 'Gene', 'Wells', ...componentNames, 'Total'],
    rows: isLong ? mergeEqualRows(rows) : rows,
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
