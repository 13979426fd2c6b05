import { formatInviteUrl } from '@/domain/auth/inviteLinks';
import type { Company } from '@/domain/company/types';
import type { Notification } from '@/domain/notifications/types';
import { formatAddress, isEmailAddress } from '@/domain/people/addresses';
import { INVITE_LIFETIME_DAYS } from '@/domain/people/invites';
import type { AddressChange, Invite, Locale } from '@/domain/people/types';
import { formatNotification } from '@/lib/formatMessages';
import { getTranslator } from '@/locales/translator';

import type { EmailMessage } from './EmailSender';
import { toInertText } from './toInertText';

/** Returns one email for all of `notifications`, each with a link to its record. */
export function composeNotificationEmail(
  linkHost: string,
  recipient: { email: string; locale: Locale },
  notifications: readonly Notification[],
): EmailMessage {
  const t = getTranslator(recipient.locale);
  const entries = notifications.map((notification) => {
    const { title, detail } = formatNotification(t, notification);
    const url = `https://${linkHost}/r/${notification.targetType}/${notification.targetId}`;
    return [toInertText(title), toInertText(detail), url];
  });
  const title = entries[0]?.[0] ?? '';
  return {
    to: recipient.email,
    subject:
      entries.length > 1 ? t('notifications.email.subject', { title, count: entries.length - 1 }) : title,
    text: [...entries.map((lines) => lines.filter(Boolean).join('\n')), t('notifications.email.footer')].join(
      '\n\n',
    ),
  };
}

/** Returns the invite as an email or, for a phone number, with the shorter text of an SMS. */
export function composeInvite(
  linkHost: string,
  {
    invite,
    company,
    locale,
    inviterName,
    requiresLink,
  }: { invite: Invite; company: Company; locale: Locale; inviterName: string; requiresLink: boolean },
): EmailMessage {
  const t = getTranslator(locale);
  const params = {
    companyName: toInertText(company.name),
    inviterName: toInertText(inviterName),
    url: formatInviteUrl(linkHost, { companyId: company.id, inviteId: invite.id }),
    days: INVITE_LIFETIME_DAYS,
    alternative: requiresLink ? '' : `${t('auth.inviteEmail.alternative')} `,
  };
  return {
    to: invite.address,
    subject: t('auth.inviteEmail.subject', params),
    text: t(isEmailAddress(invite.address) ? 'auth.inviteEmail.body' : 'auth.inviteSms', params),
  };
}

/** Returns the announcement of `change` to one earlier address. The same text serves as an SMS. */
export function composeAddressChange(
  to: string,
  { change, locale, actorName }: { change: AddressChange; locale: Locale; actorName: string },
): EmailMessage {
  const t = getTranslator(locale);
  const text = t(
    change.changedByUserId === change.userId ? 'auth.addressEmail.byUser' : 'auth.addressEmail.byOffice',
    {
      actorName: toInertText(actorName),
      addresses:
        toInertText(change.addresses.map(formatAddress).join(', ')) || t('auth.addressEmail.noAddress'),
    },
  );
  return { to, subject: t('auth.addressEmail.subject'), text };
}
