import Archive from 'lucide-react-native/icons/archive';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../../domain/formatNumber';
import { ListRow } from '../../../ui/content/ListRow';
import { ListSection } from '../../../ui/content/ListSection';
import { Text } from '../../../ui/content/Text';
import { FLOATING_ACTION_CLEARANCE } from '../../../ui/controls/FloatingActionButton';
import { TextButton } from '../../../ui/controls/TextButton';
import { PlateIllustration } from '../../../ui/feedback/PlateIllustration';
import { SPACING } from '../../../ui/theme/tokens';
import type { ManagedListState } from './useManagedList';

type ManagedListFooterProps = { list: ManagedListState; onClearFilter?: () => void };

/** Follows the rows: the match count or the empty search state, and the link to the archive. */
export function ManagedListFooter({ list, onClearFilter }: ManagedListFooterProps) {
  const isSearching = list.searchTerms.length > 0;
  const isFiltered = isSearching || onClearFilter !== undefined;
  const archiveText = list.isArchiveOpen ? 'Nothing is archived' : 'Everything is archived';
  return (
    <View style={styles.footer}>
      {list.entries.length === 0 && (
        <View style={styles.noRows}>
          <PlateIllustration width={160} isBlank />
          <Text variant="sectionTitle">{isFiltered ? 'No matches' : archiveText}</Text>
          {isSearching && (
            <TextButton label="Clear search" onPress={() => list.setSearchText('')} />
          )}
          {onClearFilter && <TextButton label="Clear filters" onPress={onClearFilter} />}
        </View>
      )}
      {list.entries.length > 0 && isFiltered && (
        <Text variant="subheadline" color="textSecondary" align="center" aria-live="polite">
          {formatCount(list.entries.length, 'match', 'matches')}
        </Text>
      )}
      {list.archivedCount > 0 && !list.isArchiveOpen && (
        <ListSection>
          <ListRow
            icon={Archive}
            title="Archived"
            value={list.archivedCount}
            onPress={() => {
              list.finishEditing();
              list.setIsArchiveOpen(true);
            }}
          />
        </ListSection>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: FLOATING_ACTION_CLEARANCE },
  noRows: { alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xxxl },
});
