import { union } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { SearchableList } from '@/components/layout/SearchableList';
import { listAlertedHolders, type CardHolder } from '@/domain/certifications/cardHolders';

import { CardHolderCard } from './CardHolderCard';
import { useCardHolders } from './useCardHolders';

function getSearchText({ user }: CardHolder): string {
  return user.displayName;
}

export function CrewCertificationsScreen() {
  const { t } = useTranslation();
  const holders = useCardHolders();
  const sortedHolders = useMemo(() => union(listAlertedHolders(holders), holders), [holders]);
  return (
    <Screen title={t('certifications.crew')} isScrollable={false}>
      <SearchableList
        rows={sortedHolders}
        getSearchText={getSearchText}
        renderRow={(holder) => <CardHolderCard holder={holder} />}
      />
    </Screen>
  );
}
