import { listNumberReadings, type DecimalSeparator } from '@/domain/numberText';
import { foldText } from '@/domain/text';

const MAX_QUANTITY_TEXT_LENGTH = 60;
const TRAILING_UNIT = /^(.*[\d¼-¾⅐-⅞]) ?(\p{L}[\p{L} ]*|['’"”])\.?$/u;
const FRACTION = /^(?:(\d+)[ -]+)?(\d+)[/⁄]([1-9]\d*)$/;

/** The spellings of each unit that may follow a number, by the unit's abbreviation. */
const UNIT_PATTERNS = Object.entries({
  ea: /^(?:ea|each|x|pcs?|pieces?|units?|pza?s?|piezas?|u|uds?|unidad(?:es)?)$/,
  set: /^(?:sets?|kits?|juegos?|jgos?)$/,
  pr: /^(?:prs?|pairs?|par|pares)$/,
  ft: /^(?:ft|lf|foot|feet|'|pies?)$/,
  in: /^(?:in|inch|inches|"|pulg|pulgadas?)$/,
  yd: /^(?:yds?|yards?|yardas?)$/,
  m: /^(?:m|mts?|meters?|metres?|metros?)$/,
  lb: /^(?:lbs?|pounds?|libras?)$/,
  kg: /^(?:kgs?|kilos?)$/,
  oz: /^(?:oz|ounces?|onzas?)$/,
  gal: /^(?:gals?|gallons?|galon|galones)$/,
  qt: /^(?:qts?|quarts?)$/,
  l: /^(?:l|lts?|liters?|litres?|litros?)$/,
  box: /^(?:bx|box|boxes|cajas?)$/,
  case: /^(?:cs|cases?)$/,
  pack: /^(?:pkg?s?|packs?|paq|paquetes?)$/,
  bag: /^(?:bags?|bolsas?|sacos?|bultos?)$/,
  roll: /^(?:rls?|rolls?|rollos?|coils?)$/,
  reel: /^(?:reels?|spools?|carretes?)$/,
  stick: /^(?:sticks?|lengths?|tramos?)$/,
  sheet: /^(?:sheets?|hojas?|laminas?)$/,
  bundle: /^(?:bdls?|bundles?|atados?)$/,
  tube: /^(?:tubes?|tubos?)$/,
  can: /^(?:cans?|latas?|botes?)$/,
  bottle: /^(?:bottles?|botellas?)$/,
  bucket: /^(?:buckets?|pails?|cubetas?)$/,
});

/** Returns the abbreviation that all spellings of `unit` share, or undefined for an unknown unit. */
export function findUnitKey(unit: string): string | undefined {
  const text = foldText(unit.normalize('NFKC')).replace(/\.$/, '');
  return UNIT_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
}

export function isSameUnit(left: string, right: string): boolean {
  return (findUnitKey(left) ?? foldText(left)) === (findUnitKey(right) ?? foldText(right));
}

/** Splits "500 ft" into its number and its unit. A foot or inch mark becomes its abbreviation. */
export function splitQuantity(text: string): { numberText: string; unit: string | null } {
  const match = text.length > MAX_QUANTITY_TEXT_LENGTH ? null : TRAILING_UNIT.exec(text);
  const [, numberText = text, unit = null] = match ?? [];
  return { numberText, unit: unit && /\P{L}$/u.test(unit) ? (findUnitKey(unit) ?? unit) : unit };
}

/** Lists the values that a decimal number or a fraction, such as "2 1/2" or "2½", can mean. */
export function listQuantityReadings(numberText: string, separator?: DecimalSeparator): number[] {
  const match = FRACTION.exec(numberText.replace(/(?<=\d)(?=[¼-¾⅐-⅞])/, ' ').normalize('NFKC'));
  if (!match) return listNumberReadings(numberText, separator);
  const fraction = Number(match[2]) / Number(match[3]);
  // "12/2" is a size of cable, and "10/10" a count out of a total.
  return fraction < 1 ? [Number((Number(match[1] ?? 0) + fraction).toFixed(3))] : [];
}
