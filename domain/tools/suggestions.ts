import { maxBy, orderBy } from 'es-toolkit';

import { foldText } from '@/domain/text';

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
  return (
    series.prefix + String(Number(series.highestCounter) + 1).padStart(series.highestCounter.length, '0')
  );
}

/** Lists the categories in use, the most common first. */
export function listCategories(tools: readonly Pick<Tool, 'category'>[]): string[] {
  const toolCounts = new Map<string, number>();
  for (const { category } of tools) toolCounts.set(category, (toolCounts.get(category) ?? 0) + 1);
  toolCounts.delete('');
  return orderBy(Array.from(toolCounts), [([, toolCount]) => toolCount], ['desc']).map(
    ([category]) => category,
  );
}

/** Returns the known spelling of `typedCategory`, so that "drills" does not become a second "Drills". */
export function matchCategory(categories: readonly string[], typedCategory: string): string {
  return categories.find((category) => foldText(category) === foldText(typedCategory)) ?? typedCategory;
}
