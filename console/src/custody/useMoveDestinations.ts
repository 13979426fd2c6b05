import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Option } from '@/console/src/hooks/useRecordOptions';
import type { MoveAction } from '@/domain/custody/custodyActions';
import { getDestinationError } from '@/domain/custody/custodyChecks';
import { getDestinationName, getPlaceDestination } from '@/domain/custody/destinations';
import { DESTINATION_TYPES, type Destination } from '@/domain/custody/types';
import { sortByText } from '@/domain/text';
import { useCurrentUser, useRecordView } from '@/hooks/data/useRecords';

export type OfficeMoveAction = Exclude<MoveAction, 'return'>;

/**
 * Lists the destinations of `action`, or of both actions, by type and name. The list is fixed while the dialog is open:
 * the operation refuses a destination that has gone since, and names the cause.
 */
export function useMoveDestinations(action?: OfficeMoveAction): (Option & { destination: Destination })[] {
  const { t } = useTranslation();
  const view = useRecordView();
  const user = useCurrentUser();

  function createOption(destination: Destination) {
    const { toType, toId } = destination;
    const name = getDestinationName(view, destination);
    return {
      value: toId,
      label: toType === 'person' || action === 'checkIn' ? name : `${name} · ${t(`placeTypes.${toType}`)}`,
      destination,
    };
  }

  return useState(() => {
    const options = [
      ...view.listRecords('users').map(({ id }): Destination => ({ toType: 'person', toId: id })),
      ...view.listRecords('places').flatMap(({ id }) => getPlaceDestination(view, id) ?? []),
    ]
      .filter(({ toType }) => !action || (toType === 'warehouse') === (action === 'checkIn'))
      .filter((destination) => !getDestinationError(view, user, destination))
      .map(createOption);
    const sortedOptions = sortByText(options, ({ label }) => label);
    return DESTINATION_TYPES.flatMap((toType) =>
      sortedOptions.filter(({ destination }) => destination.toType === toType),
    );
  })[0];
}
