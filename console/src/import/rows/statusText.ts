import type { ToolCondition } from '@/domain/imports/importedCustody';
import { foldText } from '@/domain/text';

export type StatusMeaning = ToolCondition | 'unknown' | 'usable';

/** Where a row says several things, the first of these wins. */
const MEANINGS_BY_SEVERITY = ['retired', 'missing', 'damaged', 'unknown', 'usable'] as const;

/** Each pattern must match a whole phrase, so that "missing battery" and "not broken" stay unknown. */
const PHRASE_PATTERNS: Record<Exclude<StatusMeaning, 'unknown'>, RegExp[]> = {
  retired: [
    /^(?:retired|archived|disposed|sold|scrap(?:ped)?|junked|written off|off rent)(?: .*)?$/,
    /^(?:retirad[ao]|(?:dad[ao] )?(?:de )?baja|vendid[ao]|desechad[ao]|fin de renta)s?(?: .*)?$/,
  ],
  missing: [
    /^(?:missing|lost|stolen|(?:perdid|extraviad|robad)[ao]s?|faltante)(?: (?:at|by|from|in|on|since|desde|el|en)\b.*)?$/,
  ],
  damaged: [
    /^(?:damaged|broken?|defective|inoperable|(?:danad|descompuest|averiad|rot)[ao]s?)(?: .*)?$/,
    /^(?:(?:needs?|at|in|under|awaiting|(?:in|out|sent) for) )?repairs?$/,
    /^(?:being repaired|red ?tag(?:ged)?|tagged out|do not use|out of (?:order|service))$/,
    /^(?:not working|does(?: not|n'?t) work|no (?:funciona|sirve|usar)|fuera de servicio|(?:en )?reparacion|en (?:el )?taller)$/,
  ],
  usable: [
    /^(?:available|active|ready(?: to deploy)?|deploy(?:ed|able)|checked (?:in|out)|on (?:hand|site|job))$/,
    /^(?:in (?:use|transit|stock|service|custody|storage)|en (?:uso|transito|camino|servicio|bodega|almacen|obra))$/,
    /^(?:assigned|issued|checked out|asignad[ao])(?: (?:to|a) .*)?$/,
    /^(?:ok|okay|(?:like |brand )?new|(?:very )?good|great|fair|excellent|used|works|working|operational)(?: condition| order)?$/,
    /^(?:disponible|(?:activ|nuev|usad|operativ|(?:muy )?buen)[ao]|(?:en )?buen estado|bien|excelente|regular|funciona(?:ndo)?)s?$/,
  ],
};

export function pickSeverestMeaning(meanings: readonly StatusMeaning[]): StatusMeaning {
  return MEANINGS_BY_SEVERITY.find((meaning) => meanings.includes(meaning)) ?? 'usable';
}

function classifyPhrase(phrase: string): StatusMeaning {
  const words = phrase.replace(/[^a-z']+/g, ' ').trim();
  const isMatch = (meaning: StatusMeaning) =>
    meaning !== 'unknown' && PHRASE_PATTERNS[meaning].some((pattern) => pattern.test(words));
  return MEANINGS_BY_SEVERITY.find(isMatch) ?? 'unknown';
}

/** A status is usable only when every part of it is: "used - broken" is damaged, "good, needs cord" unknown. */
export function classifyStatus(text: string): StatusMeaning {
  const phrases = foldText(text.normalize('NFKC'))
    .split(/[,;:/()&+]| (?:-|and|but|y|pero) /)
    .filter((phrase) => /\p{L}/u.test(phrase));
  if (phrases.length === 0 || text.includes('?')) return 'unknown';
  // A hyphen can join the words of one phrase ("red-tagged") or separate two ("used-broken").
  const meanings = phrases.flatMap((phrase) => {
    const meaning = classifyPhrase(phrase);
    return meaning === 'unknown' ? phrase.split('-').map(classifyPhrase) : meaning;
  });
  return pickSeverestMeaning(meanings);
}
