import type { ComponentProps, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { SectionHeader } from '../../ui/content/SectionHeader';
import { SPACING } from '../../ui/theme/tokens';

/** `ref` is the target of a jump link. */
export type JumpTargetProps = { ref?: Ref<View> };

type PreviewSectionProps = ComponentProps<typeof SectionHeader> &
  JumpTargetProps & { children: ReactNode };

export function PreviewSection({ ref, children, ...headerProps }: PreviewSectionProps) {
  return (
    <View ref={ref} collapsable={false} style={{ gap: SPACING.md }}>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}
