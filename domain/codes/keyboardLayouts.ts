import { uniq } from 'es-toolkit';

import { LABEL_CODE_LENGTH, parseLabelUrl, type LabelType } from './labelCodes';

/** A label's URL with any characters for its colon and slashes, after a symbology prefix that may be garbled too. */
const GARBLED_LABEL_URL = new RegExp(
  String.raw`^.{0,3}?HTTPS(?!://)(.?)([^A-Z\d])\2.*\2([A-Z])\2(.{${LABEL_CODE_LENGTH}})$`,
);

/** The characters that arrive, in upper case, and those that the label has instead. */
type KeyMapping = readonly [received: string, printed: string];

const QWERTY_MAPPING: KeyMapping = ['', ''];
const QWERTZ_MAPPING: KeyMapping = ['YZ', 'ZY'];

/** The pairs of layouts that what arrives for ":/" identifies. */
const MAPPINGS_BY_SEPARATORS: Record<string, KeyMapping> = {
  // A US scanner and a Spanish phone.
  'Ñ-': QWERTY_MAPPING,
  // A US scanner and a French phone, and the reverse.
  'M!': [`AQZW?&É"'(-È_ÇÀ`, 'QAWZM1234567890'],
  '.>': ['AQZW:!@#$%^&*()', 'QAWZM1234567890'],
};

/**
 * Lists the labels of ours that the normalised `code` can be, if a handheld scanner sent it with another keyboard
 * layout than the phone's. There are two when the text does not tell whether Y and Z were swapped.
 */
export function listGarbledLabels(code: string): { type: LabelType; code: string }[] {
  const [, colon, slash, pathSegment, receivedCode] = GARBLED_LABEL_URL.exec(code) ?? [];
  if (!receivedCode) return [];
  const mapping = MAPPINGS_BY_SEPARATORS[`${colon}${slash}`];
  const labelCodes = (mapping ? [mapping] : [QWERTY_MAPPING, QWERTZ_MAPPING]).map(([received, printed]) =>
    Array.from(receivedCode, (character) => printed[received.indexOf(character)] ?? character).join(''),
  );
  return uniq(labelCodes).flatMap((labelCode) => parseLabelUrl(`https://${pathSegment}/${labelCode}`) ?? []);
}
