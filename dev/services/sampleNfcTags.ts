import { encodeNdefUrl } from './SimulatedNfcClient';

export const SAMPLE_NFC_TAGS = {
  blank: { uid: '04A1000000C001', description: 'Blank tag A' },
  secondBlank: { uid: '04A1000000C002', description: 'Blank tag B' },
  unformatted: { uid: '04A1000000C003', description: 'Unformatted tag', ndefBytes: null },
  locked: {
    uid: '04A1000000C004',
    description: 'Locked by someone else',
    isLocked: true,
    ndefBytes: encodeNdefUrl('https://example.com/warranty'),
  },
  small: { uid: '04A1000000C005', description: 'Too small', capacity: 24 },
  pulledAway: { uid: '04A1000000C006', description: 'Pulled away on the first write', fault: 'pulled_away' },
  lockFails: { uid: '04A1000000C007', description: 'First lock fails', fault: 'lock_fails' },
} as const;
