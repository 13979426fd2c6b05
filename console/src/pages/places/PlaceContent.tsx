import { HardHat, Hammer, MapPin, Truck, Warehouse } from 'lucide-react';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/console/src/components/IconTile';
import { MoveEverythingButton } from '@/console/src/custody/MoveEverythingButton';
import { CustodyHistoryTable } from '@/console/src/history/CustodyHistoryTable';
import { useDialog } from '@/console/src/hooks/useDialog';
import { BinTable } from '@/console/src/pages/materials/BinTable';
import { listToolsAt } from '@/console/src/pages/tools/toolsByPlace';
import { createLinkFact, RecordPage } from '@/console/src/records/RecordPage';
import { RecordTabs, type RecordTab } from '@/console/src/records/RecordTabs';
import { useHoldings } from '@/console/src/records/useHoldings';
import type { RowAction } from '@/console/src/tables/RowMenu';
import { listPendingLines } from '@/domain/custody/inbox';
import { getPlaceLabel, listPlaceIdsWithin } from '@/domain/places/placeTree';
import type { Place } from '@/domain/places/types';
import type { RecordReader } from '@/domain/records/types';
import { useRecord, useRecordSelector } from '@/hooks/data/useRecords';

import { PlaceTable } from './PlaceTable';
import { usePlaceActions } from './usePlaceActions';

const PLACE_TYPE_ICONS = {
  warehouse: Warehouse,
  van: Truck,
  jobsite: HardHat,
  area: MapPin,
  repair_shop: Hammer,
};

function getPlaceRecords(reader: RecordReader, placeId: string) {
  const placeIds = listPlaceIdsWithin(reader, placeId);
  return {
    areas: placeIds.slice(1).flatMap((id) => reader.getRecord('places', id) ?? []),
    bins: placeIds.flatMap((id) => reader.queryRecords('bins', 'placeId', id)),
    incomingLines: listPendingLines(reader).filter((line) =>
      placeIds.includes(line.jobsitePlaceId ?? line.toId),
    ),
  };
}

interface PlaceContentProps {
  place: Place;
  jobTabs?: (RecordTab | false)[];
  jobActions?: (RowAction | false)[];
}

/** The page of a place with its areas, which a job extends. */
export function PlaceContent({ place, jobTabs = [], jobActions = [] }: PlaceContentProps) {
  const { t } = useTranslation();
  const [dialog, openDialog] = useDialog();
  const listPlaceActions = usePlaceActions(openDialog);
  const { id, name, type, parentPlaceId } = place;
  const responsibleUser = useRecord('users', place.responsibleUserId);
  const parentLabel = useRecordSelector((view) => getPlaceLabel(view, parentPlaceId));
  const tools = useRecordSelector(useCallback((view) => listToolsAt(view, id), [id]));
  const { areas, bins, incomingLines } = useRecordSelector(
    useCallback((view) => getPlaceRecords(view, id), [id]),
  );
  const holdings = useHoldings(name, tools, incomingLines);
  const [areasLabel, binsLabel] = [t('console.recordPage.tabs.areas'), t('console.sections.bins')];
  return (
    <RecordPage
      title={name}
      description={t(type === 'jobsite' ? 'console.reports.jobCost.job' : `placeTypes.${type}`)}
      parentSection={type === 'jobsite' ? 'jobs' : 'places'}
      mainButton={<MoveEverythingButton tools={tools} />}
      actions={[...listPlaceActions(place), ...jobActions]}
      picture={<IconTile icon={PLACE_TYPE_ICONS[type]} />}
      facts={[
        createLinkFact(t('console.places.parent'), 'places', parentPlaceId, parentLabel),
        createLinkFact(
          t('console.places.responsible'),
          'users',
          responsibleUser?.id,
          responsibleUser?.displayName,
        ),
        ...holdings.facts,
      ]}
    >
      <RecordTabs
        tabs={[
          ...holdings.tabs,
          ...jobTabs,
          {
            name: 'areas',
            label: areasLabel,
            count: areas.length,
            isOptional: true,
            content: <PlaceTable label={`${areasLabel} · ${name}`} places={areas} />,
          },
          {
            name: 'bins',
            label: binsLabel,
            count: bins.length,
            isOptional: true,
            content: <BinTable label={`${binsLabel} · ${name}`} bins={bins} />,
          },
          {
            name: 'history',
            label: t('toolCard.history'),
            content: <CustodyHistoryTable type="place" id={id} name={name} />,
          },
        ]}
      />
      {dialog}
    </RecordPage>
  );
}
