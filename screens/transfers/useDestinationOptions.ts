import { uniqBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChoiceOption } from '@/components/forms/Choice';
import { getDestinationError } from '@/domain/custody/custodyChecks';
import {
  getDestinationName,
  getPlaceDestination,
  listRecentDestinations,
} from '@/domain/custody/destinations';
import { DESTINATION_TYPES, type Destination } from '@/domain/custody/types';
import { sortByText } from '@/domain/text';
import { useCurrentUser, useRecordList, useRecordView } from '@/hooks/data/useRecords';

import { DESTINATION_ICONS } from './custodyIcons';

const MAX_RECENT_DESTINATION_COUNT = 5;

export interface DestinationOption extends ChoiceOption {
  destination: Destination;
  isRecent: boolean;
}

/** Lists where the user can send tools: recent destinations first, then the others by type and name. */
export function useDestinationOptions(): DestinationOption[] {
  const { t } = useTranslation();
  const view = useRecordView();
  const user = useCurrentUser();
  const users = useRecordList('users');
  const places = useRecordList('places');

  return useMemo(() => {
    function createOption(destination: Destination, isRecent: boolean): DestinationOption {
      const { toType, toId } = destination;
      const kind =
        toType === 'person'
          ? t(`roles.${view.getRecord('users', toId)?.role ?? 'crew'}`)
          : t(`placeTypes.${toType}`);
      const name = getDestinationName(view, destination);
      return {
        id: toId,
        icon: DESTINATION_ICONS[toType],
        label: toId === user.id ? t('transfers.draft.myself', { name }) : name,
        detail: isRecent ? `${t('transfers.draft.recent')} · ${kind}` : kind,
        destination,
        isRecent,
      };
    }

    const recentOptions = listRecentDestinations(view, user)
      .slice(0, MAX_RECENT_DESTINATION_COUNT)
      .map((destination) => createOption(destination, true));
    const options = [
      ...users.map(({ id }): Destination => ({ toType: 'person', toId: id })),
      ...places.flatMap(({ id }) => getPlaceDestination(view, id) ?? []),
    ]
      .filter((destination) => !getDestinationError(view, user, destination))
      .map((destination) => createOption(destination, false));
    const sortedOptions = sortByText(options, (option) => option.label);
    const groupedOptions = DESTINATION_TYPES.flatMap((toType) =>
      sortedOptions.filter(({ destination }) => destination.toType === toType),
    );
    return uniqBy([...recentOptions, ...groupedOptions], (option) => option.id);
  }, [places, t, user, users, view]);
}
