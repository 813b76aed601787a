import { formatLeftOutReason, formatSkipReason } from '../analysis/analysisText';
import { describeRuns } from '../analysis/methodsRunText';
import { describeUnmodelledConditions, formatGeneNames } from '../analysis/methodsStatisticsText';
import type { ResultContent } from '../analysis/resultContent';
import { getElement, groupBy } from '../collections';
import type { OpenFlag } from '../dataChecks/flag';
import { formatFlag } from '../dataChecks/flagText';
import { formatNameList } from '../names';
import type { CqTerm } from '../units';

/** A limitation of a result. `flag` is the first of the data-check flags that a note covers. */
export type ResultNote = { title: string; message: string; isWarning: boolean; flag?: OpenFlag };

const MAX_LISTED_FLAG_COUNT = 4;

function listFlagNotes({ openFlags }: ResultContent, cqTerm: CqTerm): ResultNote[] {
  const entries = openFlags.map((flag) => ({ flag, ...formatFlag(flag, cqTerm) }));
  const groups = groupBy(entries, ({ flag, title }) =>
    flag.kind === 'well' ? title + flag.importId : title + flag.geneName,
  );
  return [...groups.values()].map((group) => {
    const { flag, title, description } = getElement(group, 0);
    const subjects = [...new Set(group.map(({ subject }) => subject))];
    const lines = subjects.slice(0, MAX_LISTED_FLAG_COUNT);
    if (subjects.length > lines.length) lines.push(`and ${subjects.length - lines.length} more`);
    if (subjects.length === 1) lines.push(description);
    return {
      title,
      message: flag.kind === 'well' ? lines.join('\n') : description,
      isWarning: true,
      flag,
    };
  });
}

function listLeftOutNotes({ samples, genes }: ResultContent): ResultNote[] {
  const entries = [
    ...samples
      .filter(({ role }) => role === 'leftOut')
      .map(({ name }) => ({ name, reason: 'Left out in the plan' })),
    ...genes
      .flatMap(({ leftOutSamples }) => leftOutSamples)
      .map((sample) => ({
        name: getElement(samples, sample.sampleIndex).name,
        reason: formatLeftOutReason(sample),
      })),
  ];
  if (entries.length === 0) return [];
  const lines = [...groupBy(entries, ({ reason }) => reason)].map(
    ([reason, group]) =>
      `${reason}: ${formatNameList([...new Set(group.map(({ name }) => name))])}`,
  );
  return [{ title: 'Samples left out', message: lines.join('\n'), isWarning: true }];
}

function listSkippedTestNotes({ genes }: ResultContent): ResultNote[] {
  const genesByMessage = groupBy(genes, ({ test }) => {
    if (test.status === 'completed') return '';
    const { cause, remedy } = formatSkipReason(test.reason);
    return `${cause} ${remedy}`;
  });
  return [...genesByMessage].map(([message, skippedGenes]) => ({
    title: `No test for ${formatGeneNames(skippedGenes)}`,
    message,
    isWarning: false,
  }));
}

/** Returns what a reader must know about a result besides its numbers, warnings first. */
export function listResultNotes(result: ResultContent, cqTerm: CqTerm): ResultNote[] {
  const omissions = describeUnmodelledConditions(result);
  return [
    ...listFlagNotes(result, cqTerm),
    ...listLeftOutNotes(result),
    ...listSkippedTestNotes(result),
    { title: 'Groups shown but not tested', message: omissions.join(' '), isWarning: false },
    {
      title: 'Several runs',
      message: describeRuns(result, cqTerm).join(' ').trim(),
      isWarning: false,
    },
  ].filter(({ message }) => message !== '');
}
