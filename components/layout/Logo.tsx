import { Path, Svg } from 'react-native-svg';

import { LOGO } from '@/components/theme/logo';
import { colors } from '@/components/theme/tokens';

export function Logo({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${LOGO.size} ${LOGO.size}`} aria-hidden>
      <Path d={LOGO.tagPath} fill={colors.accent} fillRule="evenodd" />
      <Path
        d={LOGO.checkPath}
        fill="none"
        stroke={colors.navy}
        strokeWidth={LOGO.checkStrokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
