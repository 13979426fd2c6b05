export interface TextEntry {
  /** Unique, and compared by code unit. */
  sortKey: string;
  /** Folded text in which terms are looked up. */
  text: string;
}

interface Block<Entry> {
  entries: Entry[];
  /** The texts of all entries, joined. Null after a change, until the next search. */
  text: string | null;
}

/** Returns the first index in [0, `length`] whose key is not below `sortKey`. */
function findLowerBound(
  length: number,
  getKey: (index: number) => string | undefined,
  sortKey: string,
): number {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((getKey(middle) ?? '') < sortKey) low = middle + 1;
    else high = middle;
  }
  return low;
}

function containsTerms(text: string, terms: readonly string[]): boolean {
  return terms.every((term) => text.includes(term));
}

/**
 * Entries in sorted blocks. A change touches one block. A search stops at its limit, and skips a block that
 * lacks a term with one native substring scan instead of one interpreted call per entry.
 */
export class SortedTextIndex<Entry extends TextEntry> {
  private readonly blocks: Block<Entry>[] = [];

  constructor(private readonly maxBlockSize = 128) {}

  addEntry(entry: Entry): void {
    const { block, blockIndex, entryIndex } = this.locateKey(entry.sortKey);
    if (!block) {
      this.blocks.push({ entries: [entry], text: null });
      return;
    }
    block.entries.splice(entryIndex, 0, entry);
    block.text = null;
    if (block.entries.length > this.maxBlockSize) {
      this.blocks.splice(blockIndex + 1, 0, {
        entries: block.entries.splice(this.maxBlockSize / 2),
        text: null,
      });
    }
  }

  /** `entry` must be in the index. */
  removeEntry(entry: Entry): void {
    const { block, blockIndex, entryIndex } = this.locateKey(entry.sortKey);
    if (!block) return;
    block.entries.splice(entryIndex, 1);
    block.text = null;
    if (block.entries.length === 0) this.blocks.splice(blockIndex, 1);
  }

  /** Returns, in order, the first `limit` entries that contain every term and satisfy `isIncluded`. */
  findEntries(terms: readonly string[], isIncluded: (entry: Entry) => boolean, limit: number): Entry[] {
    const matches: Entry[] = [];
    for (const block of this.blocks) {
      if (matches.length >= limit) break;
      if (terms.length > 0) {
        block.text ??= block.entries.map((entry) => entry.text).join('\n');
        if (!containsTerms(block.text, terms)) continue;
      }
      for (const entry of block.entries) {
        if (matches.length >= limit) return matches;
        if (containsTerms(entry.text, terms) && isIncluded(entry)) matches.push(entry);
      }
    }
    return matches;
  }

  private locateKey(sortKey: string) {
    const { blocks } = this;
    const blockIndex = findLowerBound(
      blocks.length - 1,
      (index) => blocks[index]?.entries.at(-1)?.sortKey,
      sortKey,
    );
    const block = blocks[blockIndex];
    const entries = block?.entries ?? [];
    return {
      block,
      blockIndex,
      entryIndex: findLowerBound(entries.length, (index) => entries[index]?.sortKey, sortKey),
    };
  }
}
