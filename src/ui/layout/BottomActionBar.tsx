import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SurfaceContext } from '../theme/surface';
import { createStylesHook } from '../theme/theme';
import { SIZE, SPACING } from '../theme/tokens';
import { usePane } from './pane';

/** A `Screen`'s footer. Children stack vertically; wrap side-by-side buttons in a `Row`. */
export function BottomActionBar({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { insets, isTablet } = usePane();
  const paddingHorizontal = isTablet ? SPACING.xxl : SIZE.screenMargin;
  return (
    <SurfaceContext value="surface">
      <View style={[styles.bar, { paddingHorizontal, paddingBottom: insets.bottom + SPACING.md }]}>
        {children}
      </View>
    </SurfaceContext>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    gap: 10,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
    backgroundColor: colors.surface,
  },
}));
