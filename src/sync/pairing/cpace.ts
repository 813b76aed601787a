// CPace with ristretto255 and SHA-512 in the initiator-responder setting: draft-irtf-cfrg-cpace-21.
import { utf8fromString } from '@exodus/bytes/utf8.js';
import { ristretto255, ristretto255_hasher } from '@noble/curves/ed25519.js';
import { bytesToNumberLE, concatBytes } from '@noble/curves/utils.js';
import { sha512 } from '@noble/hashes/sha2.js';
import { SyncError } from '../syncError';

const DOMAIN_SEPARATOR = 'CPaceRistretto255';
const HASH_BLOCK_SIZE_BYTES = 128;
const SCALAR_BIT_COUNT = 252;
/** The largest length whose LEB128 encoding is one byte. */
const MAX_FIELD_SIZE_BYTES = 127;

type CpaceInput = {
  isInitiator: boolean;
  password: Uint8Array;
  channelId: Uint8Array;
  sessionId: Uint8Array;
  associatedData: Uint8Array;
  peerAssociatedData: Uint8Array;
  /** 32 bytes from a cryptographically secure source, used once. */
  randomBytes: Uint8Array;
};

/** The draft's `lv_cat`. */
function concatWithLengths(...fields: Uint8Array[]): Uint8Array {
  if (fields.some((field) => field.length > MAX_FIELD_SIZE_BYTES)) {
    throw new RangeError(`A CPace field exceeds ${MAX_FIELD_SIZE_BYTES} bytes`);
  }
  return concatBytes(...fields.flatMap((field) => [Uint8Array.of(field.length), field]));
}

function calculateGenerator({ password, channelId, sessionId }: CpaceInput) {
  const separator = utf8fromString(DOMAIN_SEPARATOR);
  const prefixSizeBytes = concatWithLengths(separator, password).length;
  const padding = new Uint8Array(Math.max(0, HASH_BLOCK_SIZE_BYTES - prefixSizeBytes - 1));
  const hash = sha512(concatWithLengths(separator, password, padding, channelId, sessionId));
  // The hasher's type is shared with curves that have no element derivation.
  return (ristretto255_hasher as Required<typeof ristretto255_hasher>).deriveToCurve(hash);
}

/** The draft requires an abort for an invalid encoding and for the identity element. */
function decodeShare(share: Uint8Array) {
  try {
    const point = ristretto255.Point.fromBytes(share);
    if (point.is0()) throw new RangeError('share is the identity element');
    return point;
  } catch (error) {
    throw new SyncError('invalidMessage', error);
  }
}

/** Starts one side of the exchange. The two session keys are equal only if the passwords are. */
export function startCpace(input: CpaceInput) {
  const scalar = BigInt.asUintN(SCALAR_BIT_COUNT, bytesToNumberLE(input.randomBytes));
  const share = calculateGenerator(input).multiply(scalar).toBytes();

  function deriveSessionKey(peerShare: Uint8Array): Uint8Array {
    const secret = decodeShare(peerShare).multiply(scalar).toBytes();
    const message = concatWithLengths(share, input.associatedData);
    const peerMessage = concatWithLengths(peerShare, input.peerAssociatedData);
    const transcript = input.isInitiator ? [message, peerMessage] : [peerMessage, message];
    const separator = utf8fromString(`${DOMAIN_SEPARATOR}_ISK`);
    return sha512(
      concatBytes(concatWithLengths(separator, input.sessionId, secret), ...transcript),
    );
  }

  return { share, deriveSessionKey };
}
