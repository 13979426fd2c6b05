import { CircleCheck, CircleMinus, Info, OctagonAlert, TriangleAlert, type LucideIcon } from 'lucide-react';

import type { Tone } from '@/components/theme/tokens';

export const TONE_ICONS: Record<Tone, LucideIcon> = {
  success: CircleCheck,
  warning: TriangleAlert,
  info: Info,
  danger: OctagonAlert,
  neutral: CircleMinus,
  brand: Info,
};
