import Clock from 'lucide-react-native/icons/clock';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Button } from '@/components/forms/Button';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { Screen } from '@/components/layout/Screen';
import { listExpectedTools, MAX_EXPECTED_TOOL_COUNT } from '@/domain/counts/tally';
import { useRecord, useRecordSelector } from '@/hooks/data/useRecords';
import { formatDateTime } from '@/lib/formatTime';
import type { ScreenProps } from '@/screens/routes';

import { LiveCount } from './LiveCount';
import type { CountRoutes } from './routes';
import { useCountDraft } from './useCountDraft';

function PlaceCount({ placeId, method }: CountRoutes['Count']) {
  const { t } = useTranslation();
  const place = useRecord('places', placeId);
  const isTooLarge = useRecordSelector(
    useCallback((view) => listExpectedTools(view, placeId).length > MAX_EXPECTED_TOOL_COUNT, [placeId]),
  );
  const { draft, isStale, isActive, resumeCount, restartCount } = useCountDraft(placeId, method);
  if (!place) return <MissingRecordScreen title={t('counts.title')} />;
  if (draft && !isStale && !isTooLarge) {
    return <LiveCount place={place} draft={draft} isActive={isActive} onRestart={restartCount} />;
  }
  return (
    <Screen title={t('counts.title')} subtitle={place.name}>
      {isTooLarge && (
        <EmptyState
          icon={LayoutGrid}
          tone="warning"
          title={t('counts.tooLarge')}
          message={t('counts.tooLargeHint', { maximum: MAX_EXPECTED_TOOL_COUNT })}
        />
      )}
      {draft && !isTooLarge && (
        <EmptyState
          icon={Clock}
          tone="warning"
          title={t('counts.stale')}
          message={t('counts.staleHint', { time: formatDateTime(t, draft.updatedAt) })}
        >
          <Button label={t('counts.startOver')} onPress={restartCount} />
          <Button variant="secondary" label={t('counts.continue')} onPress={resumeCount} />
        </EmptyState>
      )}
    </Screen>
  );
}

export function CountScreen({ route }: ScreenProps<'Count'>) {
  return <PlaceCount key={route.params.placeId} {...route.params} />;
}
