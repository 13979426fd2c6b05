import { memoize, once } from 'es-toolkit';

import type { RecordReader } from '@/domain/records/types';
import { foldText } from '@/domain/text';

import { findCategory } from './categories';
import type { Tool } from './types';

/** The keys are stored. Each has its folded English and Spanish terms, of one or two words. */
const TERMS_BY_ICON = {
  drill: [
    'drill, driver, impact, hammerdrill, rotary hammer, rotohammer, screw gun, screwgun',
    'taladro, rotomartillo, atornillador',
  ],
  circularSaw: [
    'circular saw, miter saw, chop saw, table saw, track saw',
    'sierra circular, ingleteadora, tronzadora',
  ],
  saw: [
    'saw, bandsaw, hacksaw, jigsaw, chainsaw, sawzall',
    'sierra, serrucho, segueta, caladora, motosierra',
  ],
  grinder: ['grinder, sander, polisher, blade', 'esmeril, esmeriladora, amoladora, pulidora, lijadora'],
  hammer: [
    'hammer, sledge, sledgehammer, jackhammer, mallet, chisel',
    'martillo, mazo, marro, demoledor, cincel',
  ],
  wrench: ['wrench, ratchet, socket', 'llave, torquimetro, matraca, dado'],
  screwdriver: ['screwdriver, hand tool', 'destornillador, desarmador'],
  pliers: [
    'plier, cutter, crimper, stripper, snip, shear, punch, press',
    'pinza, alicate, cortador, cortadora, ponchadora, prensa, sacabocado',
  ],
  nailer: ['nailer, nail gun, stapler, fastening', 'clavadora, engrapadora, clavo'],
  pipe: [
    'bender, threader, conduit, pipe, drain, plumbing',
    'doblador, dobladora, roscadora, tarraja, tubo, tuberia, plomeria',
  ],
  cable: ['cable, fish tape, puller, tugger, reel, wire', 'guia, jalador, carrete'],
  cord: ['cord, spider box, gfci', 'extension, cordon'],
  meter: [
    'meter, multimeter, tester, testing, test, megger, detector, locator, tracer, analyzer',
    'multimetro, medidor, medicion, probador, amperimetro, pinza amperimetrica',
  ],
  gauge: ['gauge, manifold, manometer, compressor', 'manometro, compresor'],
  tapeMeasure: ['tape, measure, measuring', 'cinta, flexometro'],
  level: ['level, laser, transit, total station, layout', 'nivel'],
  camera: ['camera, imager, borescope', 'camara'],
  ladder: ['ladder, stepladder, scaffold, scaffolding, access', 'escalera, andamio'],
  lift: ['lift, forklift, telehandler', 'elevador, plataforma, montacarga'],
  hoist: [
    'hoist, crane, winch, chain fall, come along, sling, rigging',
    'polipasto, grua, malacate, eslinga',
  ],
  harness: ['harness, lanyard, lifeline, srl, fall protection', 'arnes, anticaida'],
  safety: ['hard hat, helmet, respirator, glove, safety, ppe', 'casco, respirador, guante, seguridad'],
  generator: ['generator, inverter, site power', 'generador, planta'],
  battery: ['battery, batteries, charger', 'bateria, cargador, pila'],
  light: [
    'light, lighting, lamp, flashlight, floodlight, headlamp',
    'luz, luces, lampara, linterna, reflector, iluminacion',
  ],
  vacuum: ['vacuum, vac, dust extractor', 'aspiradora'],
  fan: ['fan, blower, heater, dehumidifier, hvac', 'ventilador, soplador, sopladora, calentador'],
  pump: ['pump, pressure washer, recovery machine', 'bomba, hidrolavadora'],
  welder: ['welder, welding, torch, soldering, heat gun', 'soldadora, soldadura, soplete, cautin'],
  shovel: ['shovel, spade, pickaxe, digger, tamper, compactor', 'pala, pico, compactador, compactadora'],
  cart: [
    'cart, dolly, hand truck, pallet jack, wheelbarrow, trailer',
    'carretilla, carrito, diablito, remolque',
  ],
  radio: ['radio, walkie, tablet, laptop', 'tableta'],
  toolbox: ['toolbox, box, chest', 'caja'],
} as const;

export type TradeIconName = keyof typeof TERMS_BY_ICON;
export const TRADE_ICON_NAMES = Object.keys(TERMS_BY_ICON) as TradeIconName[];

/** What follows names an accessory or a purpose, as in "Drill with 2 batteries". */
const QUALIFIER = /\s(?:(?:with|for|con|para)\s|w\/|[+(])/;

const getTermTables = once(() =>
  ([0, 1] as const).map(
    (languageIndex) =>
      new Map(
        TRADE_ICON_NAMES.flatMap((icon) =>
          TERMS_BY_ICON[icon][languageIndex]
            .split(', ')
            .flatMap((term) => ['', 's', 'es'].map((ending) => [term + ending, icon] as const)),
        ),
      ),
  ),
);

/** Lists the icons that `words` name, in order. A term of two words hides its single words. */
function listNamedIcons(words: readonly string[], iconsByTerm: ReadonlyMap<string, TradeIconName>) {
  const findPair = (index: number) => iconsByTerm.get(`${words[index]} ${words[index + 1]}`);
  return words.flatMap(
    (word, index) => findPair(index) ?? findPair(index - 1) ?? iconsByTerm.get(word) ?? [],
  );
}

/** The noun that says what a thing is comes last in English ("hammer drill") and first in Spanish. */
export const guessTradeIcon = memoize((name: string): TradeIconName | undefined => {
  const words =
    foldText(name)
      .split(QUALIFIER, 1)[0]
      ?.match(/[a-z]+/g) ?? [];
  const [englishIcons, spanishIcons] = getTermTables().map((table) => listNamedIcons(words, table));
  // "Cortador de cable" has a word of both languages, and so has "Extension ladder".
  const isSpanish = getTermTables()[1]?.has(words[0] ?? '') && words[0] !== 'extension';
  return (isSpanish ? undefined : englishIcons?.at(-1)) ?? spanishIcons?.[0];
});

/** Returns the icon that the office picked for the category, or else the one that its name suggests. */
export function getCategoryIcon(reader: RecordReader, name: string): TradeIconName {
  const category = findCategory(reader, name);
  return (
    TRADE_ICON_NAMES.find((icon) => icon === category?.icon) ??
    guessTradeIcon(category?.name ?? name) ??
    'toolbox'
  );
}

export function getToolIcon(reader: RecordReader, tool: Pick<Tool, 'name' | 'category'>): TradeIconName {
  return guessTradeIcon(tool.name) ?? getCategoryIcon(reader, tool.category);
}
