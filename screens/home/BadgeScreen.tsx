import { useTranslation } from 'react-i18next';

import { QrLabel } from '@/components/cards/QrLabel';
import { Notice } from '@/components/feedback/Notice';
import { Screen } from '@/components/layout/Screen';
import { formatLabelUrl } from '@/domain/codes/labelCodes';
import { useCompany, useCurrentUser } from '@/hooks/data/useRecords';
import { useServices } from '@/hooks/useServices';

export function BadgeScreen() {
  const { t } = useTranslation();
  const { linkHost } = useServices();
  const company = useCompany();
  const user = useCurrentUser();
  return (
    <Screen title={t('home.myBadge')} subtitle={company.name}>
      <QrLabel
        text={formatLabelUrl(linkHost, 'user', user.badgeCode)}
        title={user.displayName}
        subtitle={`${t(`roles.${user.role}`)} · ${user.badgeCode}`}
        size={250}
      />
      <Notice tone="brand" message={t('badge.hint')} />
    </Screen>
  );
}
