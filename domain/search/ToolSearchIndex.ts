import { isEqual, memoize, sortBy } from 'es-toolkit';

import { normalizeCode } from '@/domain/codes/normalizeCode';
import { listPlaceChain, listPlaceIdsWithin } from '@/domain/places/placeTree';
import { RecordIndex, type RecordChange } from '@/domain/records/RecordIndex';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { RecordKey } from '@/domain/records/types';
import { foldText, splitSearchTerms, toNaturalKey } from '@/domain/text';
import { getResponsibleUserId } from '@/domain/tools/responsibility';
import type { Tool } from '@/domain/tools/types';

import { SortedTextIndex, type TextEntry } from './SortedTextIndex';

const SEPARATORS_AND_PADDING = /[\s\-_./#]+|(?<!\d)0+(?=\d)/g;

export interface ToolSearch {
  query: string;
  limit: number;
  isIncluded?(tool: Tool): boolean;
}

interface ToolEntry extends TextEntry {
  tool: Tool;
  compactAssetNo: string;
}

/** Returns the form that "TL-0417", "tl 417" and "TL0417" share. */
function toCompactAssetNo(foldedText: string): string {
  return foldedText.replace(SEPARATORS_AND_PADDING, '');
}

/**
 * Lists the terms of each pass of a search. Nearly every serial number contains a 2, so for "van 2" the first
 * pass requires the 2 to be a whole word.
 */
function listTermTiers(query: string): string[][] {
  const terms = splitSearchTerms(query);
  const strictTerms = terms.map((term) => term.replace(/^\d+$/, ' $& '));
  return isEqual(strictTerms, terms) ? [terms] : [strictTerms, terms];
}

function isLocationTextChanged({ collection, previous, current }: RecordChange): boolean {
  if (collection === 'users') return previous?.displayName !== current?.displayName;
  return (
    collection === 'places' &&
    (previous?.name !== current?.name ||
      previous?.parentPlaceId !== current?.parentPlaceId ||
      previous?.responsibleUserId !== current?.responsibleUserId)
  );
}

/**
 * Finds tools by name, asset number, serial number, category, responsible person, place and pending destination,
 * ignoring case, accents and word order. Changes only mark tools as stale; the next search indexes those again.
 */
export class ToolSearchIndex extends RecordIndex {
  private readonly textIndex = new SortedTextIndex<ToolEntry>();
  private readonly entriesByToolId = new Map<string, ToolEntry>();
  private readonly entriesByAssetNo = new Map<string, ToolEntry[]>();
  private readonly staleToolIds = new Set<string>();
  // Names repeat, and folding an accented one is a JNI call on Android.
  private readonly foldName = memoize(foldText);
  private readonly getNameKey = memoize(toNaturalKey);
  private readonly getLocationText = memoize((userOrPlaceId: string) =>
    foldText(
      this.source.getRecord('users', userOrPlaceId)?.displayName ??
        listPlaceChain(this.source, userOrPlaceId)
          .map((place) => place.name)
          .join(' '),
    ),
  );

  constructor(source: RecordSource) {
    super(source, ['tools']);
  }

  applyChange(change: RecordChange): boolean {
    if (change.collection === 'tools') this.staleToolIds.add(change.id);
    else if (isLocationTextChanged(change)) this.invalidateLocation(change.id);
    else return false;
    return true;
  }

  /** Results start with the tool whose asset number is the query, then each tier goes by name, retired tools last. */
  searchTools({ query, limit, isIncluded = () => true }: ToolSearch): Tool[] {
    this.completeBuild();
    this.staleToolIds.forEach((toolId) => this.indexTool(toolId));
    this.staleToolIds.clear();

    const assetNoKey = normalizeCode(query);
    const assetNoEntries = sortBy(
      (assetNoKey && this.entriesByAssetNo.get(toCompactAssetNo(foldText(query)))) || [],
      [(entry) => entry.tool.assetNoKey !== assetNoKey, 'sortKey'],
    ).filter((entry) => isIncluded(entry.tool));
    const matches = new Set(assetNoEntries.slice(0, limit));
    for (const terms of listTermTiers(query)) {
      this.textIndex
        .findEntries(terms, (entry) => isIncluded(entry.tool) && !matches.has(entry), limit - matches.size)
        .forEach((entry) => matches.add(entry));
    }
    return Array.from(matches, (entry) => entry.tool);
  }

  protected override indexRecord({ id }: RecordKey): void {
    this.indexTool(id);
  }

  private invalidateLocation(userOrPlaceId: string): void {
    const locationIds = listPlaceIdsWithin(this.source, userOrPlaceId);
    const staleIds = new Set(locationIds.filter((id) => this.getLocationText.cache.delete(id)));
    if (staleIds.size === 0) return;
    this.entriesByToolId.forEach(({ tool }) => {
      if (this.listLocationIds(tool).some((id) => staleIds.has(id))) this.staleToolIds.add(tool.id);
    });
  }

  private listLocationIds(tool: Tool): string[] {
    const destinationId = this.source.getRecord('transferLines', tool.pendingLineId)?.toId ?? null;
    return [getResponsibleUserId(this.source, tool), tool.expectedPlaceId, destinationId].filter(
      (id) => id !== null,
    );
  }

  private indexTool(toolId: string): void {
    const previousEntry = this.entriesByToolId.get(toolId);
    if (previousEntry) this.removeEntry(previousEntry);
    const tool = this.source.getRecord('tools', toolId);
    if (!tool) return;
    const entry = this.createEntry(tool);
    this.textIndex.addEntry(entry);
    this.entriesByToolId.set(toolId, entry);
    this.entriesByAssetNo.set(
      entry.compactAssetNo,
      this.entriesByAssetNo.get(entry.compactAssetNo)?.concat(entry) ?? [entry],
    );
  }

  private removeEntry(entry: ToolEntry): void {
    this.textIndex.removeEntry(entry);
    this.entriesByToolId.delete(entry.tool.id);
    const otherEntries =
      this.entriesByAssetNo.get(entry.compactAssetNo)?.filter((other) => other !== entry) ?? [];
    this.entriesByAssetNo.set(entry.compactAssetNo, otherEntries);
  }

  private createEntry(tool: Tool): ToolEntry {
    const name = this.foldName(tool.name);
    const assetNo = foldText(tool.assetNo);
    const locationTexts = this.listLocationIds(tool).map((id) => this.getLocationText(id));
    const ownTexts = [name, assetNo, foldText(tool.serialNumber ?? ''), this.foldName(tool.category)];
    return {
      tool,
      compactAssetNo: toCompactAssetNo(assetNo),
      // The empty ends put a space on both sides of every word.
      text: [''].concat(ownTexts, locationTexts, '').join(' '),
      sortKey: [
        tool.status === 'retired' ? '1' : '0',
        this.getNameKey(name),
        toNaturalKey(assetNo),
        tool.id,
      ].join('\t'),
    };
  }
}
