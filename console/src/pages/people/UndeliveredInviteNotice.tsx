import { Button } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/console/src/components/Notice';
import { formatAddress } from '@/domain/people/addresses';
import { findUndeliveredInvite } from '@/domain/people/invites';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { useCurrentMinute } from '@/hooks/interface/useToday';

interface UndeliveredInviteNoticeProps {
  userId: string;
  /** Hides the button, which would send to the stored address. */
  hasUnsavedAddress?: boolean;
}

/** Says why the user's invite was not delivered and offers to send it again. Otherwise it renders nothing. */
export function UndeliveredInviteNotice({ userId, hasUnsavedAddress }: UndeliveredInviteNoticeProps) {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const [resendInvite] = useOperation('resendInvite');
  const invite = useRecordSelector((view) => findUndeliveredInvite(view, userId));
  if (!invite?.deliveryFailureCode) return null;
  const address = formatAddress(invite.address);
  const haveRetriesEnded = invite.deliveryFailureCode === 'send_failed' && invite.expiresAt <= now;
  const reason = haveRetriesEnded ? 'retries_ended' : invite.deliveryFailureCode;
  return (
    <Notice
      tone="warning"
      text={t(`console.people.undeliveredReasons.${reason}`, { address })}
      action={
        !hasUnsavedAddress && (
          <Button
            variant="default"
            onClick={() =>
              resendInvite({ userId }, { successText: t('console.people.inviteSent', { address }) })
            }
          >
            {t('console.people.sendAgain')}
          </Button>
        )
      }
    />
  );
}
