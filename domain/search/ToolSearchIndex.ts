import { compact, memoize } from 'es-toolkit';

import { listPlaceChain, listPlaceIdsWithin } from '@/domain/places/placeTree';
import { RecordIndex, type RecordChange } from '@/domain/records/RecordIndex';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { RecordKey } from '@/domain/records/types';
import { foldText, toNaturalKey } from '@/domain/text';
import { getCategoryName } from '@/domain/tools/categories';
import { getResponsibleUserId } from '@/domain/tools/responsibility';
import type { Tool } from '@/domain/tools/types';

import { planSearch } from './planSearch';
import { formatCodeSearchText } from './searchText';
import { SortedTextIndex, type TextEntry } from './SortedTextIndex';
import { isToolBefore, toSortKey, type SortedTool } from './toolOrder';
import type { SearchCorpus } from './types';
import { Vocabulary } from './Vocabulary';

export interface ToolSearch {
  query: string;
  limit: number;
  isIncluded?(tool: Tool): boolean;
}

interface ToolEntry extends TextEntry, SortedTool {}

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
 * Finds tools by name, make, model, asset number, serial number, barcode, category, responsible person, place and
 * pending destination. Changes only mark tools as stale; the next search indexes those again.
 */
export class ToolSearchIndex extends RecordIndex {
  private readonly textIndex = new SortedTextIndex<ToolEntry>(isToolBefore);
  private readonly entriesByToolId = new Map<string, ToolEntry>();
  protected readonly staleToolIds = new Set<string>();
  private readonly vocabulary = new Vocabulary();
  private readonly corpus: SearchCorpus = {
    vocabulary: this.vocabulary,
    hasMatch: (conditions) => this.textIndex.findEntries({ conditions }, () => true, 1).length > 0,
  };
  private readonly custodyTextsByKey = new Map<string, string>();
  private hasStaleCategories = false;
  private readonly internText = memoize((text: string) => text);
  // Names repeat, and folding an accented one is a JNI call on Android.
  private readonly getNameKey = memoize(toSortKey);
  private readonly getCategoryText = memoize((category: string) =>
    this.indexField(category && getCategoryName(this.source, category)),
  );
  private readonly getLocationText = memoize((userOrPlaceId: string) => {
    const user = this.source.getRecord('users', userOrPlaceId);
    return this.vocabulary.indexFields(
      user ? [user.displayName] : listPlaceChain(this.source, userOrPlaceId).map((place) => place.name),
    );
  });

  constructor(source: RecordSource) {
    super(source, ['tools']);
  }

  applyChange(change: RecordChange): boolean {
    if (change.collection === 'tools') this.staleToolIds.add(change.id);
    else if (change.collection === 'categories') this.hasStaleCategories = true;
    else if (isLocationTextChanged(change)) this.invalidateLocation(change.id);
    else return false;
    return true;
  }

  /** Better matches come first, and equal ones go by name, retired tools last. `isIncluded` only removes results. */
  searchTools({ query, limit, isIncluded = () => true }: ToolSearch): Tool[] {
    this.completeBuild();
    if (this.hasStaleCategories) this.invalidateCategories();
    this.staleToolIds.forEach((toolId) => this.indexTool(toolId));
    this.staleToolIds.clear();

    const matches = new Set<ToolEntry>();
    for (const pass of planSearch(this.corpus, query)) {
      this.textIndex
        .findEntries(pass, (entry) => !matches.has(entry) && isIncluded(entry.tool), limit - matches.size)
        .forEach((entry) => matches.add(entry));
    }
    return Array.from(matches, (entry) => entry.tool);
  }

  protected override indexRecord({ id }: RecordKey): void {
    this.indexTool(id);
  }

  /** Further fields to search. A subclass adds to `staleToolIds` when they change. */
  protected listDetailTexts?(tool: Tool): string[];

  private invalidateCategories(): void {
    this.hasStaleCategories = false;
    this.getCategoryText.cache.clear();
    this.entriesByToolId.forEach(({ tool, categoryText }) => {
      if (categoryText !== this.getCategoryText(tool.category)) this.staleToolIds.add(tool.id);
    });
  }

  private invalidateLocation(userOrPlaceId: string): void {
    this.custodyTextsByKey.clear();
    const locationIds = listPlaceIdsWithin(this.source, userOrPlaceId);
    const staleIds = new Set(locationIds.filter((id) => this.getLocationText.cache.delete(id)));
    if (staleIds.size === 0) return;
    this.entriesByToolId.forEach(({ tool }) => {
      if (this.listLocationIds(tool).some((id) => staleIds.has(id))) this.staleToolIds.add(tool.id);
    });
  }

  private listLocationIds(tool: Tool): string[] {
    const { expectedPlaceId, pendingLineId } = tool;
    const destinationId = pendingLineId && this.source.getRecord('transferLines', pendingLineId)?.toId;
    return compact([getResponsibleUserId(this.source, tool), expectedPlaceId, destinationId]);
  }

  private getCustodyText(tool: Tool): string {
    const { holderUserId, expectedPlaceId, pendingLineId } = tool;
    const key = (holderUserId ?? '') + (expectedPlaceId ?? '');
    let text = pendingLineId ? undefined : this.custodyTextsByKey.get(key);
    if (text === undefined) {
      text = this.listLocationIds(tool)
        .map((id) => this.getLocationText(id))
        .join('');
      if (!pendingLineId) this.custodyTextsByKey.set(key, text);
    }
    return text;
  }

  private indexTool(toolId: string): void {
    const previousEntry = this.entriesByToolId.get(toolId);
    if (previousEntry) this.textIndex.removeEntry(previousEntry);
    const tool = this.source.getRecord('tools', toolId);
    if (!tool) {
      this.entriesByToolId.delete(toolId);
      return;
    }
    const entry = this.createEntry(tool);
    this.textIndex.addEntry(entry);
    this.entriesByToolId.set(toolId, entry);
  }

  private indexField(text: string | null): string {
    return text ? this.vocabulary.indexField(text) : '';
  }

  private createEntry(tool: Tool): ToolEntry {
    const assetNo = foldText(tool.assetNo);
    const numberKey = toNaturalKey(assetNo);
    // An asset number without digits consists of words.
    const assetNoText = numberKey === assetNo ? this.indexField(assetNo) : formatCodeSearchText(assetNo);
    const serialText = tool.serialNumber ? formatCodeSearchText(foldText(tool.serialNumber)) : '';
    const modelText =
      this.indexField(tool.make) + this.indexField(tool.model) + this.indexField(tool.barcode);
    const detailText = this.listDetailTexts ? this.vocabulary.indexFields(this.listDetailTexts(tool)) : '';
    return {
      tool,
      isRetired: tool.status === 'retired',
      nameKey: this.getNameKey(tool.name),
      numberKey,
      nameText: this.internText(this.indexField(tool.name) + modelText),
      // Unlike `+`, `join` returns a flat string, which does not retain its parts.
      codeText: [assetNoText, serialText].join(''),
      categoryText: this.getCategoryText(tool.category),
      locationText: this.getCustodyText(tool) + detailText,
    };
  }
}
