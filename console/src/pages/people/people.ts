import type { Tone } from '@/components/theme/tokens';
import type { DialogProps } from '@/console/src/hooks/useDialog';
import type { Addresses } from '@/domain/people/addresses';
import { getContact } from '@/domain/people/contacts';
import { getInviteState, type InviteState } from '@/domain/people/invites';
import type { User } from '@/domain/people/types';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { Timestamp } from '@/domain/records/types';

export type PersonState = InviteState | Exclude<User['status'], 'active'>;
export type Person = User & Addresses & { state: PersonState };
export type PersonDialogProps = DialogProps & { person: Person };

export const PERSON_STATE_TONES: Record<PersonState, Tone> = {
  pending: 'warning',
  joined: 'success',
  invited: 'info',
  undelivered: 'danger',
  expired: 'warning',
  not_invited: 'neutral',
  disabled: 'neutral',
};

export function listPeople(source: RecordSource, now: Timestamp): Person[] {
  return source.listRecords('users').map((user) => {
    const { email, phone } = getContact(source, user.id);
    return {
      ...user,
      email,
      phone,
      state: user.status === 'active' ? getInviteState(source, user.id, now) : user.status,
    };
  });
}
