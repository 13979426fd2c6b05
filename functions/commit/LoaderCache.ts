import type { SequenceState } from '@/domain/operations/protocol';
import type { Timestamp } from '@/domain/records/types';
import { MINUTE_MS } from '@/domain/time';

import type { RecordLoader } from './RecordLoader';

/** For all companies of one instance together. */
export const MAX_LOADER_CACHE_BYTES = 32_000_000;
/** Bounds how long a document that an operator edited by hand, without a commit, stays unnoticed. */
export const MAX_LOADER_AGE_MS = MINUTE_MS;

/** What `loader` holds is current for as long as the company's sequence document equals `sequence`. */
export interface CachedLoader {
  loader: RecordLoader;
  sequence: SequenceState;
  createdAt: Timestamp;
}

/** Keeps each company's loaded records from one commit to the next. The least recently used go first. */
export class LoaderCache {
  private readonly entriesByCompanyId = new Map<string, CachedLoader>();
  private byteCount = 0;

  /** Removes the entry, so that an attempt that fails leaves nothing behind. */
  takeEntry(companyId: string, now: Timestamp): CachedLoader | undefined {
    const entry = this.deleteEntry(companyId);
    return entry && now - entry.createdAt < MAX_LOADER_AGE_MS ? entry : undefined;
  }

  storeEntry(companyId: string, entry: CachedLoader): void {
    this.entriesByCompanyId.set(companyId, entry);
    this.byteCount += entry.loader.byteCount;
    for (const oldestCompanyId of this.entriesByCompanyId.keys()) {
      if (this.byteCount <= MAX_LOADER_CACHE_BYTES) break;
      this.deleteEntry(oldestCompanyId);
    }
  }

  private deleteEntry(companyId: string): CachedLoader | undefined {
    const entry = this.entriesByCompanyId.get(companyId);
    this.entriesByCompanyId.delete(companyId);
    this.byteCount -= entry?.loader.byteCount ?? 0;
    return entry;
  }
}
