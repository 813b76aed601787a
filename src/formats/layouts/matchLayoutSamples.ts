import { groupBy } from '../../domain/collections';
import { getNameKey } from '../../domain/names';
import { createDraftSampleId, type LayoutSample } from '../../domain/plates/layoutSamples';
import { suggestGroupNames } from '../../domain/resultImport/suggestGroupNames';

/**
 * Matches the sample names of a file with `samples`. An unknown name matches one of `draftSamples`.
 * Names in the file that differ only by case stay separate unless `areCaseVariantsMerged`.
 */
export function matchLayoutSamples(
  sampleNames: readonly string[],
  samples: readonly LayoutSample[],
  areCaseVariantsMerged: boolean,
) {
  const samplesByKey = groupBy(samples, (sample) => getNameKey(sample.name));
  const spellingsByKey = groupBy(new Set(sampleNames), getNameKey);
  const groupNamesBySampleName = suggestGroupNames(sampleNames);
  const draftSamples: LayoutSample[] = [];

  function findMatches(name: string, hasSeparateVariant: boolean): LayoutSample[] {
    const candidates = samplesByKey.get(getNameKey(name)) ?? [];
    const exactMatches = candidates.filter((sample) => sample.name === name);
    const matches = exactMatches.length > 0 || hasSeparateVariant ? exactMatches : candidates;
    if (matches.length > 0) return matches;
    const groupName = groupNamesBySampleName.get(name) ?? '';
    const draftSample = { id: createDraftSampleId(name), name, groupName };
    draftSamples.push(draftSample);
    return [draftSample];
  }

  const matchesByName = new Map<string, LayoutSample[]>();
  for (const spellings of spellingsByKey.values()) {
    const [firstSpelling = ''] = spellings;
    const isOneSample = spellings.length === 1 || areCaseVariantsMerged;
    const sharedMatches = isOneSample ? findMatches(firstSpelling, false) : null;
    for (const name of spellings) matchesByName.set(name, sharedMatches ?? findMatches(name, true));
  }
  const caseVariants = [...spellingsByKey.values()].filter((spellings) => spellings.length > 1);
  return { matchesByName, draftSamples, caseVariants };
}
