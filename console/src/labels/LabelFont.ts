import { memoize, sumBy } from 'es-toolkit';
import type { PDFFont } from 'pdf-lib';

const ELLIPSIS = '…';
const MISSING_GLYPH = '□';

/** Fits text to a width in one embedded font. */
export class LabelFont {
  private readonly codePoints: Set<number>;
  // Shaping a whole string is slow, and pdf-lib applies no kerning, so widths add up by character.
  private readonly measureCharacter = memoize((character: string) =>
    this.pdfFont.widthOfTextAtSize(character, 1),
  );

  constructor(readonly pdfFont: PDFFont) {
    this.codePoints = new Set(pdfFont.getCharacterSet());
  }

  /** Returns the width of `text` at font size 1. */
  measureText(text: string): number {
    return sumBy(this.listPrintableCharacters(text), this.measureCharacter);
  }

  /** Breaks `text` into at most `maxLineCount` lines, between words where it can, and cuts off the rest. */
  wrapText(text: string, fontSize: number, maxWidth: number, maxLineCount: number): string[] {
    const lines: string[] = [];
    let characters = this.listPrintableCharacters(text);
    while (characters.length > 0) {
      const fittingCount = this.countFittingCharacters(characters, maxWidth / fontSize);
      if (fittingCount === characters.length) return [...lines, characters.join('')];
      if (lines.length + 1 === maxLineCount) {
        const keptCount = this.countFittingCharacters([ELLIPSIS, ...characters], maxWidth / fontSize) - 1;
        return [...lines, characters.slice(0, keptCount).join('').trimEnd() + ELLIPSIS];
      }
      const spaceIndex = characters.lastIndexOf(' ', fittingCount);
      lines.push(characters.slice(0, spaceIndex > 0 ? spaceIndex : fittingCount).join(''));
      characters = characters.slice(spaceIndex > 0 ? spaceIndex + 1 : fittingCount);
    }
    return lines;
  }

  private listPrintableCharacters(text: string): string[] {
    const visibleText = text
      .normalize('NFC')
      .replace(/[\p{Cf}\p{Variation_Selector}]/gu, '')
      .replace(/[\s\p{Cc}]+/gu, ' ');
    return Array.from(visibleText.trim(), (character) =>
      this.codePoints.has(character.codePointAt(0) ?? 0) ? character : MISSING_GLYPH,
    );
  }

  private countFittingCharacters(characters: readonly string[], maxWidth: number): number {
    let width = 0;
    const overflowIndex = characters.findIndex(
      (character) => (width += this.measureCharacter(character)) > maxWidth,
    );
    return overflowIndex === -1 ? characters.length : Math.max(overflowIndex, 1);
  }
}
