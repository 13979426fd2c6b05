import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton, ImportButton, PrintLabelsButton } from '@/console/src/components/actionButtons';
import { Page } from '@/console/src/components/Page';
import { StatusPill } from '@/console/src/components/StatusPill';
import { useDialog } from '@/console/src/hooks/useDialog';
import { useSearchParam } from '@/console/src/hooks/useSearchParam';
import { DataTable } from '@/console/src/tables/DataTable';
import { FilterSelect } from '@/console/src/tables/FilterSelect';
import { useColumns, type ColumnFactory } from '@/console/src/tables/useColumns';
import { formatAddress } from '@/domain/people/addresses';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { useCurrentMinute } from '@/hooks/interface/useToday';

import { InviteDialog } from './InviteDialog';
import { listPeople, PERSON_STATE_TONES, type Person, type PersonState } from './people';
import { PeopleNotices } from './PeopleNotices';
import { usePersonActions } from './usePersonActions';

const PERSON_STATES = Object.keys(PERSON_STATE_TONES) as PersonState[];

const createColumns: ColumnFactory<Person> = (t) => [
  {
    header: t('console.fields.name'),
    getValue: (person) => person.displayName,
    getLinkTarget: ({ id }) => ({ collection: 'users', id }),
    width: 190,
  },
  {
    header: t('console.fields.role'),
    getValue: (person) => t(`roles.${person.role}`),
    renderCell: ({ role, isAdmin }) =>
      isAdmin ? `${t(`roles.${role}`)} · ${t('console.people.admin')}` : undefined,
    width: 180,
  },
  {
    header: t('console.fields.status'),
    getValue: ({ state }) => t(`console.people.states.${state}`),
    renderCell: ({ state }) => (
      <StatusPill tone={PERSON_STATE_TONES[state]} label={t(`console.people.states.${state}`)} />
    ),
    width: 180,
  },
  { header: t('console.fields.email'), getValue: (person) => person.email, width: 220 },
  { header: t('console.fields.phone'), getValue: ({ phone }) => phone && formatAddress(phone) },
];

export function PeoplePage() {
  const { t } = useTranslation();
  const [dialog, openDialog] = useDialog();
  const [state] = useSearchParam('state');
  const listActions = usePersonActions(openDialog);
  const now = useCurrentMinute();
  const people = useRecordSelector(
    useCallback(
      (view) => listPeople(view, now).filter((person) => !state || person.state === state),
      [now, state],
    ),
  );
  return (
    <Page
      title={t('console.sections.people')}
      actions={
        <>
          <ImportButton type="users" />
          <AddButton
            label={t('console.people.invite')}
            onClick={() => openDialog((props) => <InviteDialog {...props} />)}
          />
        </>
      }
    >
      {!state && <PeopleNotices />}
      <DataTable
        label={t('console.sections.people')}
        rows={people}
        columns={useColumns(createColumns)}
        filters={
          <FilterSelect
            name="state"
            label={t('console.fields.status')}
            data={PERSON_STATES.map((value) => ({ value, label: t(`console.people.states.${value}`) }))}
          />
        }
        listRowActions={listActions}
        renderSelectionActions={(ids) => <PrintLabelsButton type="user" ids={ids} />}
      />
      {dialog}
    </Page>
  );
}
