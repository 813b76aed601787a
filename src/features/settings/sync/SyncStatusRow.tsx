import { StyleSheet, View } from 'react-native';
import { useLocalValue } from '../../../data/hooks';
import { formatDateTime } from '../../../domain/dates';
import { formatTrimmed } from '../../../domain/formatNumber';
import { useServices } from '../../../services/Services';
import { useSyncState } from '../../../sync/hooks';
import { IconBadge } from '../../../ui/content/Icon';
import { MetricValue } from '../../../ui/content/MetricValue';
import { ProgressBar } from '../../../ui/content/ProgressBar';
import { Text } from '../../../ui/content/Text';
import { Row } from '../../../ui/layout/Row';
import { SPACING } from '../../../ui/theme/tokens';
import { getSyncSummary } from './syncSummary';

export function SyncStatusRow() {
  const { clock } = useServices();
  const peerName = useLocalValue('pairedDevice')?.name;
  const lastSyncedAt = useLocalValue('lastSyncedAt');
  const activity = useSyncState('activity');
  const pendingChangeCount = useSyncState('pendingChangeCount');
  const isPermissionDenied = useSyncState('isPermissionDenied');
  const summary = getSyncSummary({ activity, pendingChangeCount, isPermissionDenied }, peerName);
  return (
    <Row align="flex-start" gap={SPACING.md} style={styles.row}>
      <IconBadge icon={summary.icon} tone={summary.tone} />
      <View style={styles.content}>
        <View aria-live="polite">
          <Text variant="headline">{summary.title}</Text>
          <Text variant="subheadline" color="textSecondary">
            {summary.detail}
          </Text>
        </View>
        {activity.type === 'syncing' && (
          <ProgressBar
            accessibilityLabel="Sync progress"
            fraction={activity.progress.transferredCount / activity.progress.totalCount}
          />
        )}
        <View style={styles.metrics}>
          <MetricValue
            variant="numberMedium"
            label="Waiting"
            value={formatTrimmed(pendingChangeCount)}
            unit={pendingChangeCount === 1 ? 'change' : 'changes'}
          />
          <MetricValue
            variant="numberMedium"
            label="Last synced"
            value={
              lastSyncedAt === null ? 'Never' : formatDateTime(lastSyncedAt, clock.getTimeMs())
            }
          />
        </View>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.lg },
  content: { flex: 1, gap: SPACING.md, marginTop: -SPACING.xxs },
  metrics: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xxxl, rowGap: SPACING.sm },
});
