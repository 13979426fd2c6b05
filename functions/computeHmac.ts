import { createHmac } from 'node:crypto';

import type { ServerContext } from './serverContext';

/** Codes, addresses and client IPs are stored only in this form. */
export function computeHmac({ services }: ServerContext, text: string): string {
  return createHmac('sha256', services.getSettings().signInCodeSecret).update(text).digest('hex');
}
