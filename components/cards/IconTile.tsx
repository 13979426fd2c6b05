import { StyleSheet, View } from 'react-native';

import type { Icon } from '@/components/theme/icons';
import { tones, type Tone } from '@/components/theme/tokens';
import { toneStyles } from '@/components/theme/toneStyles';

interface IconTileProps {
  icon: Icon;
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
