import { View } from 'react-native';
import { useLocalValue } from '../../../data/hooks';
import { formatFixed } from '../../../domain/formatNumber';
import {
  isImported,
  type PlannedRow,
  type RowAction,
  type RowSkipReason,
} from '../../../domain/rna/planConcentrationImport';
import { getReadingName } from '../../../domain/rna/readings';
import { type ConcentrationUnit, formatConcentration } from '../../../domain/units';
import { ListRow } from '../../../ui/content/ListRow';
import { MetricValue } from '../../../ui/content/MetricValue';
import { Span, Text } from '../../../ui/content/Text';
import type { ColorName } from '../../../ui/theme/tokens';

const SKIP_TEXTS: Record<RowSkipReason, string> = {
  noValue: 'Left out: no value',
  notPositive: 'Left out: not above 0',
  noName: 'Left out: no name',
  blank: 'Left out: a blank',
  repeatedName: 'Left out: repeated name',
  earlierReading: 'Left out: measured again',
  otherBatch: 'Left out: in another batch',
  otherRowChosen: 'Left out: another row is used',
  chosen: 'Left out',
};

const ACTION_COLORS: Record<RowAction['kind'], ColorName> = {
  skip: 'textSecondary',
  create: 'accent',
  update: 'accent',
  replace: 'warning',
  keep: 'warning',
};

function formatAction({ action, reading }: PlannedRow, unit: ConcentrationUnit): string {
  if (action.kind === 'skip') return SKIP_TEXTS[action.reason];
  if (action.kind === 'create') {
    return action.name === reading.sampleName ? 'New sample' : `New sample “${action.name}”`;
  }
  const { name, concentrationNgPerUl } = action.sample;
  if (action.kind === 'update') return `Fills in ${name}`;
  const verb = action.kind === 'replace' ? 'Replaces' : 'Keeps';
  if (concentrationNgPerUl === null || concentrationNgPerUl === reading.concentrationNgPerUl) {
    return `${verb} the ratios of ${name}`;
  }
  return `${verb} ${formatConcentration(concentrationNgPerUl, unit)} ${unit} of ${name}`;
}

export function PreviewRow({ row, onPress }: { row: PlannedRow; onPress: () => void }) {
  const { concentrationUnit } = useLocalValue('units');
  const { reading, readingCount, action } = row;
  const ratios = [reading.a260A280Ratio, reading.a260A230Ratio];
  const subtitle = (
    <Span color={ACTION_COLORS[action.kind]}>
      {formatAction(row, concentrationUnit)}
      {readingCount > 1 && ` · mean of ${readingCount}`}
    </Span>
  );
  const values = (
    <View>
      <MetricValue
        variant="numberMedium"
        align="right"
        color={isImported(row) ? 'textPrimary' : 'textSecondary'}
        value={formatConcentration(reading.concentrationNgPerUl, concentrationUnit)}
        unit={concentrationUnit}
      />
      {ratios.some((ratio) => ratio !== null) && (
        <Text variant="footnote" color="textSecondary" align="right">
          {ratios.map((ratio) => formatFixed(ratio, 2)).join(' · ')}
        </Text>
      )}
    </View>
  );
  return (
    <ListRow
      title={getReadingName(reading)}
      subtitle={subtitle}
      trailing={values}
      onPress={onPress}
    />
  );
}
