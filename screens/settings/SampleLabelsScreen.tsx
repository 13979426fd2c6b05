import { useTranslation } from 'react-i18next';

import { QrLabel } from '@/components/cards/QrLabel';
import { Notice } from '@/components/feedback/Notice';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { Touchable } from '@/components/layout/Touchable';
import type { LabelType } from '@/domain/codes/labelCodes';
import { useSampleLabels } from '@/hooks/useSampleLabels';
import { getRecordTarget } from '@/screens/recordRoutes';
import { useOpenRoute } from '@/screens/useOpenRoute';

export function SampleLabelsScreen() {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const labels = useSampleLabels();

  function openLabel(type: LabelType, id: string): void {
    if (type === 'user') return openRoute(['Transfer', { toUserId: id }]);
    const target = getRecordTarget(`${type}s`, id);
    if (target) openRoute(target);
  }

  return (
    <Screen title={t('demo.sampleLabels')} isScrollable={false}>
      <CardList
        data={labels}
        ListHeaderComponent={<Notice tone="brand" message={t('demo.sampleLabelsHint')} />}
        renderItem={({ item: { id, type, url, label, detail } }) => (
          <Touchable aria-label={label} onPress={() => openLabel(type, id)}>
            <QrLabel text={url} title={label} subtitle={detail} size={140} />
          </Touchable>
        )}
      />
    </Screen>
  );
}
