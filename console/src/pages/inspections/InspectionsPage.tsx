import { SegmentedControl } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'react-router';

import { AddButton } from '@/console/src/components/actionButtons';
import { Page } from '@/console/src/components/Page';
import { useDialog } from '@/console/src/hooks/useDialog';
import { SECTION_ICONS } from '@/console/src/shell/sections';

import { DueInspectionsTable } from './DueInspectionsTable';
import { ScheduleDialog } from './ScheduleDialog';
import { SchedulesTable } from './SchedulesTable';

const INSPECTION_VIEWS = ['dates', 'schedules'] as const;

export function InspectionsPage() {
  const { t } = useTranslation();
  const [dialog, openDialog] = useDialog();
  const [searchParams, setSearchParams] = useSearchParams();
  const viewName = searchParams.get('view') === 'schedules' ? 'schedules' : 'dates';
  const emptyState = {
    icon: SECTION_ICONS.inspections,
    title: t('inspections.console.empty'),
    hint: t('inspections.console.emptyHint'),
  };
  return (
    <Page
      title={t('console.sections.inspections')}
      description={t('inspections.console.hint')}
      actions={
        <>
          <SegmentedControl
            aria-label={t('inspections.title')}
            data={INSPECTION_VIEWS.map((value) => ({
              value,
              label: t(`inspections.console.views.${value}`),
            }))}
            value={viewName}
            onChange={(view) => setSearchParams({ view })}
          />
          <AddButton
            label={t('inspections.console.add')}
            onClick={() => openDialog((props) => <ScheduleDialog {...props} />)}
          />
        </>
      }
    >
      {viewName === 'schedules' ? (
        <SchedulesTable emptyState={emptyState} openDialog={openDialog} />
      ) : (
        <DueInspectionsTable emptyState={emptyState} />
      )}
      {dialog}
    </Page>
  );
}
