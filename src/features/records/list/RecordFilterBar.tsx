import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ImportedPlate } from '../../../data/queries/importDetails';
import { Chip } from '../../../ui/controls/Chip';
import { OptionSheet } from '../../../ui/sheets/OptionSheet';
import { SIZE, SPACING } from '../../../ui/theme/tokens';

const STATUS_OPTIONS = [
  { status: 'all', label: 'All' },
  { status: 'imported', label: 'Imported' },
  { status: 'replaced', label: 'Replaced' },
] as const;
const ALL_PLATES_LABEL = 'All plates';

export type RecordFilter = {
  plateId: string | null;
  status: (typeof STATUS_OPTIONS)[number]['status'];
};

type RecordFilterBarProps = {
  plates: readonly ImportedPlate[];
  filter: RecordFilter;
  onChange: (filter: RecordFilter) => void;
};

export function RecordFilterBar({ plates, filter, onChange }: RecordFilterBarProps) {
  const [isChoosingPlate, setIsChoosingPlate] = useState(false);
  const selectedPlate = plates.find(({ plateId }) => plateId === filter.plateId);
  const plateLabel = selectedPlate?.plateName ?? ALL_PLATES_LABEL;
  const plateOptions = plates.map((plate) => ({
    value: plate.plateId,
    label: plate.plateName,
    description: plate.experimentName,
  }));
  return (
    <View style={styles.bar}>
      <Chip
        isPill
        role="button"
        label={plateLabel}
        accessibilityLabel={`Filter by plate: ${plateLabel}`}
        trailingIcon={ChevronDown}
        isSelected={selectedPlate !== undefined}
        onPress={() => setIsChoosingPlate(true)}
        style={styles.plateChip}
      />
      <View role="radiogroup" aria-label="Status" style={styles.statuses}>
        {STATUS_OPTIONS.map(({ status, label }) => (
          <Chip
            key={status}
            isPill
            label={label}
            isSelected={status === filter.status}
            onPress={() => onChange({ ...filter, status })}
          />
        ))}
      </View>
      {isChoosingPlate && (
        <OptionSheet
          title="Filter by plate"
          options={[{ value: null, label: ALL_PLATES_LABEL }, ...plateOptions]}
          value={selectedPlate?.plateId ?? null}
          onChange={(plateId) => onChange({ ...filter, plateId })}
          onClose={() => setIsChoosingPlate(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingLeft: SIZE.screenMargin,
    paddingBottom: SPACING.md,
  },
  plateChip: { maxWidth: 240 },
  statuses: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    columnGap: SPACING.xs,
    rowGap: SPACING.sm,
  },
});
