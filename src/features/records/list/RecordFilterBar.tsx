import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { View } from 'react-native';
import type { ImportedPlate } from '../../../data/queries/importDetails';
import { Chip } from '../../../ui/controls/Chip';
import { OptionSheet } from '../../../ui/sheets/OptionSheet';
import { createStylesHook } from '../../../ui/theme/theme';
import { SPACING } from '../../../ui/theme/tokens';
import { ChipBar } from '../ChipBar';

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
  const styles = useStyles();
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
      <ChipBar>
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
        <View style={styles.divider} />
        {STATUS_OPTIONS.map(({ status, label }) => (
          <Chip
            key={status}
            isPill
            label={label}
            isSelected={status === filter.status}
            onPress={() => onChange({ ...filter, status })}
          />
        ))}
      </ChipBar>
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

const useStyles = createStylesHook((colors) => ({
  bar: { marginTop: -SPACING.xs, marginBottom: SPACING.sm },
  plateChip: { maxWidth: 180 },
  divider: { width: 1, height: 24, backgroundColor: colors.separator },
}));
