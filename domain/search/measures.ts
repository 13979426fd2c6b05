/** Each unit's other spellings, in English and Spanish. */
const UNIT_SPELLINGS: Record<string, string> = {
  in: `" '' inch inches plg pulg pulgada pulgadas`,
  ft: `' foot feet pie pies`,
  v: 'volt volts voltios',
  w: 'watt watts vatios',
  amp: 'amps amperes amperios',
  lb: 'lbs pound pounds libra libras',
  gal: 'gallon gallons galon galones',
  ton: 'tons tonelada toneladas',
  m: 'metro metros',
  mm: '',
  cm: '',
  ah: '',
  hp: '',
  kw: '',
};

const unitsBySpelling = new Map(
  Object.entries(UNIT_SPELLINGS).flatMap(([unit, spellings]) =>
    `${spellings} ${unit}`
      .trim()
      .split(' ')
      .map((spelling) => [spelling, unit] as const),
  ),
);

/** The fractions of an inch. A date and a cable's "12/2" are plain numbers. */
export const FRACTION_PATTERN = String.raw`(?:1/2|[13]/4|[1357]/8|\d?[13579]/(?:16|32|64))(?![\d/])`;

const VULGAR_FRACTION = /[¼-¾⅐-⅞]/g;
const THOUSANDS_SEPARATOR = /(?<=\d),(?=\d{3}(?!\d))/g;
const DECIMAL_QUARTERS = /(?<![\w./-])0?(\d{0,2})\.(25|5|75)(?![\d.])/g;
const FRACTIONS_BY_DECIMALS = { 25: '1/4', 5: '1/2', 75: '3/4' };
const MIXED_NUMBER = new RegExp(String.raw`(?<![\w./#-])(\d{1,2})[ -]+(${FRACTION_PATTERN})`, 'g');
/** An x may touch a measure, as in 6ftx8ft, and "w/" is "with". */
const NUMBER_AND_UNIT =
  /(?<![a-wyz\d]|[a-z]-)(\d+)(?:\.0)?[ -]?("|''|'(?!s\b)|(?!w\/)[a-wyz]+(?![a-wyz\d]|x[a-z]))/g;

/** Gives each measure in `foldedText` one spelling without spaces: `1½"` and `1.5 inch` become `1+1/2in`. */
export function normalizeMeasures(foldedText: string): string {
  return foldedText
    .replace(VULGAR_FRACTION, (fraction) => ` ${fraction.normalize('NFKD')}`)
    .replaceAll('\u2044', '/')
    .replace(MIXED_NUMBER, '$1+$2')
    .replace(THOUSANDS_SEPARATOR, '')
    .replace(
      DECIMAL_QUARTERS,
      (_text, integerPart: string, decimals: `${keyof typeof FRACTIONS_BY_DECIMALS}`) =>
        `${integerPart && `${integerPart}+`}${FRACTIONS_BY_DECIMALS[decimals]}`,
    )
    .replace(NUMBER_AND_UNIT, (text, digits: string, spelling: string) => {
      const unit = unitsBySpelling.get(spelling);
      return unit ? `${digits}${unit} ` : text;
    });
}

export function isUnit(token: string): boolean {
  return unitsBySpelling.get(token) === token;
}

/** Lists the units that have a spelling which starts with `prefix`. */
export function listUnitsByPrefix(prefix: string): string[] {
  return Array.from(unitsBySpelling).flatMap(([spelling, unit]) => (spelling.startsWith(prefix) ? unit : []));
}
