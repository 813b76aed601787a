import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Table2 from 'lucide-react-native/icons/table-2';
import { useState } from 'react';
import type { RnaBatch } from '../../../data/records/rnaRecords';
import { formatDate } from '../../../domain/dates';
import { useServices } from '../../../services/Services';
import { IconButton } from '../../../ui/controls/IconButton';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { MenuButton } from '../../../ui/sheets/MenuSheet';
import { useStackNavigation } from '../../common/routes';
import { useItemActions } from '../../common/useItemActions';
import { BatchSettingsSheet } from './BatchSettingsSheet';

export function BatchHeader({ batch }: { batch: RnaBatch }) {
  const navigation = useStackNavigation();
  const { clock } = useServices();
  const [isEditingSettings, setIsEditingSettings] = useState(false);
  const { itemActions, itemSheets } = useItemActions('rnaBatch', [batch], {
    onDeleted: () => navigation.goBack(),
  });
  const dateText = formatDate(batch.extractionDate, clock.getTimeMs());
  const settingsAction = {
    label: 'Date and portions',
    description: `${dateText} · ${batch.allowsFractionalPortions ? 'fractional' : 'whole'} portions`,
    icon: CalendarDays,
    onPress: () => setIsEditingSettings(true),
  };
  const actions = (
    <>
      <IconButton
        icon={Table2}
        accessibilityLabel="Design table"
        onPress={() => navigation.navigate('DesignTable', { experimentId: batch.experimentId })}
      />
      <MenuButton title={batch.name} actions={[settingsAction, ...itemActions]} />
    </>
  );
  return (
    <>
      <ScreenHeader title={batch.name} subtitle={`Extracted ${dateText}`} actions={actions} />
      {isEditingSettings && (
        <BatchSettingsSheet batch={batch} onClose={() => setIsEditingSettings(false)} />
      )}
      {itemSheets}
    </>
  );
}
