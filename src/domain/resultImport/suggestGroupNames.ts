import { groupBy } from '../collections';
import { createUniqueName, getNameKey } from '../names';

/** A final replicate number (`LPS_2`, `KO3`, `WT@Rep1`, `WT (1)`) or separated letter (`LPS-b`). */
const REPLICATE_PATTERNS = [
  /^(.+?)[\s_#@.-]*(?:bio)?rep(?:licate)?[\s_#.-]*\d{1,3}$/i,
  /^(.+?)[\s_#@-]+(?:[rn]?\d{1,3}|[a-h]|\(\d{1,3}\))$/i,
  /^(.*[^\d.,:/])\.?\d{1,3}$/,
];
const GENERIC_STEM_PATTERN = /^(s|sample|well|unknown|unkn?|tube|cdna|rna)$/i;

function getStem(sampleName: string): string {
  const stems = REPLICATE_PATTERNS.flatMap((pattern) => pattern.exec(sampleName.trim())?.[1] ?? []);
  const stem = stems[0] ?? '';
  return GENERIC_STEM_PATTERN.test(stem) ? '' : stem;
}

/**
 * Suggests a group for each sample whose name differs from another only by its replicate suffix:
 * `Ctrl 1` and `Ctrl 2` give `Ctrl`. Other samples have no entry.
 */
export function suggestGroupNames(sampleNames: readonly string[]): Map<string, string> {
  const groupNamesBySampleName = new Map<string, string>();
  const usedKeys = new Set<string>();
  for (const [stemKey, names] of groupBy(new Set(sampleNames), (name) =>
    getNameKey(getStem(name)),
  )) {
    if (stemKey === '' || names.length < 2) continue;
    // `AA 1` beside `aa 1` is another genotype, whereas `Ctrl 1` beside `ctrl 2` is a typing slip.
    const isCaseSignificant = new Set(names.map(getNameKey)).size < names.length;
    const groups = isCaseSignificant ? [...groupBy(names, getStem).values()] : [names];
    for (const memberNames of groups) {
      const groupName = createUniqueName(getStem(memberNames[0] ?? ''), usedKeys);
      usedKeys.add(getNameKey(groupName));
      for (const name of memberNames) groupNamesBySampleName.set(name, groupName);
    }
  }
  return groupNamesBySampleName;
}
