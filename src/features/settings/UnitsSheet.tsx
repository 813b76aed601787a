import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { updateUnits } from '../../data/commands/updateUnits';
import { useLocalValue, useRepository } from '../../data/hooks';
import type { StorageError } from '../../data/storage/storageError';
import type { Units } from '../../domain/units';
import { ListRow } from '../../ui/content/ListRow';
import { ListSection } from '../../ui/content/ListSection';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';
import { Banner } from '../../ui/feedback/Banner';
import { Sheet } from '../../ui/sheets/Sheet';
import { SPACING } from '../../ui/theme/tokens';
import { formatError } from '../common/formatError';

type UnitChoice = {
  [Key in keyof Units]: { key: Key; title: string; values: Units[Key][] };
}[keyof Units];

const UNIT_CHOICES: UnitChoice[] = [
  { key: 'massUnit', title: 'RNA mass', values: ['ng', 'µg'] },
  { key: 'concentrationUnit', title: 'Concentration', values: ['ng/µL', 'µg/µL'] },
  { key: 'cqTerm', title: 'Cycle value', values: ['Cq', 'Ct'] },
];

export function UnitsSheet({ onClose }: { onClose: () => void }) {
  const [saveError, setSaveError] = useState<StorageError | null>(null);
  const repository = useRepository();
  const units = useLocalValue('units');

  async function saveUnits(changes: Partial<Units>): Promise<void> {
    const result = await updateUnits(repository, changes);
    setSaveError(result.ok ? null : result.error);
  }

  return (
    <Sheet title="Units" subtitle="Saved values don’t change" onClose={onClose}>
      <ListSection>
        {UNIT_CHOICES.map(({ key, title, values }) => (
          <ListRow
            key={key}
            title={title}
            trailing={
              <SegmentedControl
                accessibilityLabel={title}
                options={values.map((value) => ({ value, label: value }))}
                value={units[key]}
                onChange={(value) => saveUnits({ [key]: value })}
                style={styles.control}
              />
            }
          />
        ))}
      </ListSection>
      {saveError && <Banner tone="error" title="Couldn’t save" message={formatError(saveError)} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ control: { width: '54%', marginVertical: SPACING.xs } });
