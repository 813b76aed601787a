import Link from 'lucide-react-native/icons/link';
import Network from 'lucide-react-native/icons/network';
import Pencil from 'lucide-react-native/icons/pencil';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { useLocalValue, useRepository } from '../../../data/hooks';
import { renamePairedDevice } from '../../../data/sync/pairedDevice';
import { formatDateTime } from '../../../domain/dates';
import { useServices } from '../../../services/Services';
import { useSyncController } from '../../../sync/hooks';
import { ListRow } from '../../../ui/content/ListRow';
import { ListSection } from '../../../ui/content/ListSection';
import { Banner } from '../../../ui/feedback/Banner';
import { ConfirmSheet } from '../../../ui/sheets/ConfirmSheet';
import { Sheet } from '../../../ui/sheets/Sheet';
import { SIZE } from '../../../ui/theme/tokens';
import { NameSheet } from '../../common/NameSheet';
import { useLocalAddressText } from './useLocalAddressText';

type PairedDeviceSheetProps = { onPair: () => void; onClose: () => void };

function UnpairSheet({ onClose }: { onClose: () => void }) {
  const { unpair } = useSyncController();
  const [hasFailed, setHasFailed] = useState(false);

  async function confirmUnpairing(): Promise<void> {
    const result = await unpair();
    if (result.ok) onClose();
    else setHasFailed(true);
  }

  return (
    <ConfirmSheet
      title="Unpair this device?"
      message="Syncing stops, and both devices keep all their data. You can pair again at any time."
      confirmLabel="Unpair"
      isDestructive
      onConfirm={confirmUnpairing}
      onClose={onClose}
    >
      {hasFailed && (
        <Banner tone="error" title="Couldn’t unpair" message="Free up space, then try again." />
      )}
    </ConfirmSheet>
  );
}

export function PairedDeviceSheet({ onPair, onClose }: PairedDeviceSheetProps) {
  const repository = useRepository();
  const { clock } = useServices();
  const pairedDevice = useLocalValue('pairedDevice');
  const addressText = useLocalAddressText();
  const [action, setAction] = useState<'rename' | 'unpair' | null>(null);

  function restartPairing(): void {
    onClose();
    onPair();
  }

  if (!pairedDevice) return null;
  if (action === 'unpair') return <UnpairSheet onClose={onClose} />;
  if (action === 'rename') {
    return (
      <NameSheet
        title="Rename device"
        submitLabel="Rename"
        initialName={pairedDevice.name}
        saveName={(name) => renamePairedDevice(repository, name)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={pairedDevice.name}
      subtitle={`Paired · ${formatDateTime(pairedDevice.pairedAt, clock.getTimeMs())}`}
      onClose={onClose}
    >
      <ListSection leadingWidth={SIZE.icon}>
        <ListRow icon={Network} title="This device’s address" subtitle={addressText} />
        <ListRow icon={Pencil} title="Rename" onPress={() => setAction('rename')} />
        <ListRow icon={Link} title="Pair again" onPress={restartPairing} />
        <ListRow
          icon={Unlink}
          title="Unpair"
          titleColor="error"
          onPress={() => setAction('unpair')}
        />
      </ListSection>
    </Sheet>
  );
}
