import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLocalValue } from '../../../data/hooks';
import type { RnaSample } from '../../../data/records/rnaRecords';
import { formatFixed, formatTrimmed } from '../../../domain/formatNumber';
import { calculateYieldNg } from '../../../domain/rna/measurements';
import { assessQuality } from '../../../domain/rna/quality';
import { formatConcentration, formatYield } from '../../../domain/units';
import { Text, useIsLargeText } from '../../../ui/content/Text';
import { VirtualList } from '../../../ui/content/VirtualList';
import { Touchable } from '../../../ui/controls/Touchable';
import { usePane } from '../../../ui/layout/pane';
import { Row } from '../../../ui/layout/Row';
import { createStylesHook } from '../../../ui/theme/theme';
import { SPACING } from '../../../ui/theme/tokens';
import { QualityBadge } from '../QualityBadge';

type NumberColumn = {
  title: string;
  isEmphasised?: boolean;
  formatValue: (sample: RnaSample) => string;
};

type SampleTableProps = {
  samples: readonly RnaSample[];
  /** Scrolls with the table, above its column titles. */
  header: ReactElement;
  onOpenSample: (sampleId: string) => void;
};

const ROW_HEIGHT = 64;
/** A longer name gets a line of its own, so that its distinguishing end is not cut off. */
const MAX_INLINE_NAME_LENGTH = 16;
const MIN_REGULAR_WIDTH = 380;
const REGULAR_METRICS = { margin: SPACING.xl, cellWidth: 76, variant: 'numberMedium' } as const;
const NARROW_METRICS = { margin: SPACING.lg, cellWidth: 58, variant: 'numberSmall' } as const;

const PURITY_COLUMNS: NumberColumn[] = [
  { title: '260/280', formatValue: (sample) => formatFixed(sample.a260A280Ratio, 2) },
  { title: '260/230', formatValue: (sample) => formatFixed(sample.a260A230Ratio, 2) },
  { title: 'RIN', formatValue: (sample) => formatFixed(sample.rin, 1) },
];

function useTableLayout() {
  const { width, isWide } = usePane();
  const { massUnit, concentrationUnit } = useLocalValue('units');
  const columns: NumberColumn[] = [
    {
      title: concentrationUnit,
      formatValue: (sample) => formatConcentration(sample.concentrationNgPerUl, concentrationUnit),
    },
    ...(isWide ? PURITY_COLUMNS : []),
    {
      title: `Yield, ${massUnit}`,
      isEmphasised: true,
      formatValue: (sample) => formatYield(calculateYieldNg(sample), massUnit),
    },
  ];
  return { columns, ...(width < MIN_REGULAR_WIDTH ? NARROW_METRICS : REGULAR_METRICS) };
}

function SampleRow({ sample, onPress }: { sample: RnaSample; onPress: () => void }) {
  const styles = useStyles();
  const { columns, margin, cellWidth, variant } = useTableLayout();
  const { rating, reasons } = assessQuality(sample);
  const { usableVolumeUl } = sample;
  const isLargeText = useIsLargeText();
  const isNameInline = !isLargeText && sample.name.length <= MAX_INLINE_NAME_LENGTH;
  const name = <Text weight="600">{sample.name}</Text>;
  return (
    <Touchable onPress={onPress} style={[styles.row, { marginHorizontal: margin }]}>
      {!isNameInline && name}
      <Row gap={isLargeText ? SPACING.sm : SPACING.xs}>
        <View style={styles.nameCell}>
          {isNameInline && name}
          <Text variant="footnote" color="textSecondary" maxFontSizeMultiplier={1.2}>
            {usableVolumeUl === null ? 'No volume' : `${formatTrimmed(usableVolumeUl)} µL usable`}
          </Text>
        </View>
        {rating !== 'notMeasured' &&
          columns.map(({ title, isEmphasised, formatValue }) => (
            <Text
              key={title}
              variant={variant}
              weight={isEmphasised ? '600' : '400'}
              align="right"
              maxFontSizeMultiplier={1.2}
              style={{ minWidth: cellWidth }}
            >
              {formatValue(sample)}
            </Text>
          ))}
        <View style={styles.qualityCell}>
          <QualityBadge rating={rating} />
        </View>
      </Row>
      {reasons.length > 0 && (
        <Text variant="footnote" color="warning">
          {reasons.join(' · ')}
        </Text>
      )}
    </Touchable>
  );
}

function ColumnTitles() {
  const styles = useStyles();
  const { columns, margin, cellWidth } = useTableLayout();
  const textProps = {
    variant: 'unit',
    color: 'textSecondary',
    maxFontSizeMultiplier: 1.2,
  } as const;
  return (
    <Row gap={SPACING.xs} style={[styles.titles, { paddingHorizontal: margin }]}>
      <Text {...textProps} style={styles.nameCell}>
        Sample
      </Text>
      {columns.map(({ title }) => (
        <Text key={title} {...textProps} align="right" style={{ minWidth: cellWidth }}>
          {title}
        </Text>
      ))}
      <View style={styles.qualityCell}>
        <Text {...textProps}>Quality</Text>
      </View>
    </Row>
  );
}

export function SampleTable({ samples, header, onOpenSample }: SampleTableProps) {
  const { margin } = useTableLayout();
  return (
    <VirtualList
      data={samples}
      keyExtractor={(sample) => sample.id}
      estimatedItemSize={ROW_HEIGHT}
      ListHeaderComponent={
        <>
          <View style={{ paddingHorizontal: margin }}>{header}</View>
          <ColumnTitles />
        </>
      }
      renderItem={({ item }) => <SampleRow sample={item} onPress={() => onOpenSample(item.id)} />}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  titles: { minHeight: 32, backgroundColor: colors.background },
  row: {
    justifyContent: 'center',
    minHeight: ROW_HEIGHT,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: colors.separator,
  },
  nameCell: { flex: 1 },
  qualityCell: { minWidth: 78, alignItems: 'flex-end' },
}));
