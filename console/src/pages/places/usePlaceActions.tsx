import { Pencil, Plus, QrCode, Siren } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';

import type { OpenDialog } from '@/console/src/hooks/useDialog';
import { useRemovalActions } from '@/console/src/removal/useRemovalActions';
import type { RowAction } from '@/console/src/tables/RowMenu';
import type { Place } from '@/domain/places/types';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';

import { PlaceDialog } from './PlaceDialog';

/** Returns a function that lists the actions of a place or job, for its row and its page. */
export function usePlaceActions(openDialog: OpenDialog): (place: Place) => (RowAction | false)[] {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const canCreate = useCanSubmit('createPlace');
  const canUpdate = useCanSubmit('updatePlace');
  const listRemovalActions = useRemovalActions(openDialog);
  return (place) => [
    canUpdate && {
      label: t('common.edit'),
      icon: Pencil,
      onSelect: () => openDialog((props) => <PlaceDialog place={place} {...props} />),
    },
    canCreate &&
      place.type !== 'repair_shop' && {
        label: t('console.recordPage.addArea'),
        icon: Plus,
        onSelect: () =>
          openDialog((props) => (
            <PlaceDialog initialFields={{ type: 'area', parentPlaceId: place.id }} {...props} />
          )),
      },
    { label: t('console.labels.print'), icon: QrCode, onSelect: () => navigate(`/labels?place=${place.id}`) },
    {
      label: t('console.reports.theft.create'),
      icon: Siren,
      onSelect: () => navigate(`/reports/theft/new?place=${place.id}`),
    },
    ...listRemovalActions('places', [place.id]),
  ];
}
