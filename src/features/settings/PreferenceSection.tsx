import Library from 'lucide-react-native/icons/library';
import Moon from 'lucide-react-native/icons/moon';
import Ruler from 'lucide-react-native/icons/ruler';
import { useState } from 'react';
import { useLocalValue } from '../../data/hooks';
import { ListRow } from '../../ui/content/ListRow';
import { ListSection } from '../../ui/content/ListSection';
import { OptionSheet } from '../../ui/sheets/OptionSheet';
import { SIZE } from '../../ui/theme/tokens';
import { useStackNavigation } from '../common/routes';
import { useSaveFailureSnackbar } from '../common/useSaveFailureSnackbar';
import { UnitsSheet } from './UnitsSheet';
import { usePreference } from './usePreference';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function PreferenceSection() {
  const navigation = useStackNavigation();
  const showSaveFailure = useSaveFailureSnackbar();
  const units = useLocalValue('units');
  const [appearance, saveAppearance] = usePreference('appearance', (error) => {
    if (error) showSaveFailure(error);
  });
  const [openSheet, setOpenSheet] = useState<'units' | 'appearance' | null>(null);
  const closeSheet = () => setOpenSheet(null);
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
