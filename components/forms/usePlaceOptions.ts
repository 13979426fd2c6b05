import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { PLACE_ICONS } from '@/components/theme/icons';
import { getPlaceLabel, getRootPlace } from '@/domain/places/placeTree';
import type { PlaceType } from '@/domain/places/types';
import { sortByText } from '@/domain/text';
import { useRecordList, useRecordView } from '@/hooks/data/useRecords';

import type { ChoiceOption } from './Choice';

/** Returns by name the places of `rootType` and their areas or, without it, every place but the repair shops. */
export function usePlaceOptions(rootType?: PlaceType): ChoiceOption[] {
  const { t } = useTranslation();
  const view = useRecordView();
  const places = useRecordList('places');
  return useMemo(() => {
    const options = places
      .filter((place) =>
        rootType ? getRootPlace(view, place.id)?.type === rootType : place.type !== 'repair_shop',
      )
      .map(({ id, type }) => ({
        id,
        label: getPlaceLabel(view, id),
        detail: t(`placeTypes.${type}`),
        icon: PLACE_ICONS[type],
      }));
    return sortByText(options, (option) => option.label);
  }, [places, rootType, t, view]);
}
