import Library from 'lucide-react-native/icons/library';
import Moon from 'lucide-react-native/icons/moon';
import Ruler from 'lucide-react-native/icons/ruler';
import { useState } from 'react';
import { saveLocalValue } from '../../data/commands/saveLocalValue';
import { useLocalValue, useRepository } from '../../data/hooks';
import type { LocalValues } from '../../data/storage/localValues';
import { ListRow } from '../../ui/content/ListRow';
import { ListSection } from '../../ui/content/ListSection';
import { OptionSheet } from '../../ui/sheets/OptionSheet';
import { SIZE } from '../../ui/theme/tokens';
import { useStackNavigation } from '../common/routes';
import { useSaveFailureSnackbar } from '../common/useSaveFailureSnackbar';
import { UnitsSheet } from './UnitsSheet';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function PreferenceSection() {
  const repository = useRepository();
  const navigation = useStackNavigation();
  const showSaveFailure = useSaveFailureSnackbar();
  const units = useLocalValue('units');
  const appearance = useLocalValue('appearance');
  const [openSheet, setOpenSheet] = useState<'units' | 'appearance' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  async function saveAppearance(value: LocalValues['appearance']): Promise<void> {
    const result = await saveLocalValue(repository, 'appearance', value);
    if (!result.ok) showSaveFailure(result.error);
  }

  return (
    <>
      <ListSection leadingWidth={SIZE.icon}>
        <ListRow
          icon={Ruler}
          title="Units"
          value={`${units.massUnit}, ${units.concentrationUnit}, ${units.cqTerm}`}
          onPress={() => setOpenSheet('units')}
        />
        <ListRow
          icon={Library}
          title="Templates"
          value="Primers, protocols"
          onPress={() => navigation.navigate('Templates')}
        />
        <ListRow
          icon={Moon}
          title="Appearance"
          value={APPEARANCE_OPTIONS.find(({ value }) => value === appearance)?.label}
          onPress={() => setOpenSheet('appearance')}
        />
      </ListSection>
      {openSheet === 'units' && <UnitsSheet onClose={closeSheet} />}
      {openSheet === 'appearance' && (
        <OptionSheet
          title="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={saveAppearance}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
