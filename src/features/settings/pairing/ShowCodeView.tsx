import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { Fragment, useEffect } from 'react';
import { useSyncController, useSyncState } from '../../../sync/hooks';
import { Text } from '../../../ui/content/Text';
import { Button } from '../../../ui/controls/Button';
import { Banner } from '../../../ui/feedback/Banner';
import { usePane } from '../../../ui/layout/pane';
import { Row } from '../../../ui/layout/Row';
import { useLocalAddressText } from '../sync/useLocalAddressText';
import { PairingCodeDisplay } from './PairingCodeDisplay';
import { PairingLayout } from './PairingLayout';

type ShowCodeViewProps = { deviceName: string; onEnterCode: () => void };

export function ShowCodeView({ deviceName, onEnterCode }: ShowCodeViewProps) {
  const { showCode, withdrawCode } = useSyncController();
  const offer = useSyncState('offer');
  const addressText = useLocalAddressText();
  const hasNetworkFailed = useSyncState('hasNetworkFailed');
  const { isTablet, isWide } = usePane();
  const otherDevice = isTablet ? 'phone' : 'tablet';
  const ButtonGroup = isWide ? Row : Fragment;
  const flex = isWide ? 1 : undefined;

  useEffect(() => {
    void showCode(deviceName);
    return withdrawCode;
  }, [showCode, withdrawCode, deviceName]);

  return (
    <PairingLayout
      title={`Type this code on your ${otherDevice}`}
      message="Open Settings, then Pair a device. Keep both on the same Wi-Fi."
      actions={
        <ButtonGroup>
          <Button
            variant="secondary"
            flex={flex}
            icon={RefreshCw}
            label="New code"
            onPress={() => showCode(deviceName)}
          />
          <Button variant="tonal" flex={flex} label="Enter a code instead" onPress={onEnterCode} />
        </ButtonGroup>
      }
    >
      {hasNetworkFailed && (
        <Banner
          tone="error"
          title="Couldn’t use the network"
          message="Turn on Wi-Fi, then tap New code."
        />
      )}
      {offer && !hasNetworkFailed && <PairingCodeDisplay key={offer.code} offer={offer} />}
      <Text variant="footnote" color="textSecondary" align="center">
        {`This device’s address: ${addressText}`}
      </Text>
    </PairingLayout>
  );
}
