import { maxBy } from 'es-toolkit';

import { normalizeCode } from '@/domain/codes/normalizeCode';
import type { RecordReader } from '@/domain/records/types';

import type { Tool } from './types';

const FIRST_ASSET_NO = 'TL-0001';
/** At most 15 digits, which a number holds exactly. */
const TRAILING_COUNTER = /\d{1,15}$/;

interface AssetSeries {
  prefix: string;
  highestCounter: string;
  toolCount: number;
}

function splitAssetNo(assetNo: string): { prefix: string; counter: string } | null {
  const match = TRAILING_COUNTER.exec(assetNo);
  return match && { prefix: assetNo.slice(0, match.index), counter: match[0] };
}

function advanceCounter(counter: string, offset: number): string {
  return String(Number(counter) + offset).padStart(counter.length, '0');
}

/** Returns the next free number in the series of `previousAssetNoKey`, by default in the company's largest series. */
export function suggestAssetNo(tools: readonly Pick<Tool, 'assetNoKey'>[], previousAssetNoKey = ''): string {
  const seriesByPrefix = new Map<string, AssetSeries>();
  // The previous number counts as used: the server may have refused it before its owner reached this phone.
  for (const { assetNoKey } of [...tools, { assetNoKey: previousAssetNoKey }]) {
    const parts = splitAssetNo(assetNoKey);
    if (!parts) continue;
    const series = seriesByPrefix.get(parts.prefix) ?? {
      prefix: parts.prefix,
      highestCounter: parts.counter,
      toolCount: 0,
    };
    if (Number(parts.counter) > Number(series.highestCounter)) series.highestCounter = parts.counter;
    series.toolCount += 1;
    seriesByPrefix.set(parts.prefix, series);
  }
  const previousParts = splitAssetNo(previousAssetNoKey);
  const series =
    (previousParts && seriesByPrefix.get(previousParts.prefix)) ??
    maxBy(Array.from(seriesByPrefix.values()), (candidate) => candidate.toolCount);
  if (!series) return FIRST_ASSET_NO;
  return series.prefix + advanceCounter(series.highestCounter, 1);
}

/** Lists the `count` free numbers that follow `assetNo`. One without a counter gets the suffixes -2, -3 and so on. */
export function listNextAssetNos(reader: RecordReader, assetNo: string, count: number): string[] {
  const { prefix, counter } = splitAssetNo(assetNo) ?? { prefix: `${assetNo}-`, counter: '1' };
  const assetNos: string[] = [];
  for (let offset = 1; assetNos.length < count; offset += 1) {
    const candidate = prefix + advanceCounter(counter, offset);
    if (reader.queryRecords('tools', 'assetNoKey', normalizeCode(candidate)).length === 0)
      assetNos.push(candidate);
  }
  return assetNos;
}
