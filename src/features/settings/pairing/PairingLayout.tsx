import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../../services/Services';
import { useSyncState } from '../../../sync/hooks';
import { Text } from '../../../ui/content/Text';
import { Banner } from '../../../ui/feedback/Banner';
import { BottomActionBar } from '../../../ui/layout/BottomActionBar';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { SPACING } from '../../../ui/theme/tokens';
import { PERMISSION_DENIED_SUMMARY } from '../sync/syncSummary';
import { PairingIllustration } from './PairingIllustration';

type PairingLayoutProps = {
  title: string;
  message: string;
  actions: ReactNode;
  children: ReactNode;
};

export function PairingLayout({ title, message, actions, children }: PairingLayoutProps) {
  const { device } = useServices();
  const isPermissionDenied = useSyncState('isPermissionDenied');
  return (
    <Screen
      header={<ScreenHeader title="Pair a device" backStyle="close" />}
      footer={<BottomActionBar>{actions}</BottomActionBar>}
    >
      <ScrollContent style={styles.content}>
        {isPermissionDenied && (
          <Banner
            tone="error"
            title={PERMISSION_DENIED_SUMMARY.title}
            message={PERMISSION_DENIED_SUMMARY.detail}
            action={{ label: 'Open', onPress: () => device.openAppSettings() }}
          />
        )}
        <PairingIllustration />
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
        {children}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: 460 },
  message: { marginTop: -SPACING.xs, marginBottom: SPACING.md, paddingHorizontal: SPACING.lg },
});
