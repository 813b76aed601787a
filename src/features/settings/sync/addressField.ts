import { parsePeerAddress } from '../../../sync/network/peerAddress';

export const HOTSPOT_HINT =
  'If that fails too, turn on your phone’s personal hotspot and join it from the other device.';

/** `TextField` props for the other device's address. */
export const ADDRESS_FIELD_PROPS = {
  label: 'Address of the other device',
  placeholder: '192.168.1.20',
  keyboardType: 'numbers-and-punctuation',
  autoCapitalize: 'none',
  enterKeyHint: 'go',
  rules: {
    validate: (text: string) =>
      parsePeerAddress(text) !== null || 'Enter four numbers with dots, as the other device shows.',
  },
} as const;
