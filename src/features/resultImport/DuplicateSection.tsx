import { useState } from 'react';
import { ListSection } from '../../ui/content/ListSection';
import { Text } from '../../ui/content/Text';
import { Button } from '../../ui/controls/Button';
import { ChoiceRow } from '../../ui/controls/ChoiceRow';
import { SELECTION_INDICATOR_SIZE } from '../../ui/controls/SelectionIndicator';
import { TextButton } from '../../ui/controls/TextButton';
import { Row } from '../../ui/layout/Row';
import { formatRowCq, formatRowNames } from './importText';
import { PreviewSection, type JumpTargetProps } from './PreviewSection';
import type { SectionProps } from './useImportDraft';

const PAGE_SIZE = 6;
/** More rows for one well mean that a curve table was chosen by mistake. */
const MAX_VISIBLE_ROW_COUNT = 12;

export function DuplicateSection({
  ref,
  plan: { duplicates },
  draft,
}: SectionProps & JumpTargetProps) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (duplicates.length === 0) return null;
  const chosenCount = duplicates.filter(({ chosenRowIndex }) => chosenRowIndex !== null).length;

  function chooseRows(entries: (readonly [string, number])[]): void {
    draft.updateChoices({
      rowIndexesByDuplicateKey: new Map([...draft.choices.rowIndexesByDuplicateKey, ...entries]),
    });
  }

  function resolveAllDuplicates(selectIndex: (...rowIndexes: number[]) => number): void {
    chooseRows(
      duplicates.map(({ key, rows }) => [key, selectIndex(...rows.map((row) => row.rowIndex))]),
    );
  }

  return (
    <PreviewSection
      ref={ref}
      title="Keep one row per well"
      detail={`${chosenCount} of ${duplicates.length}`}
    >
      {duplicates.length > 1 && (
        <Row align="stretch">
          <Button
            flex={1}
            isCompact
            variant="tonal"
            label="First of each"
            onPress={() => resolveAllDuplicates(Math.min)}
          />
          <Button
            flex={1}
            isCompact
            variant="tonal"
            label="Last of each"
            onPress={() => resolveAllDuplicates(Math.max)}
          />
        </Row>
      )}
      {duplicates.slice(0, visibleCount).map(({ key, position, rows, chosenRowIndex }) => (
        <ListSection key={key} leadingWidth={SELECTION_INDICATOR_SIZE}>
          {rows.slice(0, MAX_VISIBLE_ROW_COUNT).map((row, index) => (
            <ChoiceRow
              key={row.rowIndex}
              role="radio"
              title={`${position}, entry ${index + 1}`}
              subtitle={[
                formatRowNames(row),
                row.geneName && row.dyeName,
                row.isOmitted && 'omitted',
              ]
                .filter(Boolean)
                .join(' · ')}
              trailing={
                <Text variant={row.cq === null ? 'subheadline' : 'numberMedium'}>
                  {formatRowCq(row)}
                </Text>
              }
              isChecked={row.rowIndex === chosenRowIndex}
              onPress={() => chooseRows([[key, row.rowIndex]])}
            />
          ))}
        </ListSection>
      ))}
      {duplicates.length > visibleCount && (
        <TextButton
          label={`Show more (${duplicates.length - visibleCount} left)`}
          onPress={() => setVisibleCount(visibleCount * 2)}
        />
      )}
    </PreviewSection>
  );
}
