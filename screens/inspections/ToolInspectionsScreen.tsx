import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/cards/ListCard';
import { PhotoStrip } from '@/components/cards/PhotoStrip';
import { StatusPill } from '@/components/cards/StatusPill';
import { ToolListCard } from '@/components/cards/ToolListCard';
import { OlderPageFooter } from '@/components/feedback/OlderPageFooter';
import { UnsyncedMark } from '@/components/feedback/UnsyncedMark';
import { Button } from '@/components/forms/Button';
import { AppText } from '@/components/layout/AppText';
import { CardList } from '@/components/layout/CardList';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Column } from '@/components/layout/Stack';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { getResultAppearance } from '@/components/theme/inspectionTones';
import { listToolInspections } from '@/domain/inspections/dueInspections';
import { canVoidInspection, getCertificateRecord } from '@/domain/inspections/inspectionResults';
import type { Inspection } from '@/domain/inspections/types';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useHistoryLoad, usePendingText } from '@/hooks/data/useHistoryLoad';
import { useInspectionResults, useVoidConfirmation } from '@/hooks/data/useInspectionResults';
import { useCurrentUser, useRecordSelector } from '@/hooks/data/useRecords';
import { useRestoredRecord } from '@/hooks/useRestoredRecord';
import { useServices } from '@/hooks/useServices';
import { formatInspectionAuthors } from '@/lib/formatInspections';
import { formatCalendarDate } from '@/lib/formatTime';
import type { ScreenProps } from '@/screens/routes';

import { ScheduleCard } from './ToolInspectionSection';

function ResultCard({ result, onVoid }: { result: Inspection; onVoid(): void }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  // In the app a manager only reads.
  const canVoid =
    useCanSubmit('recordInspections') && result.voidedAt === null && canVoidInspection(user, result);
  const authors = useRecordSelector((view) => formatInspectionAuthors(t, view, result));
  const certificateRecord = useRecordSelector((view) => getCertificateRecord(view, result));
  const { labelKey, tone } = getResultAppearance(result);
  return (
    <ListCard
      testID="inspection-result"
      title={`${result.scheduleName} · ${formatCalendarDate(t, result.date)}`}
      subtitle={authors}
      pills={
        <>
          <StatusPill label={t(labelKey)} tone={tone} />
          <UnsyncedMark collection="inspections" id={result.id} />
        </>
      }
      trailing={
        canVoid && <Button variant="text" isCompact label={t('inspections.void.action')} onPress={onVoid} />
      }
      footer={
        !!(result.note ?? result.certificate) && (
          <>
            {!!result.note && <AppText>{result.note}</AppText>}
            <PhotoStrip record={certificateRecord} />
          </>
        )
      }
    />
  );
}

function VoidSheet({ result, onClose }: { result: Inspection; onClose(): void }) {
  return <ConfirmSheet {...useVoidConfirmation(result)} isDestructive onClose={onClose} />;
}

/** What an inspector is shown: the tool's identity, its schedules and its results. */
export function ToolInspectionsScreen({ route }: ScreenProps<'ToolInspections'>) {
  const { t } = useTranslation();
  const { toolId } = route.params;
  const [tool, restoration] = useRestoredRecord('tools', toolId);
  const inspections = useRecordSelector((view) => (tool ? listToolInspections(view, tool) : []));
  const { results, pager } = useInspectionResults(useServices().backend, toolId);
  const pendingText = usePendingText(useHistoryLoad().status);
  const [voidedResult, setVoidedResult] = useState<Inspection | null>(null);
  if (!tool) return <MissingRecordScreen title={t('inspections.title')} restoration={restoration} />;
  const serialText = tool.serialNumber && t('inspections.serial', { number: tool.serialNumber });
  return (
    <Screen title={t('inspections.title')} subtitle={tool.assetNo} isScrollable={false}>
      <CardList
        data={results}
        renderItem={({ item }) => <ResultCard result={item} onVoid={() => setVoidedResult(item)} />}
        ListHeaderComponent={
          <Column>
            <ToolListCard
              tool={tool}
              subtitle={compact([tool.assetNo, serialText]).join(' · ')}
              pills={null}
              onPress={undefined}
            />
            {inspections.map((inspection) => (
              <ScheduleCard key={inspection.schedule.id} inspection={inspection} />
            ))}
            <Section title={t('inspections.latestResults')} />
          </Column>
        }
        ListEmptyComponent={<AppText variant="caption">{pendingText ?? t('inspections.noResults')}</AppText>}
        ListFooterComponent={
          <OlderPageFooter
            pager={pager}
            label={t('inspections.olderResults')}
            failureMessage={t('toolCard.historyOffline')}
          />
        }
      />
      {voidedResult && <VoidSheet result={voidedResult} onClose={() => setVoidedResult(null)} />}
    </Screen>
  );
}
