import { useNavigation } from '@react-navigation/native';
import { sortBy } from 'es-toolkit';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useCallback, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { ToolListCard } from '@/components/cards/ToolListCard';
import { EmptyState } from '@/components/feedback/EmptyState';
import { CardList } from '@/components/layout/CardList';
import { PREVIEW_ROW_COUNT } from '@/components/layout/PreviewSection';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { getDueKey, getNoticeEndDate, hasInspectionSchedules } from '@/domain/inspections/dueInspections';
import {
  InspectionDueIndex,
  listInspectionRows,
  type InspectionRow,
} from '@/domain/inspections/InspectionDueIndex';
import { CATALOG_ROLES, hasRole } from '@/domain/roles';
import { listUserTools } from '@/domain/tools/toolScope';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useIndexBuild } from '@/hooks/data/useIndexBuild';
import { useCurrentUser, useRecord, useRecordSelector } from '@/hooks/data/useRecords';
import { useLatch } from '@/hooks/interface/useLatch';
import { useToday } from '@/hooks/interface/useToday';
import type { ScreenProps } from '@/screens/routes';

import { InspectionPill } from './InspectionPill';
import { InspectToolsButton } from './InspectToolsButton';

/** Returns what is failed, overdue or due soon, of the user's tools or all. `rows` has the first `maxCount` of `rowCount`. */
function useDueInspections(isOwn: boolean, maxCount?: number) {
  const user = useCurrentUser();
  const endDate = getNoticeEndDate(useToday());
  return useRecordSelector(
    useCallback(
      (view) => {
        if (!isOwn) {
          const index = view.getIndex(InspectionDueIndex);
          return { rows: index.listRows(endDate, maxCount), rowCount: index.countRows(endDate) };
        }
        const rows = listUserTools(view, user.id)
          .flatMap((tool) => listInspectionRows(view, tool))
          .filter((row) => getDueKey(row) <= endDate);
        return { rows: sortBy(rows, [getDueKey]).slice(0, maxCount), rowCount: rows.length };
      },
      [endDate, isOwn, maxCount, user.id],
    ),
  );
}

function DueInspectionCard({ row }: { row: InspectionRow }) {
  const tool = useRecord('tools', row.toolId);
  if (!tool) return null;
  return (
    <ToolListCard
      tool={tool}
      testID={`inspection-${tool.assetNo}`}
      pills={<InspectionPill inspection={row} hasName />}
    />
  );
}

function DueInspectionsPreview({ isOwn }: { isOwn: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { rows, rowCount } = useDueInspections(isOwn, PREVIEW_ROW_COUNT);
  if (rowCount === 0) return null;
  return (
    <Section
      title={t('inspections.due')}
      count={rowCount}
      action={{
        label: t('common.seeAll'),
        onPress: () => navigation.navigate('DueInspections', isOwn ? { isOwn } : undefined),
      }}
    >
      {rows.map((row) => (
        <DueInspectionCard key={row.id} row={row} />
      ))}
      <InspectToolsButton variant="secondary" />
    </Section>
  );
}

/** Returns whose tools Home lists, if any, and whether that list is ready. */
function useDueSection() {
  const hasSchedules = useRecordSelector(hasInspectionSchedules);
  const isOwn = !hasRole(useCurrentUser(), ...CATALOG_ROLES);
  const needsIndex = hasSchedules && !isOwn;
  return { hasSchedules, isOwn, isReady: useIndexBuild(InspectionDueIndex, needsIndex) || !needsIndex };
}

export function DueInspectionsSection() {
  const { hasSchedules, isOwn, isReady } = useDueSection();
  return hasSchedules && isReady && <DueInspectionsPreview isOwn={isOwn} />;
}

/** A later rebuild of the index hides nothing that is already shown. */
export function DueInspectionsGate({ children }: PropsWithChildren) {
  return useLatch(useDueSection().isReady) && children;
}

export function DueInspectionsScreen({ route }: ScreenProps<'DueInspections'>) {
  const { t } = useTranslation();
  const canRecord = useCanSubmit('recordInspections');
  const { rows } = useDueInspections(route.params?.isOwn ?? false);
  return (
    <Screen title={t('inspections.due')} isScrollable={false} footer={canRecord && <InspectToolsButton />}>
      <CardList
        data={rows}
        renderItem={({ item }) => <DueInspectionCard row={item} />}
        ListEmptyComponent={
          <EmptyState
            icon={CalendarCheck}
            tone="success"
            title={t('inspections.nothingDue')}
            message={t('inspections.nothingDueHint')}
          />
        }
      />
    </Screen>
  );
}
