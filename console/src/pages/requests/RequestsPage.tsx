import { useTranslation } from 'react-i18next';

import { REQUEST_STATE_TONES } from '@/components/theme/requestStateTones';
import { Page } from '@/console/src/components/Page';
import { StatusPill } from '@/console/src/components/StatusPill';
import { useDialog } from '@/console/src/hooks/useDialog';
import { SECTION_ICONS } from '@/console/src/shell/sections';
import { DataTable, NO_SORTED_COLUMN } from '@/console/src/tables/DataTable';
import { useColumns, type ColumnFactory } from '@/console/src/tables/useColumns';
import { useStatusFilter } from '@/console/src/tables/useStatusFilter';
import type { EquipmentRequest } from '@/domain/requests/types';
import { useRequests } from '@/hooks/data/useRequests';

import { RequestDialog } from './RequestDialog';
import { listLineTexts } from './requestTexts';

const FILTERED_REQUEST_STATES = Object.keys(REQUEST_STATE_TONES) as EquipmentRequest['state'][];

const listStatuses = (request: EquipmentRequest) => [request.state];

const createColumns: ColumnFactory<EquipmentRequest> = (t, view) => [
  {
    header: t('requests.lines'),
    getValue: (request) => listLineTexts(view, request).join(', '),
    width: 260,
    isWrapped: true,
  },
  {
    header: t('projects.project'),
    getValue: (request) => view.getRecord('projects', request.projectId)?.name ?? null,
    getLinkTarget: (request) => ({ collection: 'projects', id: request.projectId }),
    width: 180,
  },
  {
    header: t('requests.requestedBy'),
    getValue: (request) => view.getRecord('users', request.requesterId)?.displayName ?? null,
    getLinkTarget: (request) => ({ collection: 'users', id: request.requesterId }),
    width: 150,
  },
  {
    header: t('requests.neededBy'),
    getValue: (request) => request.neededBy,
    type: 'calendarDate',
    width: 140,
  },
  {
    header: t('console.fields.status'),
    getValue: ({ state }) => t(`requests.states.${state}`),
    renderCell: ({ state }) => (
      <StatusPill tone={REQUEST_STATE_TONES[state]} label={t(`requests.states.${state}`)} />
    ),
    width: 180,
  },
];

export function RequestsPage() {
  const { t } = useTranslation();
  const [dialog, openDialog] = useDialog();
  const tableProps = useStatusFilter({
    rows: useRequests(),
    options: FILTERED_REQUEST_STATES.map((value) => ({ value, label: t(`requests.states.${value}`) })),
    listStatuses,
    emptyState: {
      icon: SECTION_ICONS.requests,
      title: t('requests.empty'),
      hint: t('console.requests.emptyHint'),
    },
  });
  return (
    <Page title={t('console.sections.requests')} description={t('console.requests.description')}>
      <DataTable
        label={t('requests.title')}
        {...tableProps}
        columns={useColumns(createColumns)}
        initialSortOrder={NO_SORTED_COLUMN}
        onOpenRow={(request) => openDialog((props) => <RequestDialog request={request} {...props} />)}
      />
      {dialog}
    </Page>
  );
}
