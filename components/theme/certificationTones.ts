import type { ListedCardStatus } from '@/domain/certifications/certificationStatus';

import type { Tone } from './tokens';

export const CERTIFICATION_TONES: Record<ListedCardStatus, Tone> = {
  pending: 'info',
  valid: 'success',
  due_soon: 'warning',
  expired: 'danger',
  rejected: 'danger',
  revoked: 'danger',
  replaced: 'neutral',
};
