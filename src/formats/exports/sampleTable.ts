import { formatLeftOutReason } from '../../domain/analysis/analysisText';
import type { GeneResult, SampleExpression } from '../../domain/analysis/geneResult';
import type { ResultContent, ResultSample } from '../../domain/analysis/resultContent';
import { getElement } from '../../domain/collections';
import type { CqTerm } from '../../domain/units';
import { type Column, createTable, listFactorColumns, type Table } from './table';

export type SampleRow = {
  gene: GeneResult;
  sample: ResultSample;
  conditionIndex: number;
  /** `null` if the sample has no value for the gene. `note` then gives the reason. */
  expression: SampleExpression | null;
  note: string | null;
};

function listConditionRows(
  gene: GeneResult,
  conditionIndex: number,
  samples: readonly ResultSample[],
): SampleRow[] {
  const measuredRows = getElement(gene.conditions, conditionIndex).replicates.flatMap(
    (replicate) => {
      const sampleCount = replicate.samples.length;
      const note =
        sampleCount > 1 ? `One of ${sampleCount} samples averaged for this source` : null;
      return replicate.samples.map((expression) => {
        const sample = getElement(samples, expression.sampleIndex);
        return { gene, sample, conditionIndex, expression, note };
      });
    },
  );
  const leftOutRows = gene.leftOutSamples.flatMap((leftOutSample) => {
    const sample = getElement(samples, leftOutSample.sampleIndex);
    if (sample.conditionIndex !== conditionIndex) return [];
    return [
      { gene, sample, conditionIndex, expression: null, note: formatLeftOutReason(leftOutSample) },
    ];
  });
  return [...measuredRows, ...leftOutRows];
}

/** Returns one row per target gene and analysed sample. */
export function listSampleRows({ genes, samples }: ResultContent): SampleRow[] {
  return genes.flatMap((gene) =>
    gene.conditions.flatMap(({ conditionIndex }) =>
      listConditionRows(gene, conditionIndex, samples),
    ),
  );
}

export function listSampleColumns(content: ResultContent, cqTerm: CqTerm): Column<SampleRow>[] {
  return [
    ['Gene', (row) => row.gene.geneName],
    ...listFactorColumns(content),
    ['Sample', (row) => row.sample.name],
    ['Source', (row) => row.sample.sourceName],
    [`Target ${cqTerm}`, (row) => row.expression?.targetCq],
    [`Reference ${cqTerm}`, (row) => row.expression?.referenceCq],
    [`Δ${cqTerm}`, (row) => row.expression?.deltaCq],
    [`ΔΔ${cqTerm}`, (row) => row.expression?.deltaDeltaCq],
    ['Log2 fold change', (row) => row.expression?.log2FoldChange],
    ['Fold change', (row) => row.expression?.foldChange],
    ['Note', (row) => row.note],
  ];
}

export function createSampleTable(content: ResultContent, cqTerm: CqTerm): Table {
  return createTable(listSampleColumns(content, cqTerm), listSampleRows(content));
}
