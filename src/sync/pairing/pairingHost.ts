import type { FrameStream } from '../channel/frameStream';
import type { SyncContext } from '../syncContext';
import { SyncError } from '../syncError';
import { getOfferRefusal, type PairingOffer } from './pairingCode';
import {
  acceptPairing,
  type Pairing,
  type PairingRequest,
  refusePairing,
} from './pairingHandshake';

/** Answers a pairing request against the code that this device shows. */
export async function servePairingRequest(
  { state, clock, random }: SyncContext,
  stream: FrameStream,
  request: PairingRequest,
  savePairing: (pairing: Pairing) => Promise<void>,
): Promise<void> {
  const { offer, localAddress } = state.getState();
  if (!offer) return refusePairing(stream, 'noCodeShown');
  const refusal = getOfferRefusal(offer, clock.getTimeMs());
  if (refusal) return refusePairing(stream, refusal);
  const { code, deviceName } = offer;

  /** Throws if the code was withdrawn, replaced or used during this attempt. */
  function updateOffer(getChanges: (currentOffer: PairingOffer) => Partial<PairingOffer>): void {
    const currentOffer = state.getState().offer;
    if (currentOffer?.code !== code || currentOffer.isUsed) throw new SyncError('usedCode');
    state.updateState({ offer: { ...currentOffer, ...getChanges(currentOffer) } });
  }

  // Counting before the first reply also limits attempts that run in parallel or are abandoned.
  updateOffer(({ attemptCount }) => ({ attemptCount: attemptCount + 1 }));
  try {
    const identity = { name: deviceName, address: localAddress };
    await acceptPairing(stream, request, { code, identity, random }, async (pairing) => {
      updateOffer(() => ({ isUsed: true }));
      await savePairing(pairing);
    });
  } catch (error) {
    updateOffer(({ failedAttemptCount }) => ({ failedAttemptCount: failedAttemptCount + 1 }));
    throw error;
  }
}
