import { useState } from 'react';
import { saveChartOptions } from '../../data/commands/chartOptions';
import { useRepository } from '../../data/hooks';
import type { StorageError } from '../../data/storage/storageError';
import type { ChartOptions } from '../../domain/charts/chartOptions';
import { listSeries, setSeriesColor } from '../../domain/charts/series';
import { isTimeCourse } from '../../domain/results/resultDesign';
import { ListSection } from '../../ui/content/ListSection';
import { Button } from '../../ui/controls/Button';
import { SwitchRow } from '../../ui/controls/SwitchRow';
import { Banner } from '../../ui/feedback/Banner';
import { Sheet } from '../../ui/sheets/Sheet';
import { formatError } from '../common/formatError';
import { useOpenResult } from './resultContext';
import { SegmentedRow } from './SegmentedRow';
import { SeriesColorPicker } from './SeriesColorPicker';

type ChoiceKey = 'chartType' | 'isLog2' | 'errorBarType' | 'significanceLabel' | 'facetBy';

const CHOICES: { [Key in ChoiceKey]: { value: ChartOptions[Key]; label: string }[] } = {
  chartType: [
    { value: 'bar', label: 'Bar' },
    { value: 'scatter', label: 'Scatter' },
  ],
  isLog2: [
    { value: false, label: 'Linear' },
    { value: true, label: 'Log₂' },
  ],
  errorBarType: [
    { value: 'SD', label: 'SD' },
    { value: 'SEM', label: 'SEM' },
    { value: 'CI', label: '95% CI' },
  ],
  significanceLabel: [
    { value: 'automatic', label: 'Auto' },
    { value: 'stars', label: 'Stars' },
    { value: 'pValue', label: 'Exact' },
    { value: 'none', label: 'Off' },
  ],
  facetBy: [
    { value: 'gene', label: 'Gene' },
    { value: 'group', label: 'Group' },
  ],
};

type ChartOptionsSheetProps = { onChangeFacets: () => void; onClose: () => void };

/** Each change is saved at once, so the charts behind the sheet follow it. */
export function ChartOptionsSheet({ onChangeFacets, onClose }: ChartOptionsSheetProps) {
  const repository = useRepository();
  const { item, result, options } = useOpenResult();
  const [saveError, setSaveError] = useState<StorageError | null>(null);

  async function saveChanges(changes: Partial<ChartOptions>): Promise<void> {
    const outcome = await saveChartOptions(repository, item.planId, changes);
    setSaveError(outcome.ok ? null : outcome.error);
    if (outcome.ok && changes.facetBy) onChangeFacets();
  }

  function renderChoice<Key extends ChoiceKey>(key: Key, title: string) {
    return (
      <SegmentedRow<ChartOptions[Key]>
        title={title}
        options={CHOICES[key]}
        value={options[key]}
        onChange={(value) => saveChanges({ [key]: value })}
      />
    );
  }

  const footer = (
    <>
      {saveError && (
        <Banner
          tone="error"
          title="Couldn’t save"
          message={`${formatError(saveError)} The chart is unchanged.`}
        />
      )}
      <Button label="Done" onPress={onClose} />
    </>
  );
  return (
    <Sheet title="Chart" onClose={onClose} footer={footer}>
      <ListSection>
        {!isTimeCourse(result) && renderChoice('chartType', 'Type')}
        {renderChoice('isLog2', 'Y axis')}
        {renderChoice('errorBarType', 'Error bars')}
        {renderChoice('significanceLabel', 'p-values')}
        {renderChoice('facetBy', 'Facet by')}
        <SwitchRow
          title="Same scale for all facets"
          value={options.hasSharedScale}
          onChange={(hasSharedScale) => saveChanges({ hasSharedScale })}
        />
        <SeriesColorPicker
          seriesList={listSeries(result, options)}
          onChange={(seriesName, colorName) =>
            saveChanges({ seriesColors: setSeriesColor(options, seriesName, colorName) })
          }
        />
      </ListSection>
    </Sheet>
  );
}
