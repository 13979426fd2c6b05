import type { RequestState } from '@/domain/requests/types';

import type { Tone } from './tokens';

export const REQUEST_STATE_TONES: Record<RequestState, Tone> = {
  submitted: 'info',
  approved: 'success',
  partly: 'warning',
  declined: 'danger',
  fulfilled: 'neutral',
  cancelled: 'neutral',
};
