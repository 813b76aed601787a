import Network from 'lucide-react-native/icons/network';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings from 'lucide-react-native/icons/settings';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import { useState } from 'react';
import { useLocalValue } from '../../../data/hooks';
import { useServices } from '../../../services/Services';
import { useSyncController, useSyncState } from '../../../sync/hooks';
import { Card } from '../../../ui/content/Card';
import { ListRow } from '../../../ui/content/ListRow';
import { ListSection } from '../../../ui/content/ListSection';
import { Separator } from '../../../ui/content/Separator';
import { SIZE } from '../../../ui/theme/tokens';
import { useStackNavigation } from '../../common/routes';
import { AddressSheet } from './AddressSheet';
import { PairedDeviceSheet } from './PairedDeviceSheet';
import { SyncStatusRow } from './SyncStatusRow';

function PairedDeviceRows({ peerName, onPair }: { peerName: string; onPair: () => void }) {
  const { device } = useServices();
  const { syncNow } = useSyncController();
  const activity = useSyncState('activity');
  const isPermissionDenied = useSyncState('isPermissionDenied');
  const [openSheet, setOpenSheet] = useState<'address' | 'device' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const errorCode = activity.type === 'paused' ? activity.errorCode : null;

  function getMainAction() {
    if (isPermissionDenied) {
      return {
        icon: Settings,
        title: 'Open system settings',
        onPress: () => device.openAppSettings(),
      };
    }
    if (errorCode === 'pairingKeyMissing') {
      return { icon: TabletSmartphone, title: 'Pair again', onPress: onPair };
    }
    return { icon: RefreshCw, title: errorCode ? 'Try again' : 'Sync now', onPress: syncNow };
  }

  return (
    <>
      <ListSection leadingWidth={SIZE.icon}>
        <ListRow {...getMainAction()} titleColor="accent" hasChevron={false} />
        {errorCode === 'unreachable' && !isPermissionDenied && (
          <ListRow
            icon={Network}
            title="Connect by address"
            onPress={() => setOpenSheet('address')}
          />
        )}
        <ListRow
          icon={TabletSmartphone}
          title="Paired device"
          value={peerName}
          onPress={() => setOpenSheet('device')}
        />
      </ListSection>
      {openSheet === 'address' && <AddressSheet peerName={peerName} onClose={closeSheet} />}
      {openSheet === 'device' && <PairedDeviceSheet onPair={onPair} onClose={closeSheet} />}
    </>
  );
}

export function SyncCard() {
  const navigation = useStackNavigation();
  const pairedDevice = useLocalValue('pairedDevice');
  const openPairing = () => navigation.navigate('Pairing');
  return (
    <Card>
      <SyncStatusRow />
      <Separator />
      {pairedDevice ? (
        <PairedDeviceRows peerName={pairedDevice.name} onPair={openPairing} />
      ) : (
        <ListRow
          icon={TabletSmartphone}
          title="Pair a device"
          titleColor="accent"
          onPress={openPairing}
        />
      )}
    </Card>
  );
}
