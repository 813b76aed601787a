import { inferControlLevel } from '../analysis/inferControlLevel';
import { groupBy } from '../collections';
import { getNameKey, reserveUniqueName } from '../names';

/** More names than this are individuals, not conditions. */
export const MAX_SINGLE_SAMPLE_GROUP_COUNT = 16;

/** A final replicate number (`LPS_2`, `KO3`, `WT@Rep1`, `WT (1)`) or separated letter (`LPS-b`). */
const REPLICATE_PATTERNS = [
  /^(.+?)[\s_#@.-]*(?:bio)?rep(?:licate)?[\s_#.-]*\d{1,3}$/i,
  /^(.+?)[\s_#@-]+(?:[rn]?\d{1,3}|[a-h]|\(\d{1,3}\))$/i,
  /^(.*[^\d.,:/])\.?\d{1,3}$/,
];
const GENERIC_STEM_PATTERN = /^(s|sample|well|unknown|unkn?|tube|cdna|rna)$/i;
/** The number in `Day 3` or `WT week 2` is a level of a factor. */
const FACTOR_STEM_PATTERN = /(^|[\s_-])(day|week|hour|time|dose|moi)$/i;
/** Replicates are numbered from 1, so `LPS 0`, `LPS 6` and `LPS 24` are times or doses. */
const ZERO_SUFFIX_PATTERN = /\D0+$/;

function getStem(sampleName: string): string {
  const stems = REPLICATE_PATTERNS.flatMap((pattern) => pattern.exec(sampleName.trim())?.[1] ?? []);
  const stem = stems[0] ?? '';
  return GENERIC_STEM_PATTERN.test(stem) || FACTOR_STEM_PATTERN.test(stem) ? '' : stem;
}

function groupReplicates(sampleNames: readonly string[]): Map<string, string> {
  const groupNamesBySampleName = new Map<string, string>();
  const usedKeys = new Set<string>();
  const namesByStemKey = groupBy(new Set(sampleNames), (name) => getNameKey(getStem(name)));
  for (const [stemKey, names] of namesByStemKey) {
    if (stemKey === '' || names.some((name) => ZERO_SUFFIX_PATTERN.test(name))) continue;
    // `AA 1` beside `aa 1` is another genotype, whereas `Ctrl 1` beside `ctrl 2` is a typing error.
    const isCaseSignificant = new Set(names.map(getNameKey)).size < names.length;
    const groups = isCaseSignificant ? [...groupBy(names, getStem).values()] : [names];
    for (const memberNames of groups.filter((group) => group.length > 1)) {
      const groupName = reserveUniqueName(getStem(memberNames[0] ?? ''), usedKeys);
      for (const name of memberNames) groupNamesBySampleName.set(name, groupName);
    }
  }
  return groupNamesBySampleName;
}

/**
 * Suggests a group for each sample whose name differs from another only by its replicate suffix:
 * `Ctrl 1` and `Ctrl 2` give `Ctrl`. If there are no replicates and one name is that of a control,
 * as in `DMSO` and `LPS`, each sample is its own group. Other samples have no entry.
 */
export function suggestGroupNames(sampleNames: readonly string[]): Map<string, string> {
  const groupNames = groupReplicates(sampleNames);
  const hasConditionNames =
    groupNames.size === 0 &&
    sampleNames.length <= MAX_SINGLE_SAMPLE_GROUP_COUNT &&
    inferControlLevel(sampleNames) !== null;
  return hasConditionNames ? createSingleSampleGroups(sampleNames) : groupNames;
}

/** Names a group after each sample. Samples that differ only by case get distinct groups. */
export function createSingleSampleGroups(sampleNames: readonly string[]): Map<string, string> {
  const usedKeys = new Set<string>();
  return new Map(sampleNames.map((name) => [name, reserveUniqueName(name, usedKeys)]));
}
