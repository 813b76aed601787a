import { useState } from 'react';
import { useLocalValue } from '../../../data/hooks';
import type { RunCandidate } from '../../../data/queries/runCandidates';
import type { QueryState } from '../../../data/storage/queryObserver';
import { getElement, groupBy } from '../../../domain/collections';
import { formatCount } from '../../../domain/formatNumber';
import { ListSection } from '../../../ui/content/ListSection';
import { SectionHeader } from '../../../ui/content/SectionHeader';
import { ChoiceRow } from '../../../ui/controls/ChoiceRow';
import { SELECTION_INDICATOR_SIZE } from '../../../ui/controls/SelectionIndicator';
import { Banner } from '../../../ui/feedback/Banner';
import { SkeletonRows } from '../../../ui/feedback/SkeletonRows';
import { MultiOptionSheet } from '../../../ui/sheets/OptionSheet';
import { formatError } from '../../common/formatError';
import { createSampleOptions } from '../rowText';

type SelectionProps = { sampleIds: readonly string[]; onChange: (sampleIds: string[]) => void };

type SampleSelectionProps = SelectionProps & {
  candidates: QueryState<RunCandidate[]>;
  onCreateBatch: () => void;
};

function BatchRow({
  batchSamples,
  sampleIds,
  onChange,
}: SelectionProps & { batchSamples: RunCandidate[] }) {
  const measuredIds = new Set(
    batchSamples.filter((sample) => sample.canEnterRun).map((sample) => sample.id),
  );
  const otherIds = sampleIds.filter((id) => !measuredIds.has(id));
  const selectedCount = sampleIds.length - otherIds.length;
  const unmeasuredCount = batchSamples.length - measuredIds.size;
  const countText = `${selectedCount} of ${formatCount(batchSamples.length, 'sample')}`;
  return (
    <ChoiceRow
      role="checkbox"
      title={getElement(batchSamples, 0).batchName}
      subtitle={unmeasuredCount > 0 ? `${countText} · ${unmeasuredCount} not measured` : countText}
      isChecked={selectedCount > 0}
      isDisabled={measuredIds.size === 0}
      onPress={() => onChange(selectedCount > 0 ? otherIds : [...otherIds, ...measuredIds])}
    />
  );
}

/** Selects whole batches, or single samples in a sheet. */
export function SampleSelection({ candidates, onCreateBatch, ...selection }: SampleSelectionProps) {
  const { concentrationUnit } = useLocalValue('units');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (candidates.status === 'loading') return <SkeletonRows />;
  if (candidates.status === 'error') {
    return (
      <Banner
        tone="error"
        title="Couldn’t load the samples"
        message={formatError(candidates.error)}
        action={{ label: 'Try again', onPress: candidates.retry }}
      />
    );
  }
  if (candidates.value.length === 0) {
    return (
      <Banner
        tone="warning"
        title="No RNA samples yet"
        message="A run needs samples with a concentration and a usable volume."
        action={{ label: 'New batch', onPress: onCreateBatch }}
      />
    );
  }
  return (
    <>
      <SectionHeader
        title="Samples"
        action={{ label: 'Choose samples', onPress: () => setIsSheetOpen(true) }}
      />
      <ListSection leadingWidth={SELECTION_INDICATOR_SIZE}>
        {[...groupBy(candidates.value, (sample) => sample.batchId)].map(
          ([batchId, batchSamples]) => (
            <BatchRow key={batchId} batchSamples={batchSamples} {...selection} />
          ),
        )}
      </ListSection>
      {isSheetOpen && (
        <MultiOptionSheet
          title="Samples"
          options={createSampleOptions(candidates.value, concentrationUnit)}
          values={selection.sampleIds}
          onChange={selection.onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
