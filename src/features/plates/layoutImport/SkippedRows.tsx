import { useState } from 'react';
import { formatCount } from '../../../domain/formatNumber';
import { MAX_NAME_LENGTH } from '../../../domain/names';
import type { SkipCause, SkippedRow } from '../../../formats/layouts/convertLayout';
import { ListRow } from '../../../ui/content/ListRow';
import { ListSection } from '../../../ui/content/ListSection';
import { SectionHeader } from '../../../ui/content/SectionHeader';
import { TextButton } from '../../../ui/controls/TextButton';

const PAGE_ROW_COUNT = 20;

const CAUSE_FORMATTERS: Record<SkipCause, (text: string) => string> = {
  invalidPosition: (text) => (text === '' ? 'The well is missing' : `“${text}” is not a well`),
  unknownRole: (text) => `“${text}” is not a known role`,
  invalidReplicate: (text) => `“${text}” is not a replicate number`,
  invalidQuantity: (text) => `“${text}” is not a clear quantity above 0`,
  duplicateWell: (text) => `${text} already has this gene`,
  nameTooLong: (text) => `A name in ${text} has over ${MAX_NAME_LENGTH} characters`,
  unknownSample: (text) => `“${text}” is not a sample of this experiment`,
  ambiguousSample: (text) => `Several samples are named “${text}”. Rename one first.`,
  conflictingContent: (text) => `${text} already holds another sample or control`,
};

export function SkippedRows({ rows }: { rows: readonly SkippedRow[] }) {
  const [visibleRowCount, setVisibleRowCount] = useState(PAGE_ROW_COUNT);
  if (rows.length === 0) return null;
  return (
    <>
      <SectionHeader title={`${formatCount(rows.length, 'row')} will be skipped`} />
      <ListSection>
        {rows.slice(0, visibleRowCount).map(({ rowNumber, cause, text }, index) => (
          <ListRow
            key={index}
            title={`Row ${rowNumber}`}
            subtitle={CAUSE_FORMATTERS[cause](text)}
          />
        ))}
      </ListSection>
      {rows.length > visibleRowCount && (
        <TextButton
          label="Show more rows"
          onPress={() => setVisibleRowCount(visibleRowCount * 2)}
        />
      )}
    </>
  );
}
