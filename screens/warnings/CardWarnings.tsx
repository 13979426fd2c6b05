import { useNavigation } from '@react-navigation/native';
import IdCard from 'lucide-react-native/icons/id-card';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/components/cards/StatusPill';
import { ToolGroupRow } from '@/components/cards/ToolGroupRow';
import { EmptyState } from '@/components/feedback/EmptyState';
import { CardList } from '@/components/layout/CardList';
import { PreviewSection } from '@/components/layout/PreviewSection';
import { Screen } from '@/components/layout/Screen';
import { listOpenCardWarnings, type OpenCardWarning } from '@/domain/warnings/openCardWarnings';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';

function useOpenCardWarnings(): OpenCardWarning[] {
  const today = useToday();
  return useRecordSelector(useCallback((view) => listOpenCardWarnings(view, today), [today]));
}

function CardWarningRow({
  warning: { tool, quantity, missingQualifications },
}: {
  warning: OpenCardWarning;
}) {
  const { t } = useTranslation();
  return (
    <ToolGroupRow
      tool={tool}
      quantity={quantity}
      testID={`card-warning-${tool.assetNo}`}
      pills={missingQualifications.map(({ type, expiredOn }) => (
        <StatusPill
          key={type}
          tone="warning"
          icon={IdCard}
          label={t(`certifications.gaps.${expiredOn ? 'expired' : 'absent'}`, { type })}
        />
      ))}
    />
  );
}

export function CardWarningsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const warnings = useOpenCardWarnings();
  return (
    <PreviewSection
      title={t('warnings.openTitle')}
      rows={warnings}
      renderRow={(warning) => <CardWarningRow warning={warning} />}
      onSeeAll={() => navigation.navigate('CardWarnings')}
    />
  );
}

export function CardWarningsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('warnings.openTitle')} subtitle={t('warnings.openSubtitle')} isScrollable={false}>
      <CardList
        data={useOpenCardWarnings()}
        renderItem={({ item }) => <CardWarningRow warning={item} />}
        ListEmptyComponent={
          <EmptyState
            icon={IdCard}
            tone="success"
            title={t('warnings.empty')}
            message={t('warnings.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
