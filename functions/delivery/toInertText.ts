import tlds from 'tlds';

const LINE_BREAKS_AND_CONTROLS = /[\p{Cc}\p{Zl}\p{Zp}]+/gu;
const FORMAT_CHARACTERS = /\p{Cf}/gu;
/** The dot after "www", before an encoded label, or after the first number of an IPv4 address. */
const HOST_DOT = /(?<=www)[.。．｡]|(?<=[\p{L}\p{M}\p{N}])[.。．｡](?=xn--|\d+\.\d+\.\d)/giu;
/** A dot inside a word, and the letters after it. A link can end where the script changes from Latin. */
const DOT_BEFORE_LABEL = /(?<=[\p{L}\p{M}\p{N}])[.。．｡](?=(\p{Script=Latin}+|\p{L}{2}))/gu;
const LATIN_LETTER = /\p{Script=Latin}/u;
const TOP_LEVEL_DOMAINS = new Set(tlds);

/** Other scripts may have no spaces, so any of their letters can be the start of a top-level domain. */
function isPossibleDomain(label: string): boolean {
  return !LATIN_LETTER.test(label) || TOP_LEVEL_DOMAINS.has(label.normalize('NFKC').toLowerCase());
}

/** Returns users' text as one line in which a mail or SMS client finds no link. */
export function toInertText(text: string): string {
  return text
    .replace(FORMAT_CHARACTERS, '')
    .replace(LINE_BREAKS_AND_CONTROLS, ' ')
    .replaceAll('://', '[:]//')
    .replace(HOST_DOT, '[.]')
    .replace(DOT_BEFORE_LABEL, (dot, label: string) => (isPossibleDomain(label) ? '[.]' : dot));
}
