import { formatPeerAddress, parsePeerAddress } from './peerAddress';

test.each([
  ['192.0.2.7', { host: '192.0.2.7', port: 47_615 }],
  ['192.0.2.7:5000', { host: '192.0.2.7', port: 5000 }],
])('parses and formats %s', (text, address) => {
  expect(parsePeerAddress(` ${text} `)).toEqual(address);
  expect(formatPeerAddress(address)).toBe(text);
});

test.each(['', 'tablet', '192.0.2', '192.0.2.256', '192.0.2.7:0', '192.0.2.7:65536'])(
  'refuses %j',
  (text) => {
    expect(parsePeerAddress(text)).toBeNull();
  },
);
