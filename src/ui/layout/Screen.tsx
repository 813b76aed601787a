import { createContext, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Snackbar } from '../feedback/Snackbar';
import { SurfaceContext } from '../theme/surface';
import { useTheme } from '../theme/theme';
import { SIZE, SPACING } from '../theme/tokens';
import { usePane } from './pane';

export type ScreenSurface = 'background' | 'surface';

type ScreenLayoutProps = {
  children: ReactNode;
  header?: ReactNode;
  /** Usually a `BottomActionBar`. It stays above the keyboard and must pad the bottom inset. */
  footer?: ReactNode;
  floatingAction?: ReactNode;
  /** Lists and forms use `background`; tables and plates use `surface`. */
  surface?: ScreenSurface;
};

export const FooterHeightContext = createContext(0);

/** The root of every screen. It handles safe areas, the keyboard and the snackbar. */
export function Screen({
  children,
  header,
  footer,
  floatingAction,
  surface = 'background',
}: ScreenLayoutProps) {
  const { colors } = useTheme();
  const { insets, isListPane } = usePane();
  const [footerHeight, setFooterHeight] = useState(0);
  const hasFooter = Boolean(footer);
  const screenStyle = {
    backgroundColor: colors[surface],
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasFooter ? 0 : insets.bottom,
  };
  return (
    <SurfaceContext value={surface}>
      <View style={[styles.fill, screenStyle]}>
        {header}
        <View style={styles.fill}>
          <FooterHeightContext value={hasFooter ? footerHeight - insets.bottom : 0}>
            {children}
          </FooterHeightContext>
          <View style={isListPane && floatingAction ? styles.listPaneAction : styles.overlay}>
            {!isListPane && <Snackbar />}
            {floatingAction}
          </View>
        </View>
        {hasFooter && (
          <KeyboardStickyView
            offset={{ opened: insets.bottom }}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </KeyboardStickyView>
        )}
      </View>
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  listPaneAction: { paddingHorizontal: SIZE.screenMargin, paddingVertical: SPACING.md },
  overlay: {
    position: 'absolute',
    left: SIZE.screenMargin,
    right: SIZE.screenMargin,
    bottom: SPACING.md,
    gap: SPACING.md,
    pointerEvents: 'box-none',
  },
});
