import MapIcon from 'lucide-react-native/icons/map';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/cards/ListCard';
import { EmptyState } from '@/components/feedback/EmptyState';
import { CardList } from '@/components/layout/CardList';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { Screen } from '@/components/layout/Screen';
import { sortByText } from '@/domain/text';
import { useRecord, useRecordQuery } from '@/hooks/data/useRecords';
import { formatRevision } from '@/lib/formatRevision';
import type { ScreenProps } from '@/screens/routes';

import { OpenTaskCountPill } from './OpenTaskCountPill';

export function ProjectScreen({ navigation, route }: ScreenProps<'Project'>) {
  const { t } = useTranslation();
  const project = useRecord('projects', route.params.projectId);
  const jobsite = useRecord('places', project?.jobsitePlaceId);
  const sheets = useRecordQuery('planSheets', 'projectId', route.params.projectId);
  const sortedSheets = useMemo(() => sortByText(sheets, (sheet) => sheet.title), [sheets]);
  if (!project) return <MissingRecordScreen title={t('projects.project')} />;
  return (
    <Screen title={project.name} subtitle={jobsite?.name} isScrollable={false}>
      <CardList
        data={sortedSheets}
        renderItem={({ item: sheet }) => (
          <ListCard
            icon={MapIcon}
            title={sheet.title}
            subtitle={sheet.revisionDate ? formatRevision(t, sheet) : undefined}
            pills={<OpenTaskCountPill sheets={[sheet]} />}
            onPress={() => navigation.navigate('PlanSheet', { sheetId: sheet.id })}
          />
        )}
        ListEmptyComponent={
          <EmptyState icon={MapIcon} title={t('projects.noSheets')} message={t('projects.noSheetsHint')} />
        }
      />
    </Screen>
  );
}
