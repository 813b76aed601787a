import { splitIntoChunks } from '../collections';
import { type NameError, validateName } from '../names';
import type { Result } from '../result';
import { getGeneRole, type LayoutGene } from './layoutGenes';
import { getPositionAtIndex, type PlateFormat } from './positions';
import { createWell, type Well } from './well';

export type AutoLayoutOptions = {
  format: PlateFormat;
  samples: readonly { id: string; biologicalReplicate: number; hasNoRtControl: boolean }[];
  /** Must have distinct names. */
  genes: readonly LayoutGene[];
  technicalReplicateCount: number;
  ntcCountPerGene: number;
  /** Allows several plates, with each gene on one of them. */
  canSplit: boolean;
  /** The experiment's other plates, which may supply the reference or the target. */
  wellsByOtherPlate?: readonly (readonly Well[])[];
};

export type InputProblem =
  | { code: 'missingSamples' | 'missingGenes' | 'missingReferenceGene' | 'missingTargetGene' }
  | NameError;

type AutoLayoutError = InputProblem | { code: 'overCapacity'; excessWellCount: number };

/** Counts the wells that `genes` need, by role and in total. */
export function countRequiredWells(options: AutoLayoutOptions, genes = options.genes) {
  const sampleWellCount = options.samples.length * options.technicalReplicateCount;
  const referenceCount = genes.filter((gene) => gene.isReference).length;
  const target = sampleWellCount * (genes.length - referenceCount);
  const reference = sampleWellCount * referenceCount;
  const ntc = options.ntcCountPerGene * genes.length;
  const noRt = options.samples.filter((sample) => sample.hasNoRtControl).length * genes.length;
  return { target, reference, ntc, noRt, total: target + reference + ntc + noRt };
}

/** Returns the genes of each plate. A single plate is returned if one gene alone is too large. */
export function splitGenes(options: AutoLayoutOptions): (readonly LayoutGene[])[] {
  const { genes, format, canSplit } = options;
  const wellCountPerGene = countRequiredWells(options, genes.slice(0, 1)).total;
  if (!canSplit || wellCountPerGene === 0 || wellCountPerGene > format) return [genes];
  return splitIntoChunks(genes, Math.floor(format / wellCountPerGene));
}

function* generateSampleWells(
  options: AutoLayoutOptions,
  gene: LayoutGene,
): Generator<Partial<Well>> {
  const geneFields = { geneName: gene.name, role: getGeneRole(gene) };
  for (const { id, biologicalReplicate } of options.samples) {
    for (let index = 0; index < options.technicalReplicateCount; index += 1) {
      yield { ...geneFields, sampleId: id, biologicalReplicate, technicalReplicate: index + 1 };
    }
  }
}

function* generateWells(
  options: AutoLayoutOptions,
  genes: readonly LayoutGene[],
): Generator<Partial<Well>> {
  for (const gene of genes) yield* generateSampleWells(options, gene);
  for (const gene of genes) {
    for (let index = 0; index < options.ntcCountPerGene; index += 1) {
      yield { geneName: gene.name, role: 'ntc', technicalReplicate: index + 1 };
    }
  }
  for (const gene of genes) {
    for (const { id, biologicalReplicate, hasNoRtControl } of options.samples) {
      if (hasNoRtControl)
        yield { geneName: gene.name, role: 'noRt', sampleId: id, biologicalReplicate };
    }
  }
}

/** Fills one plate row-major: gene blocks, then NTCs, then no-RT controls. Stops at its capacity. */
export function createPlateWells(options: AutoLayoutOptions, genes: readonly LayoutGene[]): Well[] {
  const wells: Well[] = [];
  for (const fields of generateWells(options, genes)) {
    if (wells.length === options.format) break;
    wells.push(createWell(getPositionAtIndex(wells.length, options.format), fields));
  }
  return wells;
}

/** Returns the unskipped wells of `role` in which other plates measure one of `options.samples`. */
export function listOtherPlateWells(
  { samples, wellsByOtherPlate = [] }: AutoLayoutOptions,
  role: Well['role'],
): Well[] {
  const sampleIds = new Set<string | null>(samples.map((sample) => sample.id));
  return wellsByOtherPlate.flatMap((wells) =>
    wells.filter(
      (well) => well.role === role && well.skipNote === null && sampleIds.has(well.sampleId),
    ),
  );
}

function listGeneProblems(options: AutoLayoutOptions): InputProblem[] {
  const { genes } = options;
  if (genes.length === 0) return [{ code: 'missingGenes' }];
  const invalidName = genes.map((gene) => validateName(gene.name)).find((name) => !name.ok);
  if (invalidName) return [invalidName.error];
  const hasRole = (role: Well['role']) =>
    genes.some((gene) => getGeneRole(gene) === role) ||
    listOtherPlateWells(options, role).length > 0;
  if (!hasRole('reference')) return [{ code: 'missingReferenceGene' }];
  return hasRole('target') ? [] : [{ code: 'missingTargetGene' }];
}

/** A reference and a target are required in the set of plates, not on each plate. */
export function listInputProblems(options: AutoLayoutOptions): InputProblem[] {
  const geneProblems = listGeneProblems(options);
  return options.samples.length === 0
    ? [{ code: 'missingSamples' }, ...geneProblems]
    : geneProblems;
}

/** Returns the wells of each plate. */
export function createAutoLayout(options: AutoLayoutOptions): Result<Well[][], AutoLayoutError> {
  const [problem] = listInputProblems(options);
  if (problem) return { ok: false, error: problem };
  const genesByPlate = splitGenes(options);
  const excessWellCount = countRequiredWells(options, genesByPlate[0]).total - options.format;
  if (excessWellCount > 0) return { ok: false, error: { code: 'overCapacity', excessWellCount } };
  return { ok: true, value: genesByPlate.map((genes) => createPlateWells(options, genes)) };
}
