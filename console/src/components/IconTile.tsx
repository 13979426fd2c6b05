import { Center } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';

import { radii, tones, type Tone } from '@/components/theme/tokens';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon: Icon, tone = 'brand', size = 44 }: IconTileProps) {
  return (
    <Center w={size} h={size} bg={tones[tone].fill} c={tones[tone].text} bdrs={radii.tile} flex="none">
      <Icon size={size / 2} />
    </Center>
  );
}
