import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { SPACING } from '../theme/tokens';

type RowProps = {
  children: ReactNode;
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  isWrapping?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Row({
  children,
  gap = SPACING.sm,
  align = 'center',
  justify,
  isWrapping = false,
  style,
}: RowProps) {
  const flexWrap = isWrapping ? 'wrap' : 'nowrap';
  return (
    <View
      style={[
        { flexDirection: 'row', gap, alignItems: align, justifyContent: justify, flexWrap },
        style,
      ]}
    >
      {children}
    </View>
  );
}
