import { z } from 'zod';

import type { Role } from '@/domain/roles';
import { idSchema } from '@/domain/schemas';

const INVITE_PATH = /\/invite\/([\w-]+)\/([\w-]+)/;

export const inviteKeySchema = z.object({ companyId: idSchema, inviteId: idSchema });

/** What an invite link holds. It grants no access: signing in still takes a code sent to the invited address. */
export type InviteKey = z.infer<typeof inviteKeySchema>;

export interface InviteSummary {
  companyName: string;
  role: Role;
  address: string;
}

export function formatInviteUrl(linkHost: string, { companyId, inviteId }: InviteKey): string {
  return `https://${linkHost}/invite/${companyId}/${inviteId}`;
}

export function parseInviteUrl(url: string): InviteKey | null {
  const [, companyId, inviteId] = INVITE_PATH.exec(url) ?? [];
  return inviteKeySchema.safeParse({ companyId, inviteId }).data ?? null;
}
