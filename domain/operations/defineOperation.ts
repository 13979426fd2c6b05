import type { z } from 'zod';

import type { Company } from '@/domain/company/types';
import type { User } from '@/domain/people/types';
import type { CollectionName, RecordKey, RecordReader } from '@/domain/records/types';
import { hasRole, type Role } from '@/domain/roles';

import type { OperationContext, RecordTransaction } from './context';
import { OperationError, type ErrorCode } from './errors';
import type { OperationOutcome, RejectedLine } from './types';

/** What a row of the Sync screen says beside the operation's name, its records and its edited fields. */
export interface PayloadSummary {
  /** The person or place that something goes to. */
  receiverName?: string;
  /** A quantity with its unit. */
  amount?: string;
}

export interface OperationDefinition<Schema extends z.ZodType = z.ZodType> {
  schema: Schema;
  /** The roles that may submit the operation. The handler checks ownership. */
  roles: readonly Role[];
  isAllowedInDemo?: boolean;
  /**
   * An anonymous operation is committed apart from the user's others, stores no result and is not counted as
   * an unsynced change. Its handler must be idempotent and must not record the user.
   */
  isAnonymous?: boolean;
  /** Bookkeeping that the app submits by itself. It is never shown as an unsynced or failed change. */
  isSilent?: boolean;
  /**
   * For an anonymous operation, names each value that `payload` overwrites. The outbox may drop an unsent payload
   * once later payloads of the operation have all of its keys.
   */
  listCompactionKeys?(payload: z.output<Schema>): string[];
  /**
   * Lists the records that `payload` names, which the server fetches in its first bulk read. Each level of
   * further reads by the handler costs one more bulk read for the whole batch. A listed record that has been
   * removed since the user saw it is brought back.
   */
  listReads(payload: z.output<Schema>): RecordKey[];
  /** `reader` can lack the records that `payload` names. */
  summarizePayload?(payload: z.output<Schema>, reader: RecordReader): PayloadSummary;
  /** Must be pure and deterministic: the phone and the server both run it, each possibly several times. */
  applyPayload(context: OperationContext, payload: z.output<Schema>): Partial<OperationOutcome> | void;
}

export function defineOperation<Schema extends z.ZodType>(definition: OperationDefinition<Schema>) {
  return definition;
}

/** Returns why `user` cannot submit the operation in `company`, whatever its payload, or null. */
export function getAccessError(
  { roles, isAllowedInDemo }: OperationDefinition,
  user: User,
  company: Pick<Company, 'isDemo'>,
): ErrorCode | null {
  if (user.status !== 'active' || !hasRole(user, ...roles)) return 'permission_denied';
  return company.isDemo && !isAllowedInDemo ? 'demo_restricted' : null;
}

export function toRecordKeys(
  collection: CollectionName,
  ids: readonly (string | null | undefined)[],
): RecordKey[] {
  return ids.flatMap((id) => (id ? [{ collection, id }] : []));
}

/**
 * Applies each line independently: an `OperationError` from `applyLine` discards the writes of that line.
 * The operation is rejected only when every line is.
 */
export function applyLines<Line>(
  transaction: RecordTransaction,
  lines: readonly Line[],
  getLineId: (line: Line, index: number) => string,
  applyLine: (line: Line, index: number) => void,
): OperationOutcome {
  const rejectedLines: RejectedLine[] = [];
  lines.forEach((line, index) => {
    try {
      transaction.runWithSavepoint(() => applyLine(line, index));
    } catch (error) {
      if (!(error instanceof OperationError)) throw error;
      rejectedLines.push({ id: getLineId(line, index), error: error.failure });
    }
  });
  const error = rejectedLines.length === lines.length ? (rejectedLines[0]?.error ?? null) : null;
  return { status: error ? 'rejected' : 'applied', error, rejectedLines };
}

/** The demo company takes no free text and no photos, because other visitors would see them. */
export function acceptsUserContent(company: Pick<Company, 'isDemo'>): boolean {
  return !company.isDemo;
}

export function assertFreeTextAllowed(context: OperationContext, text: string | null): void {
  if (text && !acceptsUserContent(context.company)) throw new OperationError('demo_restricted');
}
