import { useSyncState } from '../../../sync/hooks';
import { formatPeerAddress } from '../../../sync/network/peerAddress';

export function useLocalAddressText(): string {
  const localAddress = useSyncState('localAddress');
  return localAddress ? formatPeerAddress(localAddress) : 'Not on Wi-Fi';
}
