import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';

import { tones, type Tone } from '@/components/theme/tokens';
import { toneStyles } from '@/components/theme/toneStyles';
import type { GlyphProps } from '@/components/theme/tradeIcons';

interface IconTileProps {
  icon: ComponentType<GlyphProps>;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon: TileIcon, tone = 'brand', size = 44 }: IconTileProps) {
  return (
    <View style={[styles.tile, toneStyles[tone], { width: size, height: size, borderRadius: size * 0.27 }]}>
      <TileIcon size={size / 2} color={tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
