import { fromHex, toHex } from '@exodus/bytes/hex.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';
import { startCpace } from './cpace';

// Test vectors of draft-irtf-cfrg-cpace-21, appendix B.3.
const INITIATOR_SHARE = 'd6bac480f2c386c394efc7c47adb9925dcd2630b64f240c50f8d0eec482b9157';
const RESPONDER_SHARE = '3ea7e0b19560d7c0b0f5734f63b955286dfa8232b5ebe63324e2d9e7433f7258';
const SESSION_KEY =
  'b69effbf61b51d56401c0f65601abe428de8206feaaf0e32198896dcae7b35cd' +
  '2b38950a39dfd5d4a79164614c2984f7daa460b588c1e80c3fa2068af7900447';

const INITIATOR_INPUT = {
  isInitiator: true,
  password: utf8fromString('Password'),
  channelId: fromHex('0b415f696e69746961746f720b425f726573706f6e646572'),
  sessionId: fromHex('7e4b4791d6a8ef019b936c79fb7f2c57'),
  associatedData: utf8fromString('ADa'),
  peerAssociatedData: utf8fromString('ADb'),
  randomBytes: fromHex('da3d23700a9e5699258aef94dc060dfda5ebb61f02a5ea77fad53f4ff0976d08'),
};

const RESPONDER_INPUT = {
  ...INITIATOR_INPUT,
  isInitiator: false,
  associatedData: utf8fromString('ADb'),
  peerAssociatedData: utf8fromString('ADa'),
  randomBytes: fromHex('d2316b454718c35362d83d69df6320f38578ed5984651435e2949762d900b80d'),
};

test.each([
  ['initiator', INITIATOR_INPUT, INITIATOR_SHARE, RESPONDER_SHARE],
  ['responder', RESPONDER_INPUT, RESPONDER_SHARE, INITIATOR_SHARE],
])("the %s's share and session key match the draft", (_, input, expectedShare, peerShare) => {
  const { share, deriveSessionKey } = startCpace(input);

  expect(toHex(share)).toBe(expectedShare);
  expect(toHex(deriveSessionKey(fromHex(peerShare)))).toBe(SESSION_KEY);
});

test('different passwords give different session keys', () => {
  const initiator = startCpace({ ...INITIATOR_INPUT, password: utf8fromString('Passwore') });
  const responder = startCpace(RESPONDER_INPUT);

  expect(initiator.deriveSessionKey(responder.share)).not.toEqual(
    responder.deriveSessionKey(initiator.share),
  );
});

test.each([
  ['an invalid encoding', '2b3c6b8c4f3800e7aef6864025b4ed79bd599117e427c41bd47d93d654b4a51c'],
  ['the identity element', '00'.repeat(32)],
])('aborts when the peer sends %s', (_, peerShare) => {
  const { deriveSessionKey } = startCpace(INITIATOR_INPUT);

  expect(() => deriveSessionKey(fromHex(peerShare))).toThrow('invalidMessage');
});
