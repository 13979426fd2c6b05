import { createHash } from 'node:crypto';

import { attempt } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';

import type { PartialOperation, Session } from '@/domain/operations/protocol';
import type { Operation } from '@/domain/operations/types';
import { DAY_MS } from '@/domain/time';

const PREFIX_RETENTION_MS = DAY_MS;

/** Holds the part of each payload's JSON that has arrived so far. */
export interface PayloadPrefixStore {
  readPrefix(key: string): Promise<string>;
  writePrefix(key: string, prefix: string): Promise<void>;
}

/** Stores UTF-16, because a part can end inside a surrogate pair. The longest payload then fits in one document. */
export function createPayloadPrefixStore(firestore: Firestore, getTime: () => number): PayloadPrefixStore {
  const collection = firestore.collection('payloadPrefixes');
  return {
    async readPrefix(key) {
      const bytes = (await collection.doc(key).get()).get('bytes') as Buffer | undefined;
      return bytes?.toString('utf16le') ?? '';
    },
    async writePrefix(key, prefix) {
      const deleteAt = new Date(getTime() + PREFIX_RETENTION_MS);
      await collection.doc(key).set({ bytes: Buffer.from(prefix, 'utf16le'), deleteAt });
    },
  };
}

/**
 * Adds a part to its payload. Returns the operation once it is complete, otherwise the length that has arrived.
 * It needs no transaction: a late duplicate can only shorten the prefix, and the client continues from there.
 */
export async function appendPayloadPart(
  store: PayloadPrefixStore,
  { companyId, userId }: Session,
  { payload: part, payloadOffset, payloadLength, ...operation }: PartialOperation,
): Promise<Operation | number> {
  // The hash keeps the sender of an anonymous operation out of the database.
  const key = createHash('sha256')
    .update(JSON.stringify([companyId, userId, operation.clientId, operation.op, payloadLength]))
    .digest('hex');
  const storedPrefix = await store.readPrefix(key);
  if (payloadOffset > storedPrefix.length || payloadOffset + part.length <= storedPrefix.length)
    return storedPrefix.length;
  const prefix = storedPrefix.slice(0, payloadOffset) + part;
  // The stored prefix remains, so after a lost response only the last part is sent again.
  if (prefix.length >= payloadLength)
    return { ...operation, payload: attempt((): unknown => JSON.parse(prefix))[1] };
  await store.writePrefix(key, prefix);
  return prefix.length;
}
