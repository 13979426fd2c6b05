import { attempt } from 'es-toolkit';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import NfcManager, {
  Ndef,
  NdefStatus,
  NfcAdapter,
  NfcError,
  NfcTech,
  type TagEvent,
} from 'react-native-nfc-manager';

import type { NfcErrorCode } from '@/domain/nfc/types';
import { OperationError } from '@/domain/operations/errors';
import { TaskMutex } from '@/domain/TaskMutex';
import { MINUTE_MS } from '@/domain/time';

import type { NfcAvailability, NfcSessionOptions, NfcTag, NfcTagClient, NfcTagStatus } from './NfcTagClient';

/** iOS ends a session after this long. Android would wait forever. */
const SESSION_TIMEOUT_MS = MINUTE_MS;

/** Reader mode delivers a tag without pausing the activity, which would interrupt a Bluetooth sweep. */
const ANDROID_READER_OPTIONS = {
  isReaderModeEnabled: true,
  readerModeFlags:
    NfcAdapter.FLAG_READER_NFC_A |
    NfcAdapter.FLAG_READER_NFC_B |
    NfcAdapter.FLAG_READER_NFC_F |
    NfcAdapter.FLAG_READER_NFC_V,
};

const ACCESS_BY_STATUS: Record<NdefStatus, NfcTagStatus['access']> = {
  [NdefStatus.NotSupported]: 'unknown',
  [NdefStatus.ReadWrite]: 'writable',
  [NdefStatus.ReadOnly]: 'locked',
};

/** The library's errors have no message or code. Android has only `UserCancel` and the base class. */
const ERROR_CODES_BY_CLASS: [typeof NfcError.NfcErrorBase, NfcErrorCode][] = [
  [NfcError.UserCancel, 'nfc_cancelled'],
  [NfcError.Timeout, 'nfc_timeout'],
  [NfcError.SystemBusy, 'nfc_busy'],
  [NfcError.RadioDisabled, 'nfc_off'],
  [NfcError.UnsupportedFeature, 'nfc_unsupported'],
  [NfcError.TagNotWritable, 'nfc_tag_locked'],
  [NfcError.TagSizeTooSmall, 'nfc_tag_too_small'],
  [NfcError.NfcErrorBase, 'nfc_tag_lost'],
];

function translateLibraryError(error: unknown): unknown {
  const code = ERROR_CODES_BY_CLASS.find(([errorClass]) => error instanceof errorClass)?.[1];
  return code ? new OperationError(code) : error;
}

function decodeUrl(tagEvent: TagEvent | null): string | null {
  const record = tagEvent?.ndefMessage?.[0];
  if (!record || !Ndef.isType(record, Ndef.TNF_WELL_KNOWN, Ndef.RTD_URI)) return null;
  return attempt(() => Ndef.uri.decodePayload(Uint8Array.from(record.payload)))[1];
}

async function readNdefStatus(): Promise<NfcTagStatus> {
  const { status, capacity } = await NfcManager.ndefHandler.getNdefStatus();
  return { access: ACCESS_BY_STATUS[status], capacity };
}

async function readUrl(): Promise<string | null> {
  try {
    return decodeUrl(await NfcManager.ndefHandler.getNdefMessage());
  } catch (error) {
    // iOS rejects the read of a blank tag.
    if (error instanceof NfcError.ZeroLengthMessage) return null;
    throw error;
  }
}

async function lockTag(): Promise<boolean> {
  // The type says void, but Android resolves false when the lock fails.
  const result: unknown = await NfcManager.ndefHandler.makeReadOnly();
  // Android's status dates from the tag's discovery, so only a new tap can confirm its lock.
  return result !== false && (await readNdefStatus()).access === 'locked';
}

async function connectToTag(prompt: string): Promise<NfcTag> {
  const technology = await (Platform.OS === 'android'
    ? NfcManager.requestTechnology([NfcTech.Ndef, NfcTech.NdefFormatable], ANDROID_READER_OPTIONS)
    : NfcManager.requestTechnology(NfcTech.Ndef, { alertMessage: prompt }));
  // Android resolves null for another kind of tag or a failed connection. iOS can return a tag without an ID.
  const tagEvent = technology && (await NfcManager.getTag());
  if (!tagEvent?.id) throw new OperationError('nfc_tag_unreadable');
  return {
    uid: tagEvent.id,
    discoveredUrl: decodeUrl(tagEvent),
    readStatus: async () =>
      technology === NfcTech.NdefFormatable ? { access: 'unformatted', capacity: 0 } : readNdefStatus(),
    readUrl,
    writeUrl: (url) => NfcManager.ndefHandler.writeNdefMessage(encodeUrl(url)),
    formatTag: () =>
      NfcManager.ndefFormatableHandlerAndroid.formatNdef(
        Ndef.encodeMessage([Ndef.record(Ndef.TNF_EMPTY, '', [], [])]),
      ),
    lockTag,
  };
}

/** The message is one URL record, because the first record selects the app that a tap opens. */
function encodeUrl(url: string): number[] {
  return Ndef.encodeMessage([Ndef.uriRecord(url)]);
}

function waitForTag({ prompt, signal }: NfcSessionOptions): Promise<NfcTag> {
  return new Promise((resolve, reject) => {
    if (signal.aborted) throw new OperationError('nfc_cancelled');
    const timer = setTimeout(() => reject(new OperationError('nfc_timeout')), SESSION_TIMEOUT_MS);
    signal.addEventListener('abort', () => reject(new OperationError('nfc_cancelled')));
    void connectToTag(prompt)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function getAvailability(): Promise<NfcAvailability> {
  if (!(await NfcManager.isSupported())) return 'unsupported';
  return (await NfcManager.isEnabled()) ? 'ready' : 'off';
}

export function createNfcManagerClient(): NfcTagClient {
  // The library takes one request at a time, and Android needs a second to clean up after each.
  const sessionMutex = new TaskMutex();
  return {
    getAvailability,
    openSettings: async () =>
      void (await (Platform.OS === 'android' ? NfcManager.goToNfcSetting() : openSettings())),
    getMessageLength: (url) => encodeUrl(url).length,
    runSession: (options, handleTag) =>
      sessionMutex.runTask(async () => {
        try {
          const availability = await getAvailability();
          if (availability !== 'ready') throw new OperationError(`nfc_${availability}`);
          await NfcManager.start();
          return await handleTag(await waitForTag(options));
        } catch (error) {
          throw translateLibraryError(error);
        } finally {
          await NfcManager.cancelTechnologyRequest();
        }
      }),
  };
}
