import { isEqual } from 'es-toolkit';

import type { Failure } from '@/domain/operations/errors';
import type { AccessState, Session } from '@/domain/operations/protocol';
import type { PhotoVariant } from '@/domain/photos/mediaProtocol';
import type { PhotoSource } from '@/domain/photos/photos';
import type { OperationName, OperationPayload } from '@/domain/registry/operations';

import { Emitter } from './Emitter';
import { LocalState } from './LocalState';
import type { FailureGroup } from './outbox/failureGroups';
import { listFailures, type OutboxItem } from './outbox/outboxItem';
import { PhotoDownloader, type PhotoRequest } from './photos/PhotoDownloader';
import type { LocalPhoto } from './photos/PhotoFiles';
import { PhotoUploader } from './photos/PhotoUploader';
import type { SyncDependencies } from './ports';
import type { LoadProgress } from './pull/loadProgress';
import { Puller } from './pull/Puller';
import { Pusher } from './push/Pusher';
import { Submitter, type Submission, type SubmissionRequest } from './Submitter';
import type { RecordView } from './view/OptimisticView';
import {
  waitForConfirmation,
  waitForLateConfirmation,
  type Confirmation,
  type ConfirmationSource,
} from './waitForConfirmation';

export interface SyncStatus {
  /** `active` until the server says otherwise, so that the app works without a connection. */
  access: AccessState;
  isOffline: boolean;
  /** Changes have waited several seconds for the server's answer, so the link is weak or passes no data. */
  isSlow: boolean;
  /** When the limit ends that makes changes wait on this device, otherwise null. */
  limitEndsAt: number | null;
  isStorageFull: boolean;
  unsyncedCount: number;
  failedCount: number;
  /** Why the most recently failed item was refused. */
  latestFailure: Failure | null;
  /** Why photo uploads keep failing, otherwise null. They are still being retried. */
  uploadFailure: Failure | null;
  /** Null unless records are arriving in pages. */
  loadProgress: LoadProgress | null;
  /** Whether the view also has the records that load behind the screens. */
  hasAllRecords: boolean;
  syncedAt: number | null;
}

/** The data layer of one signed-in user: reads come from `getView`, writes go to `submitOperation`. */
export class SyncClient {
  readonly session: Session;
  private readonly emitter = new Emitter();
  /** Reports changes of the status, the outbox and the identity of the view. */
  readonly subscribeToState = this.emitter.addListener;
  private readonly state: LocalState;
  private readonly submitter: Submitter;
  private readonly pusher: Pusher;
  private readonly puller: Puller;
  private readonly photoUploader: PhotoUploader;
  private readonly photoDownloader: PhotoDownloader;
  private isConnected = true;
  private status: SyncStatus;

  private constructor(private readonly dependencies: SyncDependencies) {
    this.session = dependencies.session;
    this.state = new LocalState(dependencies, () => this.handleStateChange());
    this.submitter = new Submitter(dependencies, this.state);
    this.puller = new Puller(dependencies, this.state, () => this.restartSending());
    this.pusher = new Pusher(dependencies, this.state, {
      onSuccess: () => this.puller.handlePushSuccess(),
      onAccessDenied: () => this.puller.restartPull({ checksAccess: true }),
    });
    this.photoUploader = new PhotoUploader(dependencies, this.state, (reference, url) =>
      this.submitter.submitAttachment(reference, url),
    );
    this.photoDownloader = new PhotoDownloader(dependencies, this.state);
    this.status = this.computeStatus();
  }

  /** Resolves once the stored data is loaded. Never waits for the network. */
  static async openClient(dependencies: SyncDependencies): Promise<SyncClient> {
    const client = new SyncClient(dependencies);
    await client.state.loadState();
    void client.puller.startPull();
    return client;
  }

  /** Returns null until the first load is complete, and while the user has no access. */
  readonly getView = (): RecordView | null => this.state.view;
  readonly getStatus = (): SyncStatus => this.status;
  readonly listOutboxItems = (): readonly OutboxItem[] => this.state.outbox.listItems();
  readonly listFailureGroups = (): readonly FailureGroup[] => this.state.outbox.listFailureGroups();

  /** Resolves once the operation is stored and in the view. Throws `OperationError` when it is refused. */
  async submitOperation<Name extends OperationName>(
    op: Name,
    payload: OperationPayload<Name>,
    photos: readonly LocalPhoto[] = [],
  ): Promise<Submission> {
    const [result] = await this.submitOperations([{ op, payload, photos }]);
    if (result?.status !== 'fulfilled') throw result?.reason;
    return result.value;
  }

  /**
   * Submits `requests` in order, with one storage write and one change of the view. Each has its own result, and a
   * refused one does not hold back the others. A kill during the write can keep any subset of them.
   */
  submitOperations<Name extends OperationName>(
    requests: readonly SubmissionRequest<Name>[],
  ): Promise<PromiseSettledResult<Submission>[]> {
    return this.submitter.submitOperations(requests);
  }

  /** Waits briefly for the server's result of `submission`. Never rejects. */
  waitForConfirmation(submission: Submission): Promise<Confirmation> {
    return waitForConfirmation(this.createConfirmationSource(), submission);
  }

  /** Keeps waiting for an unconfirmed `submission` for as long as a toast can call it unsent. Never rejects. */
  waitForLateConfirmation(submission: Submission): Promise<Confirmation> {
    return waitForLateConfirmation(this.createConfirmationSource(), submission);
  }

  retryItem(clientId: string): Promise<void> {
    this.restartSending();
    return this.submitter.retryItem(clientId);
  }

  dismissItem(clientId: string): Promise<void> {
    return this.submitter.dismissItem(clientId);
  }

  getPhotoUri(source: PhotoSource, request?: PhotoRequest): Promise<string | null> {
    return this.photoDownloader.getPhotoUri(source, request);
  }

  isPhotoStalled(source: PhotoSource, variant: PhotoVariant): boolean {
    return this.photoDownloader.isPhotoStalled(source, variant);
  }

  /** Retries everything at once. Call it when the app returns to the foreground or the user asks. */
  restartSync(): void {
    this.puller.restartPull({ resetsConnection: true });
    this.restartSending();
    this.state.retrySave();
  }

  /** The device's link state is a retry trigger and a hint for the banner. Requests never depend on it. */
  setConnected(isConnected: boolean): void {
    if (isConnected === this.isConnected) return;
    this.isConnected = isConnected;
    if (isConnected) this.restartSync();
    this.handleStateChange();
  }

  /** Ends all activity for good. `clearsReplica` deletes the company's data and keeps the outbox and its photos. */
  async closeClient({ clearsReplica = false } = {}): Promise<void> {
    this.puller.stopPull();
    this.pusher.stopPush();
    this.photoUploader.stopUpload();
    this.photoDownloader.stopDownloads();
    await this.submitter.stopActions();
    await this.state.closeState();
    if (clearsReplica) await this.state.clearReplica();
  }

  /** For an account that is erased: closes the client and deletes all that it has stored, unsent changes included. */
  async eraseLocalData(): Promise<void> {
    const { outbox } = this.state;
    await this.closeClient();
    this.puller.access = 'erased';
    await outbox.deleteItems(outbox.listItems()).finally(() => this.state.clearReplica());
  }

  private createConfirmationSource(): ConfirmationSource {
    return {
      clock: this.dependencies.clock,
      getItem: (clientId: string) => this.state.outbox.getItem(clientId),
      isOffline: () => this.status.isOffline,
      subscribeToState: this.subscribeToState,
    };
  }

  private restartSending(): void {
    this.pusher.restartPush();
    this.photoUploader.restartUpload();
    this.photoDownloader.restartDownloads();
  }

  private computeStatus(): SyncStatus {
    const { outbox, replica, isStorageFull } = this.state;
    const failureGroups = outbox.listFailureGroups();
    const hasUnsyncedItems = outbox.subsets.unsynced.size > 0;
    return {
      access: this.puller.access,
      isOffline: !this.isConnected || this.puller.hasFailed || (this.pusher.hasFailed && hasUnsyncedItems),
      isSlow: this.pusher.isSlow && hasUnsyncedItems,
      limitEndsAt: hasUnsyncedItems ? this.pusher.limitEndsAt : null,
      isStorageFull,
      unsyncedCount: outbox.subsets.unsynced.size,
      failedCount: failureGroups.length,
      latestFailure: failureGroups.slice(-1).flatMap(({ item }) => listFailures(item))[0] ?? null,
      uploadFailure: this.photoUploader.failure,
      loadProgress: this.puller.progress,
      hasAllRecords: this.state.hasAllRecords,
      syncedAt: replica?.position.syncedAt ?? null,
    };
  }

  private handleStateChange(): void {
    const status = this.computeStatus();
    if (!isEqual(status, this.status)) this.status = status;
    this.pusher.requestPush();
    this.photoUploader.requestUpload();
    this.emitter.emitEvent();
  }
}
