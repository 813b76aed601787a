import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useSyncController } from '../../../sync/hooks';
import { parsePeerAddress } from '../../../sync/network/peerAddress';
import { parsePairingCode } from '../../../sync/pairing/pairingCode';
import type { SyncErrorCode } from '../../../sync/syncError';
import { usePendingAction } from '../../../ui/controls/usePendingAction';
import { HOTSPOT_HINT } from '../sync/addressField';

const CODE_ERROR_MESSAGES: Partial<Record<SyncErrorCode, string>> = {
  wrongCode: 'That code doesn’t match. Check it on the other device.',
  expiredCode: 'That code has expired. Tap New code on the other device.',
  usedCode: 'That code has already been used. Show a new one on the other device.',
  tooManyAttempts: 'Too many wrong tries. Tap New code on the other device.',
  noCodeShown: 'That device isn’t showing a code. Open Pair a device on it.',
};

const STORAGE_FAILURE = {
  title: 'Couldn’t save the pairing',
  message: 'Free up space on this device, then try a new code.',
};

const NETWORK_FAILURE = {
  title: 'Couldn’t reach the other device',
  message: `Check that it still shows the code. Campus Wi-Fi often hides devices, so try the address under the code. ${HOTSPOT_HINT}`,
};

export function useCodeForm(deviceName: string) {
  const { enterCode } = useSyncController();
  const form = useForm({ defaultValues: { codeText: '', addressText: '' } });
  const [failure, setFailure] = useState<typeof NETWORK_FAILURE | null>(null);
  const [isAddressShown, setIsAddressShown] = useState(false);

  function showError(errorCode: SyncErrorCode): void {
    const message = CODE_ERROR_MESSAGES[errorCode];
    if (message) return form.setError('codeText', { message });
    if (errorCode === 'storageFailed') return setFailure(STORAGE_FAILURE);
    setFailure(NETWORK_FAILURE);
    setIsAddressShown(true);
  }

  const { runAction: submitForm, isPending } = usePendingAction(
    form.handleSubmit(async ({ codeText, addressText }) => {
      setFailure(null);
      const code = parsePairingCode(codeText);
      if (code === null)
        return form.setError('codeText', {
          message: 'Enter all 8 letters and digits of the code.',
        });
      const result = await enterCode({ code, deviceName, address: parsePeerAddress(addressText) });
      if (!result.ok) showError(result.error.code);
    }),
  );

  const showAddress = () => setIsAddressShown(true);
  return { control: form.control, submitForm, isPending, failure, isAddressShown, showAddress };
}
