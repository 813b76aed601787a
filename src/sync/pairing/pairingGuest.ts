import type { PeerAddress, PeerEndpoint } from '../../services/PeerLink';
import { isPairingServiceName } from '../network/serviceNames';
import type { SyncContext } from '../syncContext';
import { catchSyncError, SyncError, type SyncErrorCode } from '../syncError';
import { type Pairing, requestPairing } from './pairingHandshake';

const DISCOVERY_TIMEOUT_MS = 8000;
/** Each host that the guest tries can test one guess of the code. */
const MAX_HOST_COUNT = 4;

/** The answers of a host that has a code, most specific first. */
const CODE_ERROR_CODES = ['wrongCode', 'tooManyAttempts', 'expiredCode', 'usedCode'] as const;

/** Without `address`, the host is found by discovery. */
export type CodeEntry = { code: string; deviceName: string; address: PeerAddress | null };

/** Resolves with a pairing service that is not in `triedNames`, or `null` after `timeoutMs`. */
function waitForHost({ state }: SyncContext, triedNames: string[], timeoutMs: number) {
  return new Promise<string | null>((resolve) => {
    const timer = setTimeout(() => finishWaiting(null), timeoutMs);
    const unsubscribe = state.subscribe(checkServices);

    function finishWaiting(serviceName: string | null): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(serviceName);
    }

    function checkServices(): void {
      const serviceName = state
        .getState()
        .serviceNames.find((name) => isPairingServiceName(name) && !triedNames.includes(name));
      if (serviceName) finishWaiting(serviceName);
    }

    checkServices();
  });
}

async function pairWithEndpoint(context: SyncContext, entry: CodeEntry, endpoint: PeerEndpoint) {
  const { network, random, state } = context;
  const identity = { name: entry.deviceName, address: state.getState().localAddress };
  const result = await catchSyncError(() =>
    network.runConnection(endpoint, (stream) =>
      requestPairing(stream, { code: entry.code, identity, random }),
    ),
  );
  if (result.ok) return result.value;
  const { code } = result.error;
  throw new SyncError(code === 'authenticationFailed' ? 'wrongCode' : code);
}

/** Other people on the network may be pairing too, so one refusal does not end the search. */
async function pairWithDiscoveredHost(context: SyncContext, entry: CodeEntry): Promise<Pairing> {
  const triedNames: string[] = [];
  const errorCodes = new Set<SyncErrorCode>();
  const findCodeError = () => CODE_ERROR_CODES.find((code) => errorCodes.has(code));
  while (triedNames.length < MAX_HOST_COUNT) {
    const timeoutMs = findCodeError() ? 0 : DISCOVERY_TIMEOUT_MS;
    const serviceName = await waitForHost(context, triedNames, timeoutMs);
    if (serviceName === null) break;
    triedNames.push(serviceName);
    const result = await catchSyncError(() => pairWithEndpoint(context, entry, { serviceName }));
    if (result.ok) return result.value;
    errorCodes.add(result.error.code);
  }
  throw new SyncError(findCodeError() ?? 'unreachable');
}

/** Pairs with the device that shows `entry.code`. The network must be started. */
export function pairWithHost(context: SyncContext, entry: CodeEntry): Promise<Pairing> {
  if (entry.address) return pairWithEndpoint(context, entry, entry.address);
  return pairWithDiscoveredHost(context, entry);
}
