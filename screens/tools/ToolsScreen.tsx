import { useTranslation } from 'react-i18next';

import { ToolListCard } from '@/components/cards/ToolListCard';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { useRecordList } from '@/hooks/data/useRecords';

export function ToolsScreen() {
  const { t } = useTranslation();
  const tools = useRecordList('tools');
  return (
    <Screen title={t('tabs.Tools')} isTab isScrollable={false}>
      <CardList data={tools} renderItem={({ item }) => <ToolListCard tool={item} />} />
    </Screen>
  );
}
