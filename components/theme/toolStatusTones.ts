import type { DisplayStatus } from '@/domain/tools/types';

import type { Tone } from './tokens';

export const TOOL_STATUS_TONES: Record<DisplayStatus, Tone> = {
  available: 'success',
  in_use: 'info',
  in_transit: 'warning',
  damaged: 'danger',
  missing: 'danger',
  retired: 'neutral',
  at_shop: 'warning',
  returned_to_vendor: 'neutral',
};
