import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { groupBy } from '../collections';
import { getOrCreate, memoize } from '../memoize';
import { areNamesEqual, getNameKey } from '../names';
import type { Well } from '../plates/well';
import type { CqRow } from '../resultImport/cqRow';
import { type DesignSample, isSampleWell } from './experimentData';
import type { InputDigest, RunDigest } from './inputDigest';
import { listAppliedEfficiencies, listPlanGeneNames } from './planGenes';
import type { PlanSettings } from './planSettings';
import { getConditionKey, listAnalysedSamples } from './resolveDesign';
import type { ResultRun } from './resultContent';
import { getAdjustment } from './testMethod';

/** A run as far as a digest needs it. `wells` must keep its identity while it is unchanged. */
type RunLayout = {
  run: ResultRun;
  wells: readonly Well[];
  exclusions: { rowIndex: number; row: CqRow | undefined }[];
};

type SampleWell = Well & { sampleId: string };
type GeneLayout = { hash: string; wellsBySampleId: Map<string, SampleWell[]> };

const HASH_BYTE_COUNT = 16;
const geneLayoutCache = new WeakMap<readonly Well[], Map<string, GeneLayout>>();
const hashFunctionCache = new WeakMap<PlanSettings, typeof hashText>();

function hashText(text: string): string {
  return bytesToHex(sha256(utf8ToBytes(text)).subarray(0, HASH_BYTE_COUNT));
}

/** Serialises `items` so that their order makes no difference. */
function serialiseSet(items: readonly unknown[]): string {
  return items
    .map((item) => JSON.stringify(item))
    .sort()
    .join();
}

/** Omits the names of variables, because renaming a factor changes no number. */
function serialiseSettings(settings: PlanSettings): string {
  return JSON.stringify([
    settings.question,
    settings.factors.map(({ variable, levelNames, controlLevelName }) => [
      variable.kind,
      serialiseSet(levelNames),
      controlLevelName,
    ]),
    serialiseSet(settings.sampleFilters.map(({ levelName }) => levelName)),
    settings.isMatchedBySource,
    getAdjustment(settings),
    serialiseSet(settings.targetGeneNames),
    serialiseSet(settings.referenceGeneNames),
    serialiseSet(listAppliedEfficiencies(settings)),
    serialiseSet(settings.leftOutPlateIds),
    serialiseSet(settings.leftOutSampleIds),
    serialiseSet(settings.calibratorSampleIds),
    serialiseSet(
      settings.runChoices.map(({ sampleId, geneName, plateId }) => [sampleId, geneName, plateId]),
    ),
    settings.hasComparableRuns,
  ]);
}

function createGeneLayouts(wells: readonly Well[]): Map<string, GeneLayout> {
  const getGeneKey = memoize(getNameKey);
  const wellsByPosition = groupBy(wells, (well) => well.position);
  // Whether a well is multiplex decides how it is joined with the file's rows.
  const getWellKey = ({ position }: Well) =>
    wellsByPosition.get(position)?.length === 1 ? position : `${position}+`;
  const geneLayouts = new Map<string, GeneLayout>();
  const wellsByGeneKey = groupBy(wells.filter(isSampleWell), (well) => getGeneKey(well.geneName));
  for (const [geneKey, geneWells] of wellsByGeneKey) {
    const wellsBySampleId = groupBy(geneWells, (well) => well.sampleId);
    const lines = [...wellsBySampleId].map(
      ([sampleId, sampleWells]) => `${sampleId}:${sampleWells.map(getWellKey).sort().join('')}`,
    );
    geneLayouts.set(geneKey, {
      hash: hashText([geneKey, ...lines.sort()].join()),
      wellsBySampleId,
    });
  }
  return geneLayouts;
}

function listGeneLayouts(wells: readonly Well[], geneKeys: string[]): GeneLayout[] {
  const geneLayouts = getOrCreate(geneLayoutCache, wells, () => createGeneLayouts(wells));
  return geneKeys.flatMap((geneKey) => geneLayouts.get(geneKey) ?? []);
}

/** A singleplex value follows its position. A multiplex value belongs to its own gene only. */
function isRowOfWell({ isMultiplex, assignedGeneName }: CqRow, well: Well): boolean {
  return !isMultiplex || areNamesEqual(assignedGeneName ?? well.geneName, well.geneName);
}

function createExclusionDigests(
  exclusions: RunLayout['exclusions'],
  genes: GeneLayout[],
  planSamples: DesignSample[],
): RunDigest['exclusions'] {
  if (exclusions.length === 0) return [];
  const planWells = genes.flatMap((gene) =>
    planSamples.flatMap(({ id }) => gene.wellsBySampleId.get(id) ?? []),
  );
  const wellsByPosition = groupBy(planWells, ({ position }) => position);
  const isPlanRow = (row: CqRow) =>
    (wellsByPosition.get(row.position) ?? []).some((well) => isRowOfWell(row, well));
  return exclusions.map(({ rowIndex, row }) => ({
    rowIndex,
    isInPlan: row !== undefined && isPlanRow(row),
  }));
}

function hasSample(genes: GeneLayout[], sampleId: string): boolean {
  return genes.some((gene) => gene.wellsBySampleId.has(sampleId));
}

/** Digests the input of a plan. `runLayouts` must omit the plates that `settings` leaves out. */
export function createInputDigest(
  settings: PlanSettings,
  samples: readonly DesignSample[],
  runLayouts: readonly RunLayout[],
): InputDigest {
  const getHash = getOrCreate(hashFunctionCache, settings, () => memoize(hashText));
  const geneKeys = listPlanGeneNames(settings).map(getNameKey).sort();
  const runs = runLayouts
    .map((layout) => ({ ...layout, genes: listGeneLayouts(layout.wells, geneKeys) }))
    .filter(({ genes }) => genes.length > 0);
  const measuredSamples = samples.filter(({ id }) =>
    runs.some(({ genes }) => hasSample(genes, id)),
  );
  const calibrators = measuredSamples.filter(({ id }) => settings.calibratorSampleIds.includes(id));
  const analysedSamples = listAnalysedSamples(measuredSamples, settings);
  const planSamples = [...analysedSamples, ...calibrators];
  const planRuns = runs.filter(({ genes }) => planSamples.some(({ id }) => hasSample(genes, id)));
  const sampleKeys = analysedSamples.map((sample) => [
    sample.id,
    getConditionKey(sample, settings.factors),
    getNameKey(sample.biologicalSourceId),
  ]);
  return {
    settingsHash: getHash(serialiseSettings(settings)),
    samplesHash: getHash(serialiseSet([...sampleKeys, ...calibrators.map(({ id }) => id)])),
    runs: planRuns.map(({ run, genes, exclusions }) => ({
      plateId: run.plateId,
      plateName: run.plateName,
      importId: run.importId,
      layoutHash: getHash(genes.map(({ hash }) => hash).join()),
      exclusions: createExclusionDigests(exclusions, genes, planSamples),
    })),
  };
}
