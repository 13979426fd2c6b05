import { z } from 'zod';

/** Crockford's base 32, which omits I, L, O and U so that a printed code can be typed. */
const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const LABEL_CODE_LENGTH = 10;

export const LABEL_PATH_SEGMENTS = { tool: 't', bin: 'b', kit: 'k', pool: 'p', user: 'u' } as const;
export type LabelType = keyof typeof LABEL_PATH_SEGMENTS;

export const LABEL_COLLECTIONS = {
  tool: 'tools',
  bin: 'bins',
  kit: 'kits',
  pool: 'pools',
  user: 'users',
} as const;
export const LABEL_TYPES = Object.keys(LABEL_PATH_SEGMENTS) as LabelType[];
const LABEL_URL = /^[a-z][a-z0-9+.-]*:\/\/(?:[^/?#]*\/)?([tbkpu])\/([0-9a-z]+)\/?(?:[?#].*)?$/i;

export const labelCodeSchema = z.string().regex(/^[0-9A-Z]{8,32}$/);

/** Returns a code with one character per element of `randomBytes`. */
export function encodeLabelCode(randomBytes: ArrayLike<number>): string {
  return Array.from(randomBytes, (byte) => CODE_ALPHABET[byte % CODE_ALPHABET.length]).join('');
}

/** Returns the label code that a person meant, who may type it in groups and read 0 as O, or 1 as I or L. */
export function correctTypedLabelCode(code: string): string {
  return code.replace(/[\s-]/g, '').replace(/O/g, '0').replace(/[IL]/g, '1');
}

/** Returns the text of a QR label or NFC tag. */
export function formatLabelUrl(linkHost: string, type: LabelType, code: string): string {
  return `https://${linkHost}/${LABEL_PATH_SEGMENTS[type]}/${code}`;
}

/** Parses a label's URL. The host is ignored, so printed labels survive a change of the link host. */
export function parseLabelUrl(text: string): { type: LabelType; code: string } | null {
  const [, segment, code] = LABEL_URL.exec(text) ?? [];
  const type = LABEL_TYPES.find((candidate) => LABEL_PATH_SEGMENTS[candidate] === segment?.toLowerCase());
  return type && code ? { type, code: code.toUpperCase() } : null;
}
