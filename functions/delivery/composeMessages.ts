import type { TFunction } from 'i18next';

import { formatInviteUrl } from '@/domain/auth/inviteLinks';
import type { Company } from '@/domain/company/types';
import type { Notification } from '@/domain/notifications/types';
import { formatAddress, isEmailAddress } from '@/domain/people/addresses';
import { INVITE_LIFETIME_DAYS } from '@/domain/people/invites';
import type { AddressChange, Invite, Locale } from '@/domain/people/types';
import { formatDigestSections } from '@/lib/formatDigest';
import { formatNotification } from '@/lib/formatMessages';
import { getTranslator } from '@/locales/translator';

import type { EmailMessage } from './EmailSender';
import { toInertText } from './toInertText';

interface NotificationRecipient {
  address: string;
  locale: Locale;
}

function formatTargetUrl(linkHost: string, { targetType, targetId }: Notification): string {
  return `https://${linkHost}/r/${targetType}/${targetId}`;
}

function formatSubject(t: TFunction, [firstNotification, ...others]: readonly Notification[]): string {
  const title = firstNotification ? toInertText(formatNotification(t, firstNotification).title) : '';
  return others.length > 0 ? t('notifications.email.subject', { title, count: others.length }) : title;
}

/** Returns one email for all of `notifications`, each with a link to its record. */
export function composeNotificationEmail(
  linkHost: string,
  recipient: NotificationRecipient,
  notifications: readonly Notification[],
): EmailMessage {
  const t = getTranslator(recipient.locale);
  const entries = notifications.map((notification) => {
    const sections =
      notification.kind === 'digest'
        ? formatDigestSections(t, notification.params)
        : [formatNotification(t, notification)];
    const paragraphs = sections.map(({ title, detail }) =>
      [title, detail].filter(Boolean).map(toInertText).join('\n'),
    );
    return `${paragraphs.join('\n\n')}\n${formatTargetUrl(linkHost, notification)}`;
  });
  return {
    to: recipient.address,
    subject: formatSubject(t, notifications),
    text: [...entries, t('notifications.email.footer')].join('\n\n'),
  };
}

/** Returns one SMS for all of `notifications`, with a link to the record of the first. */
export function composeNotificationSms(
  linkHost: string,
  recipient: NotificationRecipient,
  notifications: readonly Notification[],
): EmailMessage {
  const t = getTranslator(recipient.locale);
  const subject = formatSubject(t, notifications);
  const [url] = notifications.map((notification) => formatTargetUrl(linkHost, notification));
  return { to: recipient.address, subject, text: t('reminders.sms', { subject, url }) };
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
