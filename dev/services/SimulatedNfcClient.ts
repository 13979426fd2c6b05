import { OperationError } from '@/domain/operations/errors';
import type { NfcAvailability, NfcSessionOptions, NfcTag, NfcTagClient } from '@/services/nfc/NfcTagClient';
import { Emitter } from '@/sync/Emitter';

/** The only record of a message, short, with a well-known type of one byte. */
const SHORT_RECORD_HEADER = [0xd1, 0x01];
const URI_RECORD_TYPE = 0x55;
const HTTPS_PREFIX = 'https://';
const HTTPS_PREFIX_CODE = 0x04;
const NTAG213_CAPACITY = 137;

export interface SimulatedNfcTag {
  uid: string;
  description: string;
  capacity: number;
  /** Null until the tag is formatted. */
  ndefBytes: number[] | null;
  isLocked: boolean;
  /** Happens once: the tag leaves the phone during a write, or its lock fails. */
  fault: 'pulled_away' | 'lock_fails' | null;
}

export function encodeNdefUrl(url: string): number[] {
  const payload = [
    HTTPS_PREFIX_CODE,
    ...Array.from(url.slice(HTTPS_PREFIX.length), (letter) => letter.charCodeAt(0)),
  ];
  return [...SHORT_RECORD_HEADER, payload.length, URI_RECORD_TYPE, ...payload];
}

export function decodeNdefUrl(ndefBytes: number[] | null): string | null {
  const [, , , recordType, prefixCode, ...characterCodes] = ndefBytes ?? [];
  if (recordType !== URI_RECORD_TYPE || prefixCode !== HTTPS_PREFIX_CODE) return null;
  return HTTPS_PREFIX + String.fromCharCode(...characterCodes);
}

/** An NFC reader and the tags that a tester holds to it. */
export class SimulatedNfcClient implements NfcTagClient {
  private readonly changeEmitter = new Emitter();
  private readonly urlEmitter = new Emitter<string>();
  readonly subscribeToChanges = this.changeEmitter.addListener;
  /** Reports the link of a tag that is tapped outside a session, as the phone's system would. */
  readonly subscribeToUrls = this.urlEmitter.addListener;
  private availability: NfcAvailability = 'ready';
  private tags: readonly SimulatedNfcTag[];
  private resolveWaitingSession: ((uid: string) => void) | null = null;

  /** Each tag is a blank NTAG213 unless its fields say otherwise. */
  constructor(tags: (Pick<SimulatedNfcTag, 'uid' | 'description'> & Partial<SimulatedNfcTag>)[]) {
    this.tags = tags.map((fields) => ({
      capacity: NTAG213_CAPACITY,
      ndefBytes: [],
      isLocked: false,
      fault: null,
      ...fields,
    }));
  }

  readonly listTags = () => this.tags;
  readonly peekAvailability = () => this.availability;
  readonly isWaitingForTag = () => this.resolveWaitingSession !== null;

  readonly setAvailability = (availability: NfcAvailability): void => {
    this.availability = availability;
    this.changeEmitter.emitEvent();
  };

  getTag(uid: string): SimulatedNfcTag {
    const tag = this.tags.find((candidate) => candidate.uid === uid);
    if (!tag) throw new Error(`No simulated tag has uid ${uid}`);
    return tag;
  }

  tapTag(uid: string): void {
    const url = decodeNdefUrl(this.getTag(uid).ndefBytes);
    if (this.resolveWaitingSession) this.resolveWaitingSession(uid);
    else if (url && this.availability === 'ready') this.urlEmitter.emitEvent(url);
  }

  async getAvailability(): Promise<NfcAvailability> {
    return this.availability;
  }

  /** Acts as a user who turns NFC on in the settings. */
  async openSettings(): Promise<void> {
    if (this.availability === 'off') this.setAvailability('ready');
  }

  getMessageLength(url: string): number {
    return encodeNdefUrl(url).length;
  }

  async runSession<Value>(
    { signal }: NfcSessionOptions,
    handleTag: (tag: NfcTag) => Promise<Value>,
  ): Promise<Value> {
    if (this.availability !== 'ready') throw new OperationError(`nfc_${this.availability}`);
    const uid = await new Promise<string>((resolve, reject) => {
      this.resolveWaitingSession = resolve;
      signal.addEventListener('abort', () => reject(new OperationError('nfc_cancelled')));
    }).finally(() => (this.resolveWaitingSession = null));
    return handleTag(this.connectToTag(uid));
  }

  private updateTag(uid: string, changes: Partial<SimulatedNfcTag>): void {
    this.tags = this.tags.map((tag) => (tag.uid === uid ? { ...tag, ...changes } : tag));
    this.changeEmitter.emitEvent();
  }

  private consumeFault(uid: string, fault: SimulatedNfcTag['fault']): boolean {
    if (this.getTag(uid).fault !== fault) return false;
    this.updateTag(uid, { fault: null });
    return true;
  }

  private connectToTag(uid: string): NfcTag {
    const { ndefBytes, isLocked, capacity } = this.getTag(uid);
    const formattedAccess = isLocked ? 'locked' : 'writable';
    return {
      uid,
      discoveredUrl: decodeNdefUrl(ndefBytes),
      readStatus: async () => ({ access: ndefBytes ? formattedAccess : 'unformatted', capacity }),
      readUrl: async () => decodeNdefUrl(this.getTag(uid).ndefBytes),
      formatTag: async () => this.updateTag(uid, { ndefBytes: [] }),
      writeUrl: async (url) => {
        if (this.consumeFault(uid, 'pulled_away')) throw new OperationError('nfc_tag_lost');
        if (isLocked) throw new OperationError('nfc_tag_locked');
        if (this.getMessageLength(url) > capacity) throw new OperationError('nfc_tag_too_small');
        this.updateTag(uid, { ndefBytes: encodeNdefUrl(url) });
      },
      lockTag: async () => {
        this.updateTag(uid, { isLocked: !this.consumeFault(uid, 'lock_fails') });
        return this.getTag(uid).isLocked;
      },
    };
  }
}
