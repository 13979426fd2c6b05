import { uniq } from 'es-toolkit';

import { satisfiesConditions } from './needles';
import type { SearchPass } from './types';

/** More than the needles of one query, most of which the next keystroke looks up again. */
const MAX_CACHED_NEEDLE_COUNT = 32;

/** The search text is in parts, so that entries share the strings that repeat. The first two are primary. */
export interface TextEntry {
  nameText: string;
  codeText: string;
  categoryText: string;
  locationText: string;
}

/** The distinct texts of a block's entries, joined. */
class BlockText {
  private readonly text: string;
  private readonly resultsByNeedle = new Map<string, boolean>();

  constructor(entries: readonly TextEntry[], parts: readonly (keyof TextEntry)[]) {
    this.text = parts.map((part) => uniq(entries.map((entry) => entry[part])).join('')).join('');
  }

  containsNeedle(needle: string): boolean {
    let isFound = this.resultsByNeedle.get(needle);
    if (isFound === undefined) {
      if (this.resultsByNeedle.size >= MAX_CACHED_NEEDLE_COUNT) this.resultsByNeedle.clear();
      // A scan stops at each occurrence of the needle's first character, and a space is the most frequent one.
      isFound = this.text.includes(needle.trimStart()) && this.text.includes(needle);
      this.resultsByNeedle.set(needle, isFound);
    }
    return isFound;
  }
}

interface Block<Entry> {
  entries: Entry[];
  /** Null after a change, until the next search. */
  texts: { primary: BlockText; secondary: BlockText } | null;
}

function canBlockMatch(block: Block<TextEntry>, { conditions, isPrimaryOnly }: SearchPass): boolean {
  if (conditions.length === 0) return true;
  const { primary, secondary } = (block.texts ??= {
    primary: new BlockText(block.entries, ['nameText', 'codeText']),
    secondary: new BlockText(block.entries, ['categoryText', 'locationText']),
  });
  const containsNeedle = (needle: string) =>
    primary.containsNeedle(needle) || (!isPrimaryOnly && secondary.containsNeedle(needle));
  return conditions.every((needles) => needles.some(containsNeedle));
}

function isEntryMatch(entry: TextEntry, { conditions, isPrimaryOnly }: SearchPass): boolean {
  const secondaryText = isPrimaryOnly ? '' : entry.categoryText + entry.locationText;
  return satisfiesConditions(entry.nameText + entry.codeText + secondaryText, conditions);
}

/**
 * Entries in sorted blocks. A change touches one block. A search stops at its limit, and skips a block that
 * lacks a term with one native substring scan instead of one interpreted call per entry.
 */
export class SortedTextIndex<Entry extends TextEntry> {
  private readonly blocks: Block<Entry>[] = [{ entries: [], texts: null }];
  /** For each block but the last, an entry that none of its entries follows. It may have been removed since. */
  private readonly upperBounds: Entry[] = [];

  /** `isBefore` must be a strict total order. */
  constructor(
    private readonly isBefore: (entry: Entry, otherEntry: Entry) => boolean,
    private readonly maxBlockSize = 256,
  ) {}

  addEntry(entry: Entry): void {
    const { entries, blockIndex } = this.invalidateBlock(entry);
    entries.splice(this.findLowerBound(entries, entry), 0, entry);
    if (entries.length <= this.maxBlockSize) return;
    this.blocks.splice(blockIndex + 1, 0, { entries: entries.splice(this.maxBlockSize / 2), texts: null });
    this.upperBounds.splice(blockIndex, 0, ...entries.slice(-1));
  }

  /** `entry` must be in the index. */
  removeEntry(entry: Entry): void {
    const { entries, blockIndex } = this.invalidateBlock(entry);
    entries.splice(entries.indexOf(entry), 1);
    if (entries.length > 0 || blockIndex === this.upperBounds.length) return;
    this.blocks.splice(blockIndex, 1);
    this.upperBounds.splice(blockIndex, 1);
  }

  /** Returns, in order, the first `limit` entries that `pass` finds and that satisfy `isIncluded`. */
  findEntries(pass: SearchPass, isIncluded: (entry: Entry) => boolean, limit: number): Entry[] {
    const matches: Entry[] = [];
    for (const block of this.blocks) {
      if (matches.length >= limit) break;
      if (!canBlockMatch(block, pass)) continue;
      for (const entry of block.entries) {
        if (matches.length >= limit) return matches;
        if (isEntryMatch(entry, pass) && isIncluded(entry)) matches.push(entry);
      }
    }
    return matches;
  }

  /** Drops the joined texts of the block in which `entry` belongs, and returns that block's entries and index. */
  private invalidateBlock(entry: Entry) {
    const blockIndex = this.findLowerBound(this.upperBounds, entry);
    const block = this.blocks[blockIndex] as Block<Entry>;
    block.texts = null;
    return { entries: block.entries, blockIndex };
  }

  /** Returns the number of `sortedEntries` that are before `entry`. */
  private findLowerBound(sortedEntries: readonly Entry[], entry: Entry): number {
    const { isBefore } = this;
    let low = 0;
    let high = sortedEntries.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (isBefore(sortedEntries[middle] as Entry, entry)) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
