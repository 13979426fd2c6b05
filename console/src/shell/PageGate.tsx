import { Lock } from 'lucide-react';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/console/src/components/EmptyState';
import { useDisplayFilter, type DisplayConditions } from '@/hooks/data/useDisplayFilter';
import { useCurrentUser } from '@/hooks/data/useRecords';

/** Replaces a page, with its dialogs, that the user's present role may not use. */
export function PageGate({ conditions, children }: PropsWithChildren<{ conditions: DisplayConditions }>) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const isDisplayed = useDisplayFilter();
  if (isDisplayed(conditions)) return children;
  return (
    <EmptyState
      icon={Lock}
      title={t('common.restrictedTitle')}
      hint={t('common.restrictedHint', { role: t(`roles.${role}`) })}
    />
  );
}
