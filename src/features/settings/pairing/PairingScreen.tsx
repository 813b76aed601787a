import { useEffect, useState } from 'react';
import { useLocalValue } from '../../../data/hooks';
import { useIsTablet } from '../../../ui/layout/pane';
import type { ScreenProps } from '../../common/routes';
import { useKeepScreenAwake } from '../../common/useKeepScreenAwake';
import { EnterCodeView } from './EnterCodeView';
import { ShowCodeView } from './ShowCodeView';

export function PairingScreen({ navigation }: ScreenProps<'Pairing'>) {
  const deviceName = useIsTablet() ? 'Tablet' : 'Phone';
  const pairedDevice = useLocalValue('pairedDevice');
  const [previousDevice] = useState(pairedDevice);
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  useKeepScreenAwake();

  useEffect(() => {
    if (pairedDevice && pairedDevice !== previousDevice) navigation.goBack();
  }, [pairedDevice, previousDevice, navigation]);

  return isEnteringCode ? (
    <EnterCodeView deviceName={deviceName} onShowCode={() => setIsEnteringCode(false)} />
  ) : (
    <ShowCodeView deviceName={deviceName} onEnterCode={() => setIsEnteringCode(true)} />
  );
}
