import { Button, Paper, SimpleGrid } from '@mantine/core';
import { ImageUp, Pencil, Trash2 } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Navigate, useParams } from 'react-router';

import { AddButton } from '@/console/src/components/actionButtons';
import { ConfirmDialog } from '@/console/src/components/Dialog';
import { EmptyState } from '@/console/src/components/EmptyState';
import { Page } from '@/console/src/components/Page';
import { useDialog } from '@/console/src/hooks/useDialog';
import type { PlanSheet } from '@/domain/projects/types';
import { sortByText } from '@/domain/text';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecord, useRecordQuery } from '@/hooks/data/useRecords';

import { ProjectDialog } from './ProjectDialog';
import { SheetCard } from './SheetCard';
import { SheetDialog } from './SheetDialog';

/** Each card downloads its full-size image, and a plan set can have hundreds of sheets. */
const COLLAPSED_SHEET_COUNT = 24;

export function ProjectPage() {
  const { t } = useTranslation();
  const { projectId = '' } = useParams();
  const project = useRecord('projects', projectId);
  const jobsite = useRecord('places', project?.jobsitePlaceId);
  const sheets = useRecordQuery('planSheets', 'projectId', projectId);
  const [deletePlanSheet] = useOperation('deletePlanSheet');
  const [dialog, openDialog] = useDialog();
  const [maxSheetCount, setMaxSheetCount] = useState(COLLAPSED_SHEET_COUNT);
  if (!project) return <Navigate to="/projects" replace />;
  const shownSheets = sortByText(sheets, (sheet) => sheet.title).slice(0, maxSheetCount);

  const editSheet = (sheet?: PlanSheet) =>
    openDialog((props) => <SheetDialog projectId={projectId} sheet={sheet} {...props} />);
  const confirmDeletion = (sheet: PlanSheet) =>
    openDialog((props) => (
      <ConfirmDialog
        title={t('console.common.deleteTitle', { name: sheet.title })}
        message={t('console.projects.deleteSheetHint')}
        confirmLabel={t('console.common.delete')}
        onConfirm={() => deletePlanSheet({ sheetId: sheet.id })}
        {...props}
      />
    ));

  return (
    <Page
      title={project.name}
      description={jobsite?.name}
      parentSection="projects"
      actions={
        <>
          <Button
            variant="default"
            onClick={() => openDialog((props) => <ProjectDialog project={project} {...props} />)}
          >
            {t('console.projects.edit')}
          </Button>
          <AddButton label={t('console.projects.addSheet')} onClick={() => editSheet()} />
        </>
      }
    >
      {sheets.length === 0 && (
        <Paper withBorder py="xl">
          <EmptyState
            icon={ImageUp}
            title={t('console.projects.noSheets')}
            hint={t('console.projects.noSheetsHint')}
          />
        </Paper>
      )}
      <SimpleGrid cols={{ base: 1, xs: 2, lg: 3 }}>
        {shownSheets.map((sheet) => (
          <SheetCard
            key={sheet.id}
            sheet={sheet}
            actions={[
              { label: t('common.edit'), icon: Pencil, onSelect: () => editSheet(sheet) },
              {
                label: t('console.common.delete'),
                icon: Trash2,
                isDestructive: true,
                onSelect: () => confirmDeletion(sheet),
              },
            ]}
          />
        ))}
      </SimpleGrid>
      {shownSheets.length < sheets.length && (
        <Button variant="default" mx="auto" flex="none" onClick={() => setMaxSheetCount(Infinity)}>
          {t('common.seeAll')} · {sheets.length}
        </Button>
      )}
      {dialog}
    </Page>
  );
}
