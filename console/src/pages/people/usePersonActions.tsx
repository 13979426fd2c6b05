import {
  Check,
  Eraser,
  IdCard,
  PackageSearch,
  Pencil,
  QrCode,
  Send,
  Smartphone,
  UserCheck,
  UserX,
  X,
} from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';

import { ConfirmDialog } from '@/console/src/components/Dialog';
import type { OpenDialog } from '@/console/src/hooks/useDialog';
import type { RowAction } from '@/console/src/tables/RowMenu';
import { formatAddress, listAddresses } from '@/domain/people/addresses';
import { canDisableUser } from '@/domain/people/userOperations';
import { useOperation } from '@/hooks/data/useOperation';
import { useCurrentUser } from '@/hooks/data/useRecords';

import { ApproveDialog } from './ApproveDialog';
import { ErasePersonDialog } from './ErasePersonDialog';
import type { Person } from './people';
import { ProfileDialog } from './ProfileDialog';
import { RoleDialog } from './RoleDialog';
import { SideEffectsNotice } from './SideEffectsNotice';

/** Returns a function that lists the office's operations on a person in their current state. */
export function usePersonActions(openDialog: OpenDialog) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const currentUser = useCurrentUser();
  const [resendInvite] = useOperation('resendInvite');
  const [enableUser] = useOperation('enableUser');
  const confirmedOperations = {
    decline: useOperation('declineUser')[0],
    revoke: useOperation('revokeSessions')[0],
    disable: useOperation('disableUser')[0],
  };

  return function listActions(person: Person): (RowAction | false)[] {
    const { id: userId, displayName: name, state } = person;
    const [address] = listAddresses(person).map(formatAddress);
    const savedOptions = { successText: t('console.common.saved') };
    const editRole = () => openDialog((props) => <RoleDialog person={person} {...props} />);
    const profileAction = {
      label: t('console.people.editProfile'),
      icon: Pencil,
      onSelect: () => openDialog((props) => <ProfileDialog person={person} {...props} />),
    };

    function createConfirmedAction(
      kind: keyof typeof confirmedOperations,
      icon: RowAction['icon'],
    ): RowAction {
      const label = t(`console.people.${kind}.action`);
      const localText = state === 'joined' ? t('console.people.accessNotEnded', { name }) : undefined;
      const onSelect = () =>
        openDialog((props) => (
          <ConfirmDialog
            title={t(`console.people.${kind}.title`, { name })}
            message={t(`console.people.${kind}.message`)}
            confirmLabel={label}
            onConfirm={() => confirmedOperations[kind]({ userId }, { ...savedOptions, localText })}
            {...props}
          >
            {kind === 'disable' && <SideEffectsNotice user={person} changes={{ status: 'disabled' }} />}
          </ConfirmDialog>
        ));
      return { label, icon, isDestructive: true, onSelect };
    }

    if (state === 'pending')
      return [
        {
          label: t('console.people.approve'),
          icon: Check,
          onSelect: () => openDialog((props) => <ApproveDialog person={person} {...props} />),
        },
        createConfirmedAction('decline', X),
      ];
    if (state === 'disabled')
      return [
        !person.erasureScope && profileAction,
        {
          label: t('console.reports.recovery.title'),
          icon: PackageSearch,
          onSelect: () => navigate('/reports/recovery'),
        },
        !person.erasureScope && {
          label: t('console.people.enable'),
          icon: UserCheck,
          onSelect: () => enableUser({ userId }, savedOptions),
        },
        person.erasureScope !== 'dataAndName' && {
          label: t(person.erasureScope ? 'erasure.person.nameAction' : 'erasure.person.action'),
          icon: Eraser,
          isDestructive: true,
          onSelect: () => openDialog((props) => <ErasePersonDialog person={person} {...props} />),
        },
      ];
    return [
      profileAction,
      { label: t('console.people.changeRole'), icon: IdCard, onSelect: editRole },
      state !== 'joined' &&
        !!address && {
          label: t('console.people.sendInvite'),
          icon: Send,
          onSelect: () =>
            resendInvite({ userId }, { successText: t('console.people.inviteSent', { address }) }),
        },
      {
        label: t('signatures.printBadge'),
        icon: QrCode,
        onSelect: () => navigate('/labels?type=user', { state: [userId] }),
      },
      state === 'joined' && createConfirmedAction('revoke', Smartphone),
      canDisableUser(currentUser, userId) && createConfirmedAction('disable', UserX),
    ];
  };
}
