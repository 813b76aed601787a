import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalValue } from '../../../data/hooks';
import type { ImportDetails } from '../../../data/queries/importDetails';
import { groupBy } from '../../../domain/collections';
import {
  type ImportedValue,
  listImportedValues,
} from '../../../domain/dataChecks/listImportedValues';
import { formatWellStatus } from '../../../domain/dataChecks/wellStatusText';
import { CardListItem } from '../../../ui/content/CardListItem';
import { SectionHeader } from '../../../ui/content/SectionHeader';
import { VirtualList } from '../../../ui/content/VirtualList';
import { Chip } from '../../../ui/controls/Chip';
import { usePane } from '../../../ui/layout/pane';
import { SIZE, SPACING } from '../../../ui/theme/tokens';
import type { WellKey } from '../well/WellSheet';
import { POSITION_BADGE_WIDTH } from '../well/WellText';
import { RecordSummary } from './RecordSummary';
import { ValueRow } from './ValueRow';

type ValueListProps = { details: ImportDetails; onOpenWell: (well: WellKey) => void };

const FILTER_STATUSES = ['notDetected', 'absent', 'excluded', 'unused'] as const;
const SEPARATOR_INSET = SPACING.lg + POSITION_BADGE_WIDTH + SPACING.md;

/** Returns a filter for each status that occurs in `values`. */
function listStatusFilters(values: ImportedValue[]) {
  const valuesByStatus = groupBy(values, ({ status }) => status);
  return FILTER_STATUSES.map((status) => ({
    name: status === 'unused' ? 'Not used' : formatWellStatus(status),
    values: valuesByStatus.get(status) ?? [],
  })).filter((filter) => filter.values.length > 0);
}

/** Every value of an import, below its summary. */
export function ValueList({ details, onOpenWell }: ValueListProps) {
  const { rows, checks, samplesById } = details;
  const { margin } = usePane();
  const { cqTerm } = useLocalValue('units');
  const values = useMemo(() => listImportedValues(rows, checks.measurements), [rows, checks]);
  const [filterName, setFilterName] = useState<string | null>(null);
  const statusFilters = listStatusFilters(values);
  const allFilter = { name: 'All', values };
  const activeFilter = statusFilters.find(({ name }) => name === filterName) ?? allFilter;
  const header = (
    <View style={styles.header}>
      <RecordSummary details={details} />
      <SectionHeader title="Values" detail={`Raw ${cqTerm}`} />
      {statusFilters.length > 0 && (
        <View role="radiogroup" aria-label="Show values" style={styles.filters}>
          {[allFilter, ...statusFilters].map((filter) => (
            <Chip
              key={filter.name}
              isPill
              label={
                filter === allFilter ? filter.name : `${filter.name} · ${filter.values.length}`
              }
              isSelected={filter === activeFilter}
              onPress={() => setFilterName(filter.name)}
            />
          ))}
        </View>
      )}
    </View>
  );
  return (
    <VirtualList
      data={activeFilter.values}
      extraData={[samplesById, activeFilter.values.length]}
      keyExtractor={(value) => value.key}
      estimatedItemSize={SIZE.listRowMinHeight}
      ListHeaderComponent={header}
      contentContainerStyle={{
        paddingLeft: margin,
        paddingRight: margin,
        paddingBottom: SPACING.xxl,
      }}
      renderItem={({ item, index }) => (
        <CardListItem
          isFirst={index === 0}
          isLast={index === activeFilter.values.length - 1}
          separatorInset={SEPARATOR_INSET}
        >
          <ValueRow value={item} samplesById={samplesById} onOpenWell={onOpenWell} />
        </CardListItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  filters: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
