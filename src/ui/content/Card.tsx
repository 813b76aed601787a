import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { SurfaceContext } from '../theme/surface';
import { createStylesHook } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';

type CardProps = { children: ReactNode; isPadded?: boolean; style?: StyleProp<ViewStyle> };

export function Card({ children, isPadded = false, style }: CardProps) {
  const styles = useStyles();
  return (
    <SurfaceContext value="card">
      <View style={[styles.card, isPadded && styles.padded, style]}>{children}</View>
    </SurfaceContext>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { backgroundColor: colors.surface, borderRadius: RADIUS.card, overflow: 'hidden' },
  padded: { padding: SPACING.lg },
}));
