import Keyboard from 'lucide-react-native/icons/keyboard';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { BatchDetail } from '../../../data/queries/batches';
import { Button } from '../../../ui/controls/Button';
import { BottomActionBar } from '../../../ui/layout/BottomActionBar';
import { Row } from '../../../ui/layout/Row';
import { type MenuAction, MenuSheet } from '../../../ui/sheets/MenuSheet';
import { useStackNavigation } from '../../common/routes';
import { useAddActions } from './useAddActions';

type Menu = { title: string; actions: MenuAction[] };

export function BatchActionBar({
  detail: { batch, samples },
  canStartRun,
}: {
  detail: BatchDetail;
  canStartRun: boolean;
}) {
  const navigation = useStackNavigation();
  const { id: batchId, experimentId } = batch;
  const { importAction, addActions } = useAddActions(batchId);
  const [menu, setMenu] = useState<Menu | null>(null);
  const typeAction = {
    label: 'Type the values',
    description: 'One sample after the other',
    icon: Keyboard,
    onPress: () => navigation.navigate('SampleEntry', { batchId, sampleId: samples[0]?.id }),
  };
  const primaryAction = canStartRun
    ? {
        label: 'Start RT run',
        onPress: () => navigation.navigate('NewRtRun', { experimentId, batchId }),
      }
    : {
        label: 'Add measurements',
        onPress: () => setMenu({ title: 'Add measurements', actions: [importAction, typeAction] }),
      };
  return (
    <BottomActionBar>
      <Row align="stretch">
        <Button
          flex={2}
          variant="secondary"
          icon={Plus}
          label="Samples"
          accessibilityLabel="Add samples"
          onPress={() => setMenu({ title: 'Add samples', actions: addActions })}
        />
        <Button flex={3} {...primaryAction} />
      </Row>
      {menu && <MenuSheet {...menu} onClose={() => setMenu(null)} />}
    </BottomActionBar>
  );
}
