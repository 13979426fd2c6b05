import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { mapValues } from 'es-toolkit';
import Svg, { Path } from 'react-native-svg';

import { DRILL_PATH, TRADE_GLYPHS } from './tradeGlyphs';

export interface GlyphProps {
  size: number;
  color: string;
}

/** These glyphs have a wider margin than Lucide's. */
const GLYPH_SCALE = 1.25;

function DrillIcon({ size, color }: GlyphProps) {
  return (
    <Svg width={size * GLYPH_SCALE} height={size * GLYPH_SCALE} viewBox="0 0 24 24">
      <Path d={DRILL_PATH} fill={color} />
    </Svg>
  );
}

export const TRADE_ICONS = {
  drill: DrillIcon,
  ...mapValues(
    TRADE_GLYPHS,
    (name) =>
      function TradeIcon({ size, color }: GlyphProps) {
        return <MaterialCommunityIcons aria-hidden name={name} size={size * GLYPH_SCALE} color={color} />;
      },
  ),
};
