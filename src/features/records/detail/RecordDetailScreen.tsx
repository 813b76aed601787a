import FileInput from 'lucide-react-native/icons/file-input';
import { useState } from 'react';
import { useQuery } from '../../../data/hooks';
import { getImportDetails, type ImportDetails } from '../../../data/queries/importDetails';
import { Button } from '../../../ui/controls/Button';
import { BottomActionBar } from '../../../ui/layout/BottomActionBar';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { type MenuAction, MenuButton } from '../../../ui/sheets/MenuSheet';
import { formatPlateQcLabel } from '../../common/plateQcLinks';
import { QueryScreen } from '../../common/QueryScreen';
import { type ScreenProps, useStackNavigation } from '../../common/routes';
import { useItemActions } from '../../common/useItemActions';
import { useWorkflowNavigation } from '../../common/useWorkflowNavigation';
import { type WellKey, WellSheet } from '../well/WellSheet';
import { ValueList } from './ValueList';

function RecordDetail({ details }: { details: ImportDetails }) {
  const { resultImport, checks, replacement } = details;
  const { id: importId, name, experimentId, plateId } = resultImport;
  const navigation = useStackNavigation();
  const { openScreen } = useWorkflowNavigation();
  const [openWell, setOpenWell] = useState<WellKey | null>(null);
  const { itemActions, itemSheets } = useItemActions('resultImport', [resultImport], {
    onDeleted: () => navigation.goBack(),
  });
  const replaceAction: MenuAction = {
    label: 'Import another file',
    description: 'Replaces this plate’s results. This record stays.',
    icon: FileInput,
    onPress: () => navigation.navigate('ResultImport', { experimentId, plateId }),
  };
  const openFlagCount = replacement ? 0 : checks.openFlags.length;
  return (
    <Screen
      header={
        <ScreenHeader
          title={name}
          subtitle={details.experimentName}
          actions={<MenuButton title={name} actions={[replaceAction, ...itemActions]} />}
        />
      }
      footer={
        <BottomActionBar>
          <Button
            label={formatPlateQcLabel(openFlagCount)}
            onPress={() => openScreen({ name: 'PlateQc', params: { importId } })}
          />
        </BottomActionBar>
      }
    >
      <ValueList details={details} onOpenWell={setOpenWell} />
      {openWell && (
        <WellSheet details={details} well={openWell} onClose={() => setOpenWell(null)} />
      )}
      {itemSheets}
    </Screen>
  );
}

export function RecordDetailScreen({ route }: ScreenProps<'RecordDetail'>) {
  return (
    <QueryScreen query={useQuery(getImportDetails, route.params.importId)} title="Record">
      {(details) => <RecordDetail details={details} />}
    </QueryScreen>
  );
}
