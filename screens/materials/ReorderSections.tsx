import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PreviewSection } from '@/components/layout/PreviewSection';

import { ReorderCard } from './ReorderCard';
import { useReorders } from './useReorders';

/** Home's reorder drafts and incoming deliveries. */
export function ReorderSections() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const drafts = useReorders('draft');
  const deliveries = useReorders('ordered');
  const openDrafts = () => navigation.navigate('Reorders');
  return (
    <>
      <PreviewSection
        title={t('reorders.draft.title')}
        rows={drafts}
        renderRow={(reorder) => <ReorderCard reorder={reorder} onPress={openDrafts} />}
        onSeeAll={openDrafts}
      />
      <PreviewSection
        title={t('reorders.ordered.title')}
        rows={deliveries}
        renderRow={(reorder) => (
          <ReorderCard
            reorder={reorder}
            onPress={() => navigation.navigate('ReceiveStock', { itemId: reorder.itemId })}
          />
        )}
        onSeeAll={() => navigation.navigate('Reorders', { reorderState: 'ordered' })}
      />
    </>
  );
}
