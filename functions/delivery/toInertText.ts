const LINE_BREAKS_AND_CONTROLS = /[\p{Cc}\p{Zl}\p{Zp}]+/gu;
const FORMAT_CHARACTERS = /\p{Cf}/gu;
/** The dot before a top-level domain, or the first dot of an IPv4 address. */
const HOST_DOT = /(?<=[\p{L}\p{M}\p{N}])[.。．｡](?=\p{L}{2}|\d+\.\d+\.\d)/gu;

/** Returns users' text as one line in which a mail or SMS client finds no link. */
export function toInertText(text: string): string {
  return text
    .replace(FORMAT_CHARACTERS, '')
    .replace(LINE_BREAKS_AND_CONTROLS, ' ')
    .replaceAll('://', '[:]//')
    .replace(HOST_DOT, '[.]');
}
