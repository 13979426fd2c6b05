import { LOGO } from '@/components/theme/logo';
import { colors } from '@/components/theme/tokens';

const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${LOGO.size} ${LOGO.size}">
  <path d="${LOGO.tagPath}" fill="${colors.accent}" fill-rule="evenodd"/>
  <path d="${LOGO.checkPath}" fill="none" stroke="${colors.navy}" stroke-width="${LOGO.checkStrokeWidth}"
    stroke-linecap="round" stroke-linejoin="round"/>
</svg>`;

export const LOGO_URL = `data:image/svg+xml,${encodeURIComponent(LOGO_SVG)}`;
