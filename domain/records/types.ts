import type { Certification } from '@/domain/certifications/types';
import type { Company, CompanySecret, JoinCode } from '@/domain/company/types';
import type { Count } from '@/domain/counts/types';
import type { DeferredDecision, Transfer, TransferLine } from '@/domain/custody/types';
import type { SeenEvent } from '@/domain/detections/types';
import type { Bin, Item, Reorder, StockMove } from '@/domain/materials/types';
import type { Conversation, Message } from '@/domain/messages/types';
import type { Notification, QueuedEmail } from '@/domain/notifications/types';
import type { StoredOperationResult } from '@/domain/operations/types';
import type { Invite, SignInAddress, User, UserContact } from '@/domain/people/types';
import type { Place } from '@/domain/places/types';
import type { Comment, PlanSheet, Project, Task } from '@/domain/projects/types';
import type { EquipmentRequest } from '@/domain/requests/types';
import type { Kit, Tool, ToolEvent } from '@/domain/tools/types';

/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** A date without a time zone, as `YYYY-MM-DD`. */
export type CalendarDate = string;

/** Records are plain JSON and immutable: an absent value is `null`, and a change replaces the object. */
export interface BaseRecord {
  id: string;
  /** The commit that last wrote the record. Absent until the server has stored it. */
  sequenceNumber?: number;
  /** Marks a tombstone. Readers never return one. */
  isDeleted?: true;
}

export interface RecordTypes {
  companies: Company;
  companySecrets: CompanySecret;
  joinCodes: JoinCode;
  places: Place;
  users: User;
  userContacts: UserContact;
  signInAddresses: SignInAddress;
  invites: Invite;
  tools: Tool;
  kits: Kit;
  toolEvents: ToolEvent;
  seenEvents: SeenEvent;
  transfers: Transfer;
  transferLines: TransferLine;
  deferredDecisions: DeferredDecision;
  counts: Count;
  items: Item;
  bins: Bin;
  stockMoves: StockMove;
  reorders: Reorder;
  projects: Project;
  planSheets: PlanSheet;
  tasks: Task;
  comments: Comment;
  equipmentRequests: EquipmentRequest;
  certifications: Certification;
  conversations: Conversation;
  messages: Message;
  notifications: Notification;
  queuedEmails: QueuedEmail;
  operationResults: StoredOperationResult;
}

export type CollectionName = keyof RecordTypes;

export type RecordFields<C extends CollectionName> = Omit<RecordTypes[C], keyof BaseRecord>;

/** A query on this string array matches any element. The server answers it from key documents. */
type ArrayQueryField = 'aliasCodes';

/** The fields of a collection that can be queried: those that hold one string, and `ArrayQueryField`. */
export type QueryField<C extends CollectionName> = string &
  {
    [F in keyof RecordTypes[C]]-?: RecordTypes[C][F] extends string | null ? F : F & ArrayQueryField;
  }[keyof RecordTypes[C]];

export interface RecordKey {
  collection: CollectionName;
  id: string;
}

export interface RecordWrite {
  collection: CollectionName;
  record: BaseRecord;
}

export interface RecordReader {
  getRecord<C extends CollectionName>(
    collection: C,
    id: string | null | undefined,
  ): RecordTypes[C] | undefined;
  /** Returns the records whose `field` equals `value`. */
  queryRecords<C extends CollectionName>(
    collection: C,
    field: QueryField<C>,
    value: string,
  ): readonly RecordTypes[C][];
}

export function formatRecordKey(collection: CollectionName, id: string): string {
  return `${collection}/${id}`;
}
