import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HighlightedText } from '../../../ui/content/HighlightedText';
import { StatusBadge, type StatusBadgeProps } from '../../../ui/content/StatusBadge';
import { MAX_CONTROL_FONT_SCALE, Text } from '../../../ui/content/Text';
import { usePane } from '../../../ui/layout/pane';
import { Row } from '../../../ui/layout/Row';
import { SPACING } from '../../../ui/theme/tokens';

type ManagedRowProps = {
  title: string;
  subtitle: string;
  /** Grey text at the right of the title, such as a date. Omitted in a tablet's list pane. */
  titleDetail?: string;
  subtitleBadge?: StatusBadgeProps | null;
  /** A third line. Pass `[]` while it loads, so that the row keeps its height. */
  badges?: readonly StatusBadgeProps[];
  /** Grey text or `Span`s at the right of `badges`. Omitted in a tablet's list pane. */
  detail?: ReactNode;
  /** Its width comes from `useThumbnailWidth`. */
  thumbnail?: ReactNode;
  children?: ReactNode;
};

export function useThumbnailWidth(): number {
  return usePane().width < 360 ? 76 : 100;
}

/** The content of a row in a `ManagedList`. Search matches are highlighted. */
export function ManagedRow({
  title,
  subtitle,
  titleDetail,
  subtitleBadge,
  badges,
  detail,
  thumbnail,
  children,
}: ManagedRowProps) {
  const { isListPane } = usePane();
  return (
    <Row gap={SPACING.md} style={styles.fill}>
      {thumbnail}
      <View style={styles.texts}>
        <Row>
          <Text variant={isListPane ? 'label' : 'headline'} numberOfLines={2} style={styles.fill}>
            <HighlightedText text={title} />
          </Text>
          {!isListPane && titleDetail !== undefined && (
            <Text
              variant="footnote"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {titleDetail}
            </Text>
          )}
        </Row>
        <Row>
          <Text variant="subheadline" color="textSecondary" numberOfLines={1} style={styles.fill}>
            <HighlightedText text={subtitle} />
          </Text>
          {subtitleBadge && <StatusBadge {...subtitleBadge} isPlain />}
        </Row>
        {badges && (
          <Row gap={6} isWrapping style={isListPane ? styles.plainBadges : styles.badges}>
            {badges.map((badge) => (
              <StatusBadge key={badge.label} {...badge} isPlain={isListPane} />
            ))}
            {!isListPane && (
              <Text variant="footnote" color="textSecondary" style={styles.detail}>
                {detail}
              </Text>
            )}
          </Row>
        )}
        {children}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  texts: { flex: 1, gap: SPACING.xxs },
  badges: { minHeight: 24, marginTop: SPACING.xs },
  plainBadges: { minHeight: 18 },
  detail: { marginLeft: 'auto' },
});
