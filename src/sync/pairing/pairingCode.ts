import type { Random } from '../../services/Random';

/** Crockford's base 32, which has no I, L, O or U. 32 divides 256, so sampling is unbiased. */
const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_LENGTH = 8;
const CODE_LIFETIME_MS = 5 * 60_000;
const MAX_ATTEMPT_COUNT = 3;

/** A code that this device shows. */
export type PairingOffer = {
  code: string;
  /** Sent to the guest once it has proved that it knows the code. */
  deviceName: string;
  expiresAt: number;
  /** Attempts that have started. Each one lets the other end test one guess. */
  attemptCount: number;
  failedAttemptCount: number;
  isUsed: boolean;
};

export type OfferRefusal = 'usedCode' | 'expiredCode' | 'tooManyAttempts';

export function createPairingOffer(
  deviceName: string,
  random: Random,
  nowMs: number,
): PairingOffer {
  const characters = Array.from(random.getRandomBytes(CODE_LENGTH), (byte) =>
    CODE_ALPHABET.charAt(byte % CODE_ALPHABET.length),
  );
  return {
    code: characters.join(''),
    deviceName,
    expiresAt: nowMs + CODE_LIFETIME_MS,
    attemptCount: 0,
    failedAttemptCount: 0,
    isUsed: false,
  };
}

/** Returns why `offer` accepts no further attempt, or `null` if it does. */
export function getOfferRefusal(offer: PairingOffer, nowMs: number): OfferRefusal | null {
  if (offer.isUsed) return 'usedCode';
  if (nowMs >= offer.expiresAt) return 'expiredCode';
  return offer.attemptCount >= MAX_ATTEMPT_COUNT ? 'tooManyAttempts' : null;
}

/** Ignores case, spaces and hyphens, and reads O as 0, and I and L as 1. `null` if malformed. */
export function parsePairingCode(text: string): string | null {
  const code = text.toUpperCase().replace(/[\s-]/g, '').replace(/O/g, '0').replace(/[IL]/g, '1');
  const hasValidCharacters = [...code].every((character) => CODE_ALPHABET.includes(character));
  return code.length === CODE_LENGTH && hasValidCharacters ? code : null;
}

export function formatPairingCode(code: string): string {
  return `${code.slice(0, CODE_LENGTH / 2)} ${code.slice(CODE_LENGTH / 2)}`;
}
