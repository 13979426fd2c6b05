import { uniq } from 'es-toolkit';

import { CARD_DIGEST_SOURCE } from '@/domain/certifications/personCards';
import { getToolLocationName } from '@/domain/custody/destinations';
import { resolveLoans } from '@/domain/custody/dueTools';
import { listRoleRecipientIds } from '@/domain/notifications/notifyUsers';
import { getRootPlace } from '@/domain/places/placeTree';
import { isSingleTool } from '@/domain/pools/poolRecords';
import { RENTAL_DIGEST_SOURCE } from '@/domain/rentals/rentalDigest';
import { getResponsibleUserId } from '@/domain/tools/responsibility';
import { isAtRepairShop } from '@/domain/tools/toolStatus';

import type { DigestEntry, DigestSource } from './types';

/** A due tool concerns whoever has it, the person responsible for its job, and the warehouse. */
const listDueToolEntries: DigestSource['listEntries'] = (reader, toolIds, today) => {
  const warehouseUserIds = listRoleRecipientIds(reader, 'warehouse');
  return resolveLoans(reader, toolIds)
    .filter(({ dueDate }) => dueDate <= today)
    .flatMap(({ tool, dueDate }) => {
      const responsibleUserId = getResponsibleUserId(reader, tool);
      const jobUserId = getRootPlace(reader, tool.expectedPlaceId)?.responsibleUserId;
      const dueState = dueDate < today ? 'Overdue' : 'DueToday';
      return uniq([responsibleUserId, jobUserId, ...warehouseUserIds]).flatMap((userId): DigestEntry | [] => {
        if (!userId) return [];
        return userId === responsibleUserId
          ? {
              userId,
              section: `own${dueState}`,
              name: isSingleTool(tool) ? `${tool.name} (${tool.assetNo})` : tool.name,
            }
          : {
              userId,
              section: `${isAtRepairShop(reader, tool) ? 'repairs' : 'others'}${dueState}`,
              name: `${tool.name} (${getToolLocationName(reader, tool)})`,
            };
      });
    });
};

export const DIGEST_SOURCES: DigestSource[] = [
  { collection: 'tools', dateField: 'dueDate', leadDayCount: 0, listEntries: listDueToolEntries },
  RENTAL_DIGEST_SOURCE,
  CARD_DIGEST_SOURCE,
];
