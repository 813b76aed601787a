import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconBadge } from '../content/Icon';
import { Text } from '../content/Text';
import { usePane } from '../layout/pane';
import { SIZE, SPACING } from '../theme/tokens';
import type { Tone } from '../theme/tones';
import { PlateIllustration } from './PlateIllustration';
import { useIsSnackbarVisible } from './Snackbar';

type EmptyStateProps = {
  title: string;
  message: ReactNode;
  /** Shown on a blank plate. Without it, the plate shows an amplification curve. */
  icon?: LucideIcon;
  /** Use `error` for an error state. */
  tone?: Tone;
  /** Buttons, shown at the bottom. */
  children?: ReactNode;
};

const BADGE_SIZE = 60;
/** A shorter window cannot fit the illustration, the buttons and a snackbar together. */
const MIN_FULL_LAYOUT_HEIGHT = 480;

/** Fills a screen that has nothing to show, and says what to do next. */
export function EmptyState({ title, message, icon, tone = 'accent', children }: EmptyStateProps) {
  const pane = usePane();
  const { height } = useWindowDimensions();
  const hasSnackbar = useIsSnackbarVisible() && !pane.isListPane;
  const hasSufficientHeight = !hasSnackbar || height >= MIN_FULL_LAYOUT_HEIGHT;
  const illustrationWidth = Math.min(icon ? 208 : 320, pane.width - 70, height * 0.36);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.container}>
      <View style={styles.content}>
        {!pane.isListPane && hasSufficientHeight && (
          <PlateIllustration width={illustrationWidth} isBlank={icon !== undefined} />
        )}
        {icon && (
          <View style={styles.badge}>
            <IconBadge icon={icon} tone={tone} size={BADGE_SIZE} />
          </View>
        )}
        <Text
          variant={pane.isListPane ? 'headline' : 'title'}
          role="heading"
          align="center"
          style={styles.title}
        >
          {title}
        </Text>
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      </View>
      <View style={[styles.actions, hasSnackbar && styles.aboveSnackbar]}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: SIZE.screenMargin, gap: SPACING.xl },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  badge: { marginTop: -BADGE_SIZE * 0.6 },
  title: { marginTop: SPACING.xxl + SPACING.xs, maxWidth: '100%' },
  message: { marginTop: SPACING.sm, width: '100%', maxWidth: 330 },
  aboveSnackbar: { marginBottom: SIZE.buttonHeight + SPACING.sm },
  actions: { gap: 10, width: '100%', maxWidth: 420, alignSelf: 'center' },
});
