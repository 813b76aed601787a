import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { MAX_CONTROL_FONT_SCALE, Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { TextButton } from '../controls/TextButton';
import { SIZE, SPACING } from '../theme/tokens';
import { usePane } from './pane';

type BackStyle = 'arrow' | 'close' | 'cancel';

type ScreenHeaderProps = {
  title?: ReactNode;
  subtitle?: ReactNode;
  backStyle?: BackStyle;
  /** Defaults to going back one screen. */
  onBack?: () => void;
  /** On a phone: at most two `IconButton`s or one `TextButton`. */
  actions?: ReactNode;
  /** Left-aligns the title on a phone, which lifts the limit on `actions`. */
  hasWideActions?: boolean;
};

/** The width on each side of a centered title for two icon buttons. */
const SIDE_WIDTH = 2 * SIZE.minTouchTarget + SPACING.xs;
/** Without actions, the widest side is the Cancel button. */
const NARROW_SIDE_WIDTH = 80;

function BackButton({ backStyle, onPress }: { backStyle: BackStyle; onPress: () => void }) {
  if (backStyle === 'cancel') return <TextButton label="Cancel" onPress={onPress} />;
  if (backStyle === 'close')
    return <IconButton icon={X} accessibilityLabel="Close" onPress={onPress} />;
  return <IconButton icon={ChevronLeft} accessibilityLabel="Back" onPress={onPress} />;
}

/** The header of a pushed screen: centered on a phone, left-aligned and larger on a tablet. */
export function ScreenHeader({
  title,
  subtitle,
  backStyle = 'arrow',
  onBack,
  actions,
  hasWideActions = false,
}: ScreenHeaderProps) {
  const { isTablet, isDetailRoot, goBack, width } = usePane();
  const handleBack = onBack ?? (isDetailRoot && backStyle === 'arrow' ? null : goBack);
  const isCentered = !isTablet && !hasWideActions;
  const sideWidth = actions || PixelRatio.getFontScale() > 1 ? SIDE_WIDTH : NARROW_SIDE_WIDTH;
  const align = isCentered ? 'center' : 'left';
  return (
    <View style={[styles.header, isTablet && styles.tabletHeader]}>
      <View style={[styles.side, isCentered && styles.fill]}>
        {handleBack && <BackButton backStyle={backStyle} onPress={handleBack} />}
      </View>
      <View style={isCentered ? { maxWidth: width - 2 * sideWidth } : styles.tabletTitles}>
        {Boolean(title) && (
          <Text
            variant={isTablet ? 'title' : 'headline'}
            role="heading"
            align={align}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text
            variant={isTablet ? 'subheadline' : 'footnote'}
            color="textSecondary"
            align={align}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </View>
      <View style={[styles.side, styles.actions, isCentered ? styles.fill : styles.tabletActions]}>
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: SPACING.xs,
  },
  tabletHeader: { minHeight: 76, paddingHorizontal: SPACING.lg },
  side: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  tabletTitles: { flex: 1, paddingHorizontal: SPACING.sm },
  actions: { justifyContent: 'flex-end' },
  tabletActions: { gap: SPACING.sm },
});
