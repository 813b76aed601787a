import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../controls/Touchable';
import { SurfaceContext } from '../theme/surface';
import { type ColorName, SIZE, SPACING } from '../theme/tokens';
import { Icon } from './Icon';
import { Text, useIsLargeText } from './Text';

export type ListRowProps = {
  /** `title`, `subtitle` and `value` take a string or `Span`s. */
  title: ReactNode;
  subtitle?: ReactNode;
  maxSubtitleLineCount?: number;
  value?: ReactNode;
  /** Also colors `icon`. */
  titleColor?: ColorName;
  valueColor?: ColorName;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Must not hold a control if the row has `onPress`; screen readers cannot reach it there. */
  trailing?: ReactNode;
  onPress?: () => void;
  role?: 'button' | 'checkbox' | 'radio' | 'switch';
  isChecked?: boolean;
  isDisabled?: boolean;
  /** Defaults to true for a row with `onPress` and the role `button`. */
  hasChevron?: boolean;
  accessibilityLabel?: string;
};

function RowContent({
  title,
  subtitle,
  maxSubtitleLineCount,
  value,
  titleColor,
  valueColor,
  icon,
  leading,
  trailing,
  isDisabled,
  hasChevron,
}: ListRowProps) {
  const color = isDisabled ? 'textDisabled' : titleColor;
  const isLargeText = useIsLargeText();
  const titlesStyle = value === undefined ? styles.titles : styles.titlesBesideValue;
  const body = (
    <>
      {' '}
      <View style={isLargeText ? styles.wrappingTitles : titlesStyle}>
        <Text color={color} weight={subtitle || titleColor ? '500' : '400'} numberOfLines={3}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="subheadline" color="textSecondary" numberOfLines={maxSubtitleLineCount}>
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text
          color={valueColor ?? 'textSecondary'}
          weight={valueColor ? '600' : '400'}
          align={isLargeText ? 'left' : 'right'}
          numberOfLines={isLargeText ? 2 : 1}
          style={!isLargeText && styles.value}
        >
          {value}
        </Text>
      )}
      {trailing}
    </>
  );
  return (
    <>
      {icon && <Icon icon={icon} color={color ?? 'textSecondary'} />}
      {leading}
      {isLargeText ? <View style={styles.wrappingBody}>{body}</View> : body}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon icon={ChevronRight} color="controlBorder" size={18} />
        </View>
      )}
    </>
  );
}

export function ListRow(props: ListRowProps) {
  const { onPress, role = 'button', hasChevron = role === 'button' } = props;
  const isOnCard = useContext(SurfaceContext) === 'card';
  const style = [styles.row, isOnCard && styles.cardRow];
  if (!onPress) {
    return (
      <View style={style}>
        <RowContent {...props} />
      </View>
    );
  }
  return (
    <Touchable
      role={role}
      aria-label={props.accessibilityLabel}
      aria-checked={props.isChecked}
      disabled={props.isDisabled}
      onPress={onPress}
      style={style}
    >
      <RowContent {...props} hasChevron={hasChevron} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZE.listRowMinHeight,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  cardRow: { paddingHorizontal: SPACING.lg },
  titles: { flex: 1, paddingVertical: 5 },
  titlesBesideValue: { maxWidth: '62%', paddingVertical: 5 },
  value: { flex: 1 },
  // With large text, a value or a wide control moves below the title.
  wrappingBody: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  wrappingTitles: { flexGrow: 1, flexBasis: '60%', paddingVertical: 5 },
  chevron: { marginLeft: -SPACING.xs, marginRight: -SPACING.xxs },
});
