export type NfcAvailability = 'ready' | 'off' | 'unsupported';

export interface NfcTagStatus {
  /** `unknown` is a tag without NDEF support or a failed query, which Android does not tell apart. */
  access: 'writable' | 'locked' | 'unformatted' | 'unknown';
  /** The largest NDEF message that the tag holds, in bytes. */
  capacity: number;
}

/** The tag that is held to the phone. It is valid only inside its session. */
export interface NfcTag {
  /** Uppercase hex. */
  uid: string;
  /** The URL in the tag's first record when the phone discovered it. */
  discoveredUrl: string | null;
  readStatus(): Promise<NfcTagStatus>;
  /** Reads the tag's memory again, never a cached message. */
  readUrl(): Promise<string | null>;
  writeUrl(url: string): Promise<void>;
  /** Prepares an `unformatted` tag. It becomes writable in the next session. */
  formatTag(): Promise<void>;
  /** Makes the tag read-only for good. Resolves to whether this session could confirm the lock. */
  lockTag(): Promise<boolean>;
}

export interface NfcSessionOptions {
  /** The text of the system's sheet on iOS. */
  prompt: string;
  signal: AbortSignal;
}

export interface NfcTagClient {
  getAvailability(): Promise<NfcAvailability>;
  openSettings(): Promise<void>;
  /** Returns the length in bytes of the NDEF message for `url`. */
  getMessageLength(url: string): number;
  /** Waits for one tag and calls `handleTag`. Rejects with an `OperationError` that has an `NfcErrorCode`. */
  runSession<Value>(options: NfcSessionOptions, handleTag: (tag: NfcTag) => Promise<Value>): Promise<Value>;
}

/** Returns the URL on `tag`. iOS can omit the message at discovery. A failed read rejects: the tag may not be blank. */
export async function readTagUrl(tag: NfcTag): Promise<string | null> {
  return tag.discoveredUrl ?? tag.readUrl();
}
