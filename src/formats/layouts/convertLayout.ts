import { memoize } from '../../domain/memoize';
import { listDistinctNames, validateName } from '../../domain/names';
import { getGeneRole, type LayoutGene, resolveGene } from '../../domain/plates/layoutGenes';
import { getBiologicalReplicates, type LayoutSample } from '../../domain/plates/layoutSamples';
import { createReplicateNumberer } from '../../domain/plates/technicalReplicates';
import { createWell, sortWells, type Well } from '../../domain/plates/well';
import { canHoldSample, isMeasurementRole } from '../../domain/plates/wellRoles';
import { findControlRole, removeNoRtSuffix } from '../../domain/resultImport/suggestRoles';
import type { LayoutEntry, LayoutFile, LayoutRow, RejectedLayoutRow } from './layoutFile';
import { matchLayoutSamples } from './matchLayoutSamples';

export type SkipCause =
  | RejectedLayoutRow['cause']
  | 'nameTooLong'
  | 'unknownSample'
  | 'ambiguousSample'
  | 'conflictingContent';

export type SkippedRow = { rowNumber: number; cause: SkipCause; text: string };

type ConversionOptions = {
  samples: readonly LayoutSample[];
  knownGenes: readonly LayoutGene[];
  canCreateSamples: boolean;
  areCaseVariantsMerged: boolean;
};

type ResolvedRow = LayoutRow & { geneName: string; role: Well['role'] };
type ConvertedRow = { row: ResolvedRow; well: Well };

/** Gives each gene its first spelling, and infers the roles that the file does not state. */
function resolveRows(rows: readonly LayoutRow[], knownGenes: readonly LayoutGene[]): ResolvedRow[] {
  const geneNames = listDistinctNames(rows.map((row) => row.geneName ?? ''));
  const genes = geneNames.map((name) => resolveGene(name, knownGenes));
  const getGene = memoize((name: string) => resolveGene(name, genes));
  return rows.map((row) => {
    const gene = getGene(row.geneName ?? '');
    const fileSampleName = row.sampleName ?? '';
    const controlRole = row.role === null ? findControlRole(fileSampleName) : null;
    const role = row.role ?? controlRole ?? getGeneRole(gene);
    const sampleName = controlRole === 'noRt' ? removeNoRtSuffix(fileSampleName) : fileSampleName;
    const hasSample = canHoldSample(role) && sampleName !== '';
    return { ...row, geneName: gene.name, role, sampleName: hasSample ? sampleName : null };
  });
}

function hasValidNames({ sampleName, geneName }: LayoutRow): boolean {
  return [sampleName, geneName].every((name) => !name || validateName(name).ok);
}

/** The genes of a multiplex well share one physical sample. */
function canShareWell(first: Well, second: Well): boolean {
  const areRolesCompatible =
    first.role === second.role || (isMeasurementRole(first.role) && isMeasurementRole(second.role));
  return areRolesCompatible && first.sampleId === second.sampleId;
}

function numberTechnicalReplicates(convertedRows: readonly ConvertedRow[]): Well[] {
  const numberedRows = convertedRows.filter(({ row }) => row.technicalReplicate !== null);
  const numberWell = createReplicateNumberer(numberedRows.map(({ well }) => well));
  return convertedRows.map(({ row, well }) =>
    row.technicalReplicate === null ? numberWell(well) : well,
  );
}

/** Converts a layout file to the wells of an experiment. Wells may refer to `draftSamples`. */
export function convertLayoutFile(file: LayoutFile, options: ConversionOptions) {
  const rows = resolveRows(file.rows, options.knownGenes);
  const { matchesByName, draftSamples, caseVariants } = matchLayoutSamples(
    rows.filter(hasValidNames).flatMap((row) => row.sampleName ?? []),
    options.samples,
    options.areCaseVariantsMerged,
  );
  const replicates = getBiologicalReplicates([...options.samples, ...draftSamples]);
  const unknownSamples = new Set(options.canCreateSamples ? [] : draftSamples);
  const wellsByPosition = new Map<string, Well>();

  function convertRow(row: ResolvedRow): ConvertedRow | SkippedRow {
    const { rowNumber, position } = row;
    if (!hasValidNames(row)) return { rowNumber, cause: 'nameTooLong', text: position };
    const [sample, otherSample] = matchesByName.get(row.sampleName ?? '') ?? [];
    if (otherSample) return { rowNumber, cause: 'ambiguousSample', text: otherSample.name };
    if (sample && unknownSamples.has(sample)) {
      return { rowNumber, cause: 'unknownSample', text: sample.name };
    }
    const well = createWell(position, {
      geneName: row.geneName,
      role: row.role,
      sampleId: sample?.id ?? null,
      biologicalReplicate: row.biologicalReplicate ?? replicates.get(sample?.id ?? '') ?? 1,
      technicalReplicate: row.technicalReplicate ?? 1,
      quantity: row.role === 'standard' ? row.quantity : null,
      skipNote: row.skipNote,
    });
    if (!canShareWell(well, wellsByPosition.get(position) ?? well)) {
      return { rowNumber, cause: 'conflictingContent', text: position };
    }
    wellsByPosition.set(position, well);
    return { row, well };
  }

  const outcomes = [...file.rejectedRows, ...rows.map(convertRow)];
  const wells = sortWells(
    numberTechnicalReplicates(outcomes.filter((outcome) => 'well' in outcome)),
  );
  const skippedRows: SkippedRow[] = outcomes
    .filter((outcome) => 'cause' in outcome)
    .sort((first, second) => first.rowNumber - second.rowNumber);
  return { wells, skippedRows, draftSamples, caseVariants };
}

/** Converts `wells` to the input of `writeLayoutFile`. */
export function listLayoutEntries(
  wells: readonly Well[],
  samplesById: ReadonlyMap<string, { name: string }>,
): LayoutEntry[] {
  return wells.map(({ sampleId, geneName, ...fields }) => ({
    ...fields,
    sampleName: samplesById.get(sampleId ?? '')?.name ?? null,
    geneName: geneName || null,
  }));
}
