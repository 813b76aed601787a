import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ImportDetails } from '../../../data/queries/importDetails';
import { formatCount } from '../../../domain/formatNumber';
import { SectionHeader } from '../../../ui/content/SectionHeader';
import { Separator } from '../../../ui/content/Separator';
import { Text } from '../../../ui/content/Text';
import { VirtualList } from '../../../ui/content/VirtualList';
import { TextButton } from '../../../ui/controls/TextButton';
import { SIZE, SPACING } from '../../../ui/theme/tokens';
import type { WellKey } from '../well/WellSheet';
import { POSITION_BADGE_WIDTH } from '../well/WellText';
import { getReviewItemKey, listReviewItems, ReviewRow } from './ReviewRow';
import { useReviewActions } from './useReviewActions';

type ReviewListProps = {
  details: ImportDetails;
  onOpenWell: (well: WellKey) => void;
  header?: ReactNode;
  /** With a footer, a long list starts collapsed, so that little scrolling is needed to see the footer. */
  footer?: ReactNode;
};

const COLLAPSED_ROW_COUNT = 8;
const ESTIMATED_ROW_HEIGHT = 79;
const SEPARATOR_INSET = SPACING.xs + POSITION_BADGE_WIDTH + SPACING.md;

function ReviewHeading({ details: { checks, replacement } }: Pick<ReviewListProps, 'details'>) {
  const openCount = checks.openFlags.length;
  const excludedCount = checks.measurements.filter(({ exclusionReason }) => exclusionReason).length;
  const counts = [
    excludedCount > 0 && `${excludedCount} excluded`,
    checks.keptFlags.length > 0 && `${checks.keptFlags.length} kept`,
  ];
  return (
    <View style={styles.heading}>
      <SectionHeader
        title={openCount === 0 ? 'No open flags' : formatCount(openCount, 'flag')}
        detail={counts.filter(Boolean).join(' · ')}
      />
      {openCount === 0 && !replacement && checks.measurements.length > 0 && (
        <Text variant="subheadline" color="textSecondary" style={styles.hint}>
          Tap any well to see its replicates or to exclude it.
        </Text>
      )}
    </View>
  );
}

/** The flags and excluded wells of one import. */
export function ReviewList({ details, onOpenWell, header, footer }: ReviewListProps) {
  const { restoreExcludedWell } = useReviewActions(details);
  const [isExpanded, setIsExpanded] = useState(false);
  const items = listReviewItems(details.checks);
  const isCollapsed = Boolean(footer) && !isExpanded && items.length > COLLAPSED_ROW_COUNT;
  return (
    <VirtualList
      data={isCollapsed ? items.slice(0, COLLAPSED_ROW_COUNT) : items}
      extraData={details}
      keyExtractor={getReviewItemKey}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      ListHeaderComponent={
        <>
          {header}
          <ReviewHeading details={details} />
        </>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {isCollapsed && (
            <TextButton
              label={`Show ${items.length - COLLAPSED_ROW_COUNT} more`}
              onPress={() => setIsExpanded(true)}
            />
          )}
          {footer}
        </View>
      }
      renderItem={({ item, index }) => (
        <View style={styles.row}>
          {index > 0 && <Separator leftInset={SEPARATOR_INSET} />}
          <ReviewRow
            item={item}
            samplesById={details.samplesById}
            onPress={() => onOpenWell(item.measurement.well)}
            onRestore={details.replacement ? null : restoreExcludedWell}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm, paddingHorizontal: SIZE.screenMargin, paddingBottom: SPACING.sm },
  hint: { paddingHorizontal: SPACING.xs },
  row: { paddingHorizontal: SIZE.screenMargin },
  footer: { paddingTop: SPACING.xs },
});
