import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/cards/ListCard';
import { EmptyState } from '@/components/feedback/EmptyState';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { PLACE_ICONS } from '@/components/theme/icons';
import type { Project } from '@/domain/projects/types';
import { sortByText } from '@/domain/text';
import { useRecord, useRecordList, useRecordQuery } from '@/hooks/data/useRecords';

import { OpenTaskCountPill } from './OpenTaskCountPill';

function ProjectListCard({ project }: { project: Project }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const jobsite = useRecord('places', project.jobsitePlaceId);
  const sheets = useRecordQuery('planSheets', 'projectId', project.id);
  return (
    <ListCard
      icon={PLACE_ICONS.jobsite}
      title={project.name}
      subtitle={[jobsite?.name, t('projects.sheetCount', { count: sheets.length })]
        .filter(Boolean)
        .join(' · ')}
      pills={<OpenTaskCountPill sheets={sheets} />}
      onPress={() => navigation.navigate('Project', { projectId: project.id })}
    />
  );
}

export function ProjectsScreen() {
  const { t } = useTranslation();
  const projects = useRecordList('projects');
  const sortedProjects = useMemo(() => sortByText(projects, (project) => project.name), [projects]);
  return (
    <Screen title={t('projects.title')} isScrollable={false}>
      <CardList
        data={sortedProjects}
        renderItem={({ item }) => <ProjectListCard project={item} />}
        ListEmptyComponent={
          <EmptyState
            icon={PLACE_ICONS.jobsite}
            title={t('projects.empty')}
            message={t('projects.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
