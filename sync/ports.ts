import type {
  PushRequest,
  PushResponse,
  ReplicaHead,
  ReplicaHeadRequest,
  SequenceState,
  Session,
} from '@/domain/operations/protocol';
import type { OperationResult } from '@/domain/operations/types';
import type { RecordWrite } from '@/domain/records/types';
import type { Viewer } from '@/domain/records/visibility';
import type { ReplicaPageRequest, ReplicaPageResponse } from '@/domain/registry/replicaPages';

import type { MediaStore } from './photos/mediaPorts';

export type Unsubscribe = () => void;

export interface KeyValueStore {
  /** Returns one entry per key, null where the key is absent. */
  getValues(keys: string[]): Promise<(string | null)[]>;
  /** Each entry is written atomically. The set of entries is not, and a failed call may have written any. */
  setValues(entries: [key: string, value: string][]): Promise<void>;
  deleteValues(keys: string[]): Promise<void>;
  listKeys(prefix: string): Promise<string[]>;
}

export interface FileInfo {
  fileName: string;
  byteCount: number;
  modifiedAt: number;
}

/** Files in one flat directory that the system does not purge. */
export interface FileStore {
  /** A failed or interrupted write never leaves part of `bytes` under `fileName`. */
  writeFile(fileName: string, bytes: Uint8Array): Promise<void>;
  readFile(fileName: string): Promise<Uint8Array | null>;
  /** Returns a URI that an image component can load, or null when the file is absent. */
  getFileUri(fileName: string): Promise<string | null>;
  deleteFile(fileName: string): Promise<void>;
  listFiles(): Promise<FileInfo[]>;
}

/** Every change after the previous batch, up to and including commit `sequence`. */
export interface ChangeBatch {
  sequence: SequenceState;
  writes: RecordWrite[];
  results: OperationResult[];
}

export interface ChangeObserver {
  onChanges(batch: ChangeBatch): void;
  /** The subscription lost its connection. It recovers by itself and then calls `onChanges`. */
  onStale(): void;
  /** The subscription ended. */
  onError(error: unknown): void;
}

/** The server as one signed-in user sees it. A refusal by the server is a `RequestError`. */
export interface SyncTransport {
  pushOperations(request: PushRequest, signal?: AbortSignal): Promise<PushResponse>;
  getReplicaHead(request: ReplicaHeadRequest, signal?: AbortSignal): Promise<ReplicaHead>;
  getReplicaPage(request: ReplicaPageRequest, signal?: AbortSignal): Promise<ReplicaPageResponse>;
  subscribeToChanges(viewer: Viewer, cursor: number, observer: ChangeObserver): Unsubscribe;
  /** Reports the status in the user's own document, which is readable without active access. */
  subscribeToUserStatus(
    onStatus: (status: string | null) => void,
    onError: (error: unknown) => void,
  ): Unsubscribe;
  /** Drops sockets that may have been cut silently. */
  resetConnection(): Promise<void>;
}

export interface Clock {
  getTime(): number;
  /** Returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
}

export interface SyncDependencies {
  session: Session;
  keyValueStore: KeyValueStore;
  fileStore: FileStore;
  mediaStore: MediaStore;
  transport: SyncTransport;
  clock: Clock;
  createUuid(): string;
  /** Returns a number in [0, 1). */
  getRandomFraction(): number;
}
