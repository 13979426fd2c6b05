import { Button } from '@mantine/core';
import { compact } from 'es-toolkit';
import { FileUp, ImageUp, Layers, Pencil, Trash2 } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '@/console/src/components/actionButtons';
import { CardGrid } from '@/console/src/components/CardGrid';
import { ConfirmDialog } from '@/console/src/components/Dialog';
import { EmptyState } from '@/console/src/components/EmptyState';
import { Notice } from '@/console/src/components/Notice';
import { Panel } from '@/console/src/components/Page';
import { useDialog, type DialogProps } from '@/console/src/hooks/useDialog';
import { NameDialog } from '@/console/src/pages/settings/NameDialog';
import type { RowAction } from '@/console/src/tables/RowMenu';
import type { PlanSheet } from '@/domain/projects/types';
import { sortByText } from '@/domain/text';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecordEdit } from '@/hooks/data/useRecordEdit';
import { useCurrentUser, useRecordQuery } from '@/hooks/data/useRecords';

import { RevisionsDialog } from './RevisionsDialog';
import { SheetCard } from './SheetCard';
import { SheetDialog } from './SheetDialog';

/** Each card downloads an image, and a plan set can have hundreds of sheets. */
const COLLAPSED_SHEET_COUNT = 24;

function RenameSheetDialog({ sheet, onClose }: DialogProps & { sheet: PlanSheet }) {
  const { t } = useTranslation();
  const [updatePlanSheet] = useOperation('updatePlanSheet');
  const prepareEdit = useRecordEdit('planSheets', sheet);
  return (
    <NameDialog
      title={t('console.projects.editSheet')}
      label={t('console.projects.sheetTitle')}
      initialName={sheet.title}
      onSave={async ({ name }, options) => {
        const edit = prepareEdit({ title: name }, options.onFailure);
        return edit && updatePlanSheet({ sheetId: sheet.id, ...edit }, options);
      }}
      onClose={onClose}
    />
  );
}

/** A project's plan sheets, with everything that adds, revises or deletes them. */
export function SheetsPanel({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const canEdit = useCanSubmit('updatePlanSheet');
  const sheets = useRecordQuery('planSheets', 'projectId', projectId);
  const [deletePlanSheet] = useOperation('deletePlanSheet');
  const [dialog, openDialog] = useDialog();
  const [maxSheetCount, setMaxSheetCount] = useState(COLLAPSED_SHEET_COUNT);
  const shownSheets = sortByText(sheets, (sheet) => sheet.title).slice(0, maxSheetCount);
  const uploadCount = sheets.filter((sheet) =>
    sheet.pendingPhotos.some(({ userId }) => userId === user.id),
  ).length;

  const addImage = (sheet?: PlanSheet) =>
    openDialog((props) => <SheetDialog projectId={projectId} revisedSheet={sheet} {...props} />);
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
  const listActions = (sheet: PlanSheet): RowAction[] =>
    compact([
      { label: t('console.plans.newRevision'), icon: FileUp, onSelect: () => addImage(sheet) },
      sheet.imageUrl !== null && {
        label: t('plans.revisions'),
        icon: Layers,
        onSelect: () => openDialog((props) => <RevisionsDialog sheetId={sheet.id} {...props} />),
      },
      {
        label: t('console.plans.rename'),
        icon: Pencil,
        onSelect: () => openDialog((props) => <RenameSheetDialog sheet={sheet} {...props} />),
      },
      {
        label: t('console.common.delete'),
        icon: Trash2,
        isDestructive: true,
        onSelect: () => confirmDeletion(sheet),
      },
    ]);

  return (
    <Panel
      title={t('console.projects.sheets')}
      actions={canEdit && <AddButton label={t('console.projects.addSheet')} onClick={() => addImage()} />}
    >
      {uploadCount > 0 && (
        <Notice tone="info" text={t('console.plans.uploadCount', { count: uploadCount })} />
      )}
      {sheets.length === 0 && (
        <EmptyState
          icon={ImageUp}
          title={t('console.projects.noSheets')}
          hint={t('console.projects.noSheetsHint')}
        />
      )}
      <CardGrid>
        {shownSheets.map((sheet) => (
          <SheetCard key={sheet.id} sheet={sheet} actions={canEdit ? listActions(sheet) : []} />
        ))}
      </CardGrid>
      {shownSheets.length < sheets.length && (
        <Button variant="default" mx="auto" flex="none" onClick={() => setMaxSheetCount(Infinity)}>
          {t('common.seeAll')} · {sheets.length}
        </Button>
      )}
      {dialog}
    </Panel>
  );
}
