import { uniqBy } from 'es-toolkit';

import type { CodeMatch } from '@/domain/codes';
import type { RecordReader } from '@/domain/records/types';

import type { Pool } from './types';

/**
 * Returns the pool of a shelf label or of a unit's own label. That of a retired unit counts too, because the retired
 * record need not be that of the tool that was thrown away.
 */
export function findMatchedPool(reader: RecordReader, { type, id }: CodeMatch): Pool | undefined {
  if (type === 'pool') return reader.getRecord('pools', id);
  if (type !== 'tool') return undefined;
  const tool = reader.getRecord('tools', id) ?? reader.getRecord('retiredLabels', id);
  const pool = reader.getRecord('pools', tool?.poolId);
  return pool?.isDissolved ? undefined : pool;
}

/** Keeps one match per pool, so that a barcode that its units share needs no choice. */
export function mergePoolMatches(reader: RecordReader, matches: readonly CodeMatch[]): CodeMatch[] {
  return uniqBy(matches, (match) => findMatchedPool(reader, match)?.id ?? match.id);
}
