import { Pencil, QrCode } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';

import { AddButton } from '@/console/src/components/actionButtons';
import { Page } from '@/console/src/components/Page';
import { useDialog } from '@/console/src/hooks/useDialog';
import { listToolsAt } from '@/console/src/pages/tools/toolsByPlace';
import { useRemovalActions } from '@/console/src/removal/useRemovalActions';
import { SECTION_ICONS } from '@/console/src/shell/sections';
import { DataTable } from '@/console/src/tables/DataTable';
import { getUserName, useColumns, type ColumnFactory } from '@/console/src/tables/useColumns';
import { getPlaceLabel } from '@/domain/places/placeTree';
import type { Place } from '@/domain/places/types';
import type { RecordSource } from '@/domain/records/RecordStore';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useRecordSelector } from '@/hooks/data/useRecords';

import { PlaceDialog } from './PlaceDialog';

type PlaceRow = Place & { toolCount: number };

function listPlaceRows(view: RecordSource): PlaceRow[] {
  return view
    .listRecords('places')
    .map((place) => ({ ...place, toolCount: listToolsAt(view, place.id).length }));
}

const createColumns: ColumnFactory<PlaceRow> = (t, view) => [
  { header: t('console.fields.name'), getValue: (place) => getPlaceLabel(view, place.id), width: 260 },
  { header: t('console.common.type'), getValue: (place) => t(`placeTypes.${place.type}`), width: 110 },
  {
    header: t('console.places.responsible'),
    getValue: (place) => getUserName(view, place.responsibleUserId),
    width: 180,
  },
  { header: t('console.sections.tools'), getValue: (place) => place.toolCount, isNumeric: true },
];

export function PlacesPage() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const canCreate = useCanSubmit('createPlace');
  const canUpdate = useCanSubmit('updatePlace');
  const [dialog, openDialog] = useDialog();
  const listRemovalActions = useRemovalActions(openDialog);
  const editPlace = (place?: Place) => openDialog((props) => <PlaceDialog place={place} {...props} />);
  return (
    <Page
      title={t('console.sections.places')}
      actions={canCreate && <AddButton label={t('console.places.add')} onClick={() => editPlace()} />}
    >
      <DataTable
        label={t('console.sections.places')}
        rows={useRecordSelector(listPlaceRows)}
        columns={useColumns(createColumns)}
        onOpenRow={canUpdate ? editPlace : undefined}
        listRowActions={(place) => [
          canUpdate && { label: t('common.edit'), icon: Pencil, onSelect: () => editPlace(place) },
          {
            label: t('console.places.seeTools'),
            icon: SECTION_ICONS.tools,
            onSelect: () => navigate(`/tools?place=${place.id}`),
          },
          {
            label: t('console.labels.print'),
            icon: QrCode,
            onSelect: () => navigate(`/labels?place=${place.id}`),
          },
          ...listRemovalActions('places', [place.id]),
        ]}
      />
      {dialog}
    </Page>
  );
}
