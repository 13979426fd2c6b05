import type { ToolStatus } from '@/domain/tools/types';

import type { Tone } from './tokens';

export const TOOL_STATUS_TONES: Record<ToolStatus, Tone> = {
  available: 'success',
  in_use: 'info',
  in_transit: 'warning',
  damaged: 'danger',
  missing: 'danger',
  retired: 'neutral',
};
