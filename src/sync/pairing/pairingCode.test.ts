import { createPairingOffer, parsePairingCode } from './pairingCode';

test('maps each random byte to one of 32 characters', () => {
  const random = { getRandomBytes: () => Uint8Array.of(0, 9, 10, 18, 31, 32, 224, 255) };

  expect(createPairingOffer('Phone', random, 0).code).toBe('09AJZ00Z');
});

test.each([
  ['k7qm 4xd9', 'K7QM4XD9'],
  [' OIL0-1234 ', '01101234'],
  ['K7QM4XD', null],
  ['K7QM4XD99', null],
  ['K7QM4XDU', null],
])('parses %j as %j', (text, expectedCode) => {
  expect(parsePairingCode(text)).toBe(expectedCode);
});
