import type { TradeIconName } from '@/domain/tools/tradeIcons';

/** Material Design Icons has no drill. This one is drawn on its grid of 24 units. */
export const DRILL_PATH =
  'M5 3H14A2 2 0 0 1 16 5V9A2 2 0 0 1 14 11H13V13H10.5L9.6 17H12A1 1 0 0 1 13 18V21H3V18A1 1 0 0 1 4 17H4.8L6.2 11H5A2 2 0 0 1 3 9V5A2 2 0 0 1 5 3ZM6 6.25V7.75H11V6.25ZM17 4.5H18.5L20 6.25H23V7.75H20L18.5 9.5H17Z';

/** The names of the other trade icons in Material Design Icons. */
export const TRADE_GLYPHS = {
  circularSaw: 'circular-saw',
  saw: 'hand-saw',
  grinder: 'saw-blade',
  hammer: 'hammer',
  wrench: 'wrench',
  screwdriver: 'screwdriver',
  pliers: 'pliers',
  nailer: 'nail',
  pipe: 'pipe',
  cable: 'cable-data',
  cord: 'power-plug',
  meter: 'meter-electric',
  gauge: 'gauge',
  tapeMeasure: 'tape-measure',
  level: 'spirit-level',
  camera: 'camera',
  ladder: 'ladder',
  lift: 'forklift',
  hoist: 'crane',
  harness: 'carabiner',
  safety: 'hard-hat',
  generator: 'generator-portable',
  battery: 'battery-charging',
  light: 'light-flood-down',
  vacuum: 'vacuum',
  fan: 'fan',
  pump: 'pump',
  welder: 'soldering-iron',
  shovel: 'shovel',
  cart: 'dolly',
  radio: 'radio-handheld',
  toolbox: 'toolbox',
} as const satisfies Record<Exclude<TradeIconName, 'drill'>, string>;
