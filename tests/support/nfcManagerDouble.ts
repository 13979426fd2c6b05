import { createRequire } from 'node:module';

import { delay } from 'es-toolkit';

/** The library's own NDEF codec. Its entry point cannot be imported without the native module. */
export const Ndef = createRequire(__filename)('react-native-nfc-manager/dist/ndef-lib');

const ERROR_NAMES = [
  'UserCancel',
  'Timeout',
  'SystemBusy',
  'RadioDisabled',
  'UnsupportedFeature',
  'TagConnectionLost',
  'TagNotWritable',
  'TagUpdateFailure',
  'TagSizeTooSmall',
  'ZeroLengthMessage',
];

class NfcErrorBase extends Error {}
const NfcError = Object.fromEntries(ERROR_NAMES.map((name) => [name, class extends NfcErrorBase {}]));

export function decodeTagUrls(ndefBytes) {
  return Ndef.decodeMessage([...ndefBytes])
    .filter((record) => Ndef.isType(record, Ndef.TNF_WELL_KNOWN, Ndef.RTD_URI))
    .map((record) => Ndef.uri.decodePayload(record.payload));
}

/**
 * One phone's NFC stack behind react-native-nfc-manager 4.3.0, with the failures that real ones have. A tag is
 * `{ id, bytes, capacity, isLocked, fault }`, where `bytes` is null for an unformatted one.
 */
export function createNfcManagerDouble(platformName) {
  const isAndroid = platformName === 'android';
  const phone = {
    isSupported: true,
    isEnabled: true,
    isBusy: false,
    isStarted: false,
    request: null,
    presentedTag: null,
    openedSettings: [],
  };
  const createError = (name) =>
    isAndroid && name !== 'UserCancel' ? new NfcErrorBase('java.io.IOException') : new NfcError[name]();

  function requireTag(lossFault) {
    const { tag, technology } = phone.request;
    if (technology !== 'Ndef') throw new NfcErrorBase('unsupported tag api');
    if (tag.fault === lossFault) throw createError('TagConnectionLost');
    return tag;
  }

  /** Native code reports a record's type as bytes. */
  function toNdefMessage(bytes) {
    return Ndef.decodeMessage([...bytes]).map((record) => ({
      ...record,
      type: [...Buffer.from(record.type)],
    }));
  }

  function matchTechnology(technologies, tag) {
    if (!isAndroid) return 'Ndef';
    const technology = tag.bytes ? 'Ndef' : 'NdefFormatable';
    return tag.fault !== 'not_ndef' && technologies.includes(technology) ? technology : null;
  }

  const manager = {
    isSupported: async () => phone.isSupported,
    isEnabled: async () => !isAndroid || phone.isEnabled,
    goToNfcSetting: isAndroid ? async () => phone.openedSettings.push('NFC') : undefined,
    async start() {
      if (!phone.isSupported) throw new NfcErrorBase('no nfc support');
      phone.isStarted = true;
    },
    requestTechnology: (technologies, options) =>
      new Promise((resolve, reject) => {
        if (!phone.isStarted || phone.request)
          throw new NfcErrorBase('You can only issue one request at a time');
        if (phone.isBusy) throw createError('SystemBusy');
        const tag = phone.presentedTag;
        const technology = tag && matchTechnology([technologies].flat(), tag);
        phone.request = {
          options,
          tag,
          technology,
          discoveredTag: structuredClone(tag),
          cancel: () => reject(createError('UserCancel')),
        };
        if (tag) resolve(technology);
        else if (!isAndroid) setTimeout(() => reject(createError('Timeout')), 59_000);
      }),
    async cancelTechnologyRequest() {
      phone.request?.cancel();
      if (isAndroid && phone.request) await delay(1000);
      phone.request = null;
    },
    async getTag() {
      const { id, bytes, fault } = phone.request.discoveredTag;
      if (fault === 'no_id') return {};
      return bytes?.length && fault !== 'no_message' ? { id, ndefMessage: toNdefMessage(bytes) } : { id };
    },
    ndefHandler: {
      async getNdefStatus() {
        const { isLocked, capacity, bytes, fault } = isAndroid
          ? phone.request.discoveredTag
          : phone.request.tag;
        return !bytes || fault === 'not_ndef'
          ? { status: 1, capacity: 0 }
          : { status: isLocked ? 3 : 2, capacity };
      },
      async getNdefMessage() {
        const { bytes } = requireTag('lost_on_read');
        if (!isAndroid && bytes.length === 0) throw createError('ZeroLengthMessage');
        return { ndefMessage: toNdefMessage(bytes) };
      },
      async writeNdefMessage(bytes) {
        const tag = requireTag('lost_on_write');
        if (tag.isLocked) throw createError('TagNotWritable');
        if (bytes.length > tag.capacity) throw createError('TagSizeTooSmall');
        tag.bytes = tag.fault === 'corrupts_write' ? bytes.with(-1, 0x21) : bytes;
      },
      async makeReadOnly() {
        const tag = requireTag('lost_on_lock');
        tag.isLocked = tag.fault !== 'lock_fails';
        if (isAndroid) return tag.isLocked;
        if (!tag.isLocked) throw createError('TagUpdateFailure');
      },
    },
    ndefFormatableHandlerAndroid: isAndroid
      ? { formatNdef: async (bytes) => void (phone.request.tag.bytes = bytes) }
      : undefined,
  };

  const modules = {
    'react-native': { Platform: { OS: platformName } },
    'expo-linking': { openSettings: async () => void phone.openedSettings.push('APP') },
    'react-native-nfc-manager': {
      default: manager,
      Ndef,
      NfcError: { ...NfcError, NfcErrorBase },
      NfcTech: { Ndef: 'Ndef', NdefFormatable: 'NdefFormatable' },
      NdefStatus: { NotSupported: 1, ReadWrite: 2, ReadOnly: 3 },
      NfcAdapter: { FLAG_READER_NFC_A: 1, FLAG_READER_NFC_B: 2, FLAG_READER_NFC_F: 4, FLAG_READER_NFC_V: 8 },
    },
  };
  return { phone, modules };
}
