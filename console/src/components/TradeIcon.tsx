import {
  mdiBatteryCharging,
  mdiCableData,
  mdiCamera,
  mdiCarabiner,
  mdiCircularSaw,
  mdiCrane,
  mdiDolly,
  mdiFan,
  mdiForklift,
  mdiGauge,
  mdiGeneratorPortable,
  mdiHammer,
  mdiHandSaw,
  mdiHardHat,
  mdiLadder,
  mdiLightFloodDown,
  mdiMeterElectric,
  mdiNail,
  mdiPipe,
  mdiPliers,
  mdiPowerPlug,
  mdiPump,
  mdiRadioHandheld,
  mdiSawBlade,
  mdiScrewdriver,
  mdiShovel,
  mdiSolderingIron,
  mdiSpiritLevel,
  mdiTapeMeasure,
  mdiToolbox,
  mdiVacuum,
  mdiWrench,
} from '@mdi/js';

import { DRILL_PATH } from '@/components/theme/tradeGlyphs';
import type { TradeIconName } from '@/domain/tools/tradeIcons';

/** The paths of the glyphs that the app takes from a font. */
const TRADE_PATHS: Record<TradeIconName, string> = {
  drill: DRILL_PATH,
  circularSaw: mdiCircularSaw,
  saw: mdiHandSaw,
  grinder: mdiSawBlade,
  hammer: mdiHammer,
  wrench: mdiWrench,
  screwdriver: mdiScrewdriver,
  pliers: mdiPliers,
  nailer: mdiNail,
  pipe: mdiPipe,
  cable: mdiCableData,
  cord: mdiPowerPlug,
  meter: mdiMeterElectric,
  gauge: mdiGauge,
  tapeMeasure: mdiTapeMeasure,
  level: mdiSpiritLevel,
  camera: mdiCamera,
  ladder: mdiLadder,
  lift: mdiForklift,
  hoist: mdiCrane,
  harness: mdiCarabiner,
  safety: mdiHardHat,
  generator: mdiGeneratorPortable,
  battery: mdiBatteryCharging,
  light: mdiLightFloodDown,
  vacuum: mdiVacuum,
  fan: mdiFan,
  pump: mdiPump,
  welder: mdiSolderingIron,
  shovel: mdiShovel,
  cart: mdiDolly,
  radio: mdiRadioHandheld,
  toolbox: mdiToolbox,
};

export function TradeIcon({ name }: { name: TradeIconName }) {
  return (
    <svg aria-hidden width={24} height={24} viewBox="0 0 24 24" fill="currentColor" style={{ flex: 'none' }}>
      <path d={TRADE_PATHS[name]} />
    </svg>
  );
}
