import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SurfaceContext } from '../theme/surface';
import { createStylesHook } from '../theme/theme';
import { RADIUS, SIZE, SPACING } from '../theme/tokens';
import { usePane } from './pane';

type BottomActionBarProps = {
  children: ReactNode;
  /** Gives the bar the rounded top and the shadow of a sheet. */
  isElevated?: boolean;
};

/** A `Screen`'s footer. Children stack vertically; wrap side-by-side buttons in a `Row`. */
export function BottomActionBar({ children, isElevated = false }: BottomActionBarProps) {
  const styles = useStyles();
  const { insets, isTablet } = usePane();
  const paddingHorizontal = isTablet ? SPACING.xxl : SIZE.screenMargin;
  return (
    <SurfaceContext value="surface">
      <View
        style={[
          styles.bar,
          isElevated && styles.raised,
          { paddingHorizontal, paddingBottom: insets.bottom + SPACING.md },
        ]}
      >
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
  raised: {
    borderTopWidth: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    boxShadow: `0 -1px 0 ${colors.separator}, 0 -6px 20px rgba(0, 0, 0, 0.1)`,
  },
}));
