import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalValue } from '../../../data/hooks';
import type { BatchDetail } from '../../../data/queries/batches';
import { formatCount } from '../../../domain/formatNumber';
import type { SampleSummary } from '../../../domain/rna/quality';
import { formatYield } from '../../../domain/units';
import { MetricValue } from '../../../ui/content/MetricValue';
import { Banner } from '../../../ui/feedback/Banner';
import { Row } from '../../../ui/layout/Row';
import { SPACING } from '../../../ui/theme/tokens';
import { GroupSuggestionBanner } from './GroupSuggestionBanner';
import { SharedVolumesSheet } from './SharedVolumesSheet';

export function BatchSummary({ detail, summary }: { detail: BatchDetail; summary: SampleSummary }) {
  const { massUnit } = useLocalValue('units');
  const [isSettingVolumes, setIsSettingVolumes] = useState(false);
  const samplesWithoutVolume = detail.samples.filter((sample) => sample.usableVolumeUl === null);
  return (
    <View style={styles.summary}>
      <Row align="flex-start" justify="space-between" isWrapping>
        <MetricValue label="Samples" value={String(summary.sampleCount)} />
        <MetricValue
          label="Total yield"
          value={formatYield(summary.totalYieldNg, massUnit)}
          unit={massUnit}
        />
        <MetricValue
          label="Good quality"
          value={String(summary.goodCount)}
          unit={`of ${summary.sampleCount}`}
        />
      </Row>
      {samplesWithoutVolume.length > 0 && (
        <Banner
          tone="neutral"
          title={`${formatCount(samplesWithoutVolume.length, 'sample')} without a volume`}
          message="Yield and RT need the usable volume."
          action={{ label: 'Set', onPress: () => setIsSettingVolumes(true) }}
        />
      )}
      <GroupSuggestionBanner detail={detail} />
      {isSettingVolumes && (
        <SharedVolumesSheet
          batch={detail.batch}
          samples={samplesWithoutVolume}
          onClose={() => setIsSettingVolumes(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: SPACING.md, paddingVertical: SPACING.md } });
