import { compact, uniq } from 'es-toolkit';

import type { DigestSection, DigestSource } from '@/domain/digest/types';
import { listRoleRecipientIds } from '@/domain/notifications/notifyUsers';
import { getRootPlace } from '@/domain/places/placeTree';
import type { CalendarDate } from '@/domain/records/types';
import { getResponsibleUserId } from '@/domain/tools/responsibility';

import { isRentalEnding, OFF_RENT_LEAD_DAY_COUNT, resolveRentedTools } from './rentedTools';

function getRentalSection(offRentDate: CalendarDate, today: CalendarDate): DigestSection {
  if (offRentDate < today) return 'rentalsOverdue';
  return offRentDate === today ? 'rentalsEndingToday' : 'rentalsEndingSoon';
}

/** A rental concerns whoever has it, the person responsible for its job, and the office, which pays for it. */
export const RENTAL_DIGEST_SOURCE: DigestSource = {
  collection: 'tools',
  dateField: 'offRentDate',
  leadDayCount: OFF_RENT_LEAD_DAY_COUNT,
  listEntries(reader, toolIds, today) {
    const officeUserIds = listRoleRecipientIds(reader, 'warehouse', 'manager');
    return resolveRentedTools(reader, toolIds)
      .filter((tool) => isRentalEnding(tool.offRentDate, today))
      .flatMap((tool) => {
        const jobUserId = getRootPlace(reader, tool.expectedPlaceId)?.responsibleUserId;
        return uniq(compact([getResponsibleUserId(reader, tool), jobUserId, ...officeUserIds])).map(
          (userId) => ({
            userId,
            section: getRentalSection(tool.offRentDate, today),
            name: `${tool.name} (${tool.assetNo}, ${tool.rentalVendor})`,
          }),
        );
      });
  },
};
