import { CodeIndex, resolveCode, type CodeMatch } from '@/domain/codes';
import { LABEL_COLLECTIONS } from '@/domain/codes/labelCodes';
import { parseRecordLink } from '@/domain/links/appLinks';
import { findMatchedPool } from '@/domain/pools/poolLabels';
import { COLLECTION_NAMES } from '@/domain/registry/collections';
import { getRecordTarget } from '@/screens/recordRoutes';
import type { RouteTarget } from '@/screens/routes';
import type { RecordView } from '@/sync/view/OptimisticView';

/** Returns the record whose label or NFC tag holds `url`. */
export function findLinkMatch(view: RecordView, url: string): CodeMatch | undefined {
  return resolveCode(view.getIndex(CodeIndex), { text: url, format: 'qr' })[0];
}

/** Returns the screen that `url` opens, from local data alone. A badge and an unknown code have none. */
export function getLinkTarget(view: RecordView, url: string): RouteTarget | null {
  const recordLink = parseRecordLink(url);
  const collection = COLLECTION_NAMES.find((name) => name === recordLink?.collection);
  if (recordLink && collection) return getRecordTarget(collection, recordLink.id);
  const match = findLinkMatch(view, url);
  const pool = match && findMatchedPool(view, match);
  if (pool) return ['Pool', { poolId: pool.id, asksQuantity: true }];
  if (match?.type === 'item') return ['Item', { itemId: match.id }];
  return match && match.type !== 'user' ? getRecordTarget(LABEL_COLLECTIONS[match.type], match.id) : null;
}
