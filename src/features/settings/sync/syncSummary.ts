import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import Pause from 'lucide-react-native/icons/pause';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unlink from 'lucide-react-native/icons/unlink';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { formatCount, formatTrimmed } from '../../../domain/formatNumber';
import type { SyncErrorCode } from '../../../sync/syncError';
import type { SyncProgress, SyncState } from '../../../sync/syncState';
import type { Tone } from '../../../ui/theme/tones';

type SyncSummary = { title: string; detail: string; tone: Tone; icon: LucideIcon };
type SummaryInput = Pick<SyncState, 'activity' | 'pendingChangeCount' | 'isPermissionDenied'>;

export const PERMISSION_DENIED_SUMMARY: SyncSummary = {
  title: 'Local network access is off',
  detail: 'Allow Local Network for this app in the system settings.',
  tone: 'error',
  icon: WifiOff,
};

const NOT_PAIRED_SUMMARY: SyncSummary = {
  title: 'Not paired',
  detail: 'Sync with your own phone or tablet over Wi-Fi, without a server',
  tone: 'neutral',
  icon: Unlink,
};

const PAUSED = { title: 'Sync paused', tone: 'warning', icon: Pause } as const;
const SYNCING = { title: 'Syncing', tone: 'accent', icon: RefreshCw } as const;
const UPDATE_NEEDED = { title: 'Update needed', tone: 'warning', icon: CircleArrowUp } as const;
const STORAGE_ERROR = { title: 'Storage error', tone: 'error', icon: TriangleAlert } as const;

function getErrorSummary(errorCode: SyncErrorCode, peerName: string): SyncSummary {
  switch (errorCode) {
    case 'unreachable':
      return {
        ...PAUSED,
        detail: `Open the app on ${peerName}, on the same Wi-Fi. If it says “Not paired”, pair the two devices again.`,
      };
    case 'peerNeedsUpdate':
      return { ...UPDATE_NEEDED, detail: `Update the app on ${peerName} to keep syncing` };
    case 'deviceNeedsUpdate':
      return { ...UPDATE_NEEDED, detail: 'Update the app on this device to keep syncing' };
    case 'storageFailed':
      return { ...STORAGE_ERROR, detail: 'Your data is kept. Free up space on this device.' };
    case 'peerStorageFailed':
      return { ...STORAGE_ERROR, detail: `Your data is kept. Free up space on ${peerName}.` };
    case 'pairingKeyMissing':
      return { ...PAUSED, detail: 'A pairing doesn’t move to a new device. Pair again.' };
    default:
      return { ...PAUSED, detail: 'The last transfer couldn’t be read. Your data is kept.' };
  }
}

function formatProgress({ direction, transferredCount, totalCount }: SyncProgress): string {
  const verb = direction === 'sending' ? 'Sending' : 'Receiving';
  return `${verb} ${formatTrimmed(transferredCount)} of ${formatCount(totalCount, 'change')}`;
}

/** `peerName` is `undefined` while the device is not paired. */
export function getSyncSummary(input: SummaryInput, peerName: string | undefined): SyncSummary {
  const { activity } = input;
  if (peerName === undefined) return NOT_PAIRED_SUMMARY;
  if (activity.type === 'syncing') return { ...SYNCING, detail: formatProgress(activity.progress) };
  if (input.isPermissionDenied) return PERMISSION_DENIED_SUMMARY;
  if (activity.type === 'paused') return getErrorSummary(activity.errorCode, peerName);
  if (activity.type === 'connecting' || input.pendingChangeCount > 0) {
    return { ...SYNCING, detail: `Looking for ${peerName}` };
  }
  return { title: 'Up to date', detail: `Synced with ${peerName}`, tone: 'accent', icon: Check };
}
