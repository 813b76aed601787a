import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/content/Icon';
import { SectionHeader } from '../../ui/content/SectionHeader';
import { Text } from '../../ui/content/Text';
import { Row } from '../../ui/layout/Row';
import { Screen } from '../../ui/layout/Screen';
import { ScreenHeader } from '../../ui/layout/ScreenHeader';
import { ScrollContent } from '../../ui/layout/ScrollContent';
import { SPACING } from '../../ui/theme/tokens';
import { DataSection } from './DataSection';
import { PreferenceSection } from './PreferenceSection';
import { OverdrawnSamplesBanner } from './sync/OverdrawnSamplesBanner';
import { SyncCard } from './sync/SyncCard';

export function SettingsScreen() {
  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <ScrollContent>
        <SyncCard />
        <OverdrawnSamplesBanner />
        <SectionHeader title="Data" />
        <DataSection />
        <SectionHeader title="Preferences" />
        <PreferenceSection />
        <Row justify="center" gap={6} style={styles.privacyNote}>
          <Icon icon={Lock} color="textSecondary" size={13} />
          <Text variant="footnote" color="textSecondary" style={styles.privacyText}>
            Your data stays on your own devices
          </Text>
        </Row>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  privacyNote: { marginTop: SPACING.xs },
  privacyText: { flexShrink: 1 },
});
