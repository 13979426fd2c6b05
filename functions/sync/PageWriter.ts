import { createHash } from 'node:crypto';

import stringifyCanonically from 'fast-json-stable-stringify';

import type { BaseRecord, CollectionName } from '@/domain/records/types';
import {
  MAX_PAGE_LENGTH,
  RESPONSE_LENGTH_PER_RECORD,
  type RecordFragment,
  type ReplicaPageRequest,
  type SerializedPage,
} from '@/domain/registry/replicaPages';

/** Collects the records of one response, up to the requested length. */
export class PageWriter {
  /** Set instead of pages when the first record exceeds that length. */
  fragment: RecordFragment | null = null;
  isFull = false;
  private remainingLength: number;
  private readonly pages: { collection: CollectionName; recordJsons: string[]; length: number }[] = [];

  constructor(private readonly request: ReplicaPageRequest) {
    this.remainingLength = request.maxRecordCount * RESPONSE_LENGTH_PER_RECORD;
  }

  /** Returns whether the client has all of `record` after this response. */
  writeRecord(collection: CollectionName, record: BaseRecord): boolean {
    const json = JSON.stringify(record);
    const isTooLong = json.length > this.remainingLength;
    if (this.pages.length === 0) this.fragment = this.createFragment(collection, record, isTooLong);
    this.isFull = isTooLong || this.fragment !== null;
    if (this.isFull) return this.fragment?.isLast ?? false;
    let page = this.pages.at(-1);
    if (page?.collection !== collection || page.length + json.length > MAX_PAGE_LENGTH)
      this.pages.push((page = { collection, recordJsons: [], length: 0 }));
    page.recordJsons.push(json);
    page.length += json.length;
    this.remainingLength -= json.length;
    return true;
  }

  listPages(): SerializedPage[] {
    return this.pages.map(({ collection, recordJsons }) => ({
      collection,
      recordsJson: `[${recordJsons.join()}]`,
    }));
  }

  /** Returns null for a record that fits and of which the client holds no part. */
  private createFragment(
    collection: CollectionName,
    record: BaseRecord,
    isTooLong: boolean,
  ): RecordFragment | null {
    const { partialRecord } = this.request;
    // Firestore returns the fields of a document in no fixed order.
    const json = stringifyCanonically(record);
    const hash = createHash('sha256').update(json).digest('base64url');
    const offset = partialRecord?.hash === hash ? partialRecord.length : 0;
    if (offset === 0 && !isTooLong) return null;
    let endOffset = offset + this.remainingLength;
    // Half of a surrogate pair has no UTF-8 form in which the client could store it.
    if ((json.codePointAt(endOffset - 1) ?? 0) > 0xffff) endOffset += 1;
    return {
      collection,
      hash,
      offset,
      text: json.slice(offset, endOffset),
      isLast: endOffset >= json.length,
    };
  }
}
