import { createEdit } from '@/domain/editedFields';
import { getShopSendError } from '@/domain/repairs/repairRecords';
import { REPAIR_OUTCOMES } from '@/domain/repairs/types';
import { createCompletionPayload, createShopSendPayload, startRepair } from '@/tests/support/repairs';

function pickRepairKey({ view, random }) {
  const tool = random.pickOne(view.listRecords('tools').filter(({ repairId }) => repairId));
  return tool ? { toolId: tool.id, repairId: tool.repairId } : null;
}

export function seedCompany(company) {
  startRepair(company);
}

export const payloadGenerators = {
  sendToRepairShop({ view, random }) {
    const tool = random.pickOne(
      view.listRecords('tools').filter((candidate) => !getShopSendError(view, candidate)),
    );
    return tool ? createShopSendPayload(tool, { isUnderWarranty: random.getBoolean() }) : null;
  },
  cancelRepair: pickRepairKey,
  completeRepair(phone) {
    const repairKey = pickRepairKey(phone);
    return (
      repairKey && createCompletionPayload(repairKey, { outcome: phone.random.pickOne(REPAIR_OUTCOMES) })
    );
  },
  updateRepair({ view, random }) {
    const repair = random.pickOne(view.listRecords('repairs'));
    if (!repair) return null;
    const outcome = repair.endedAt && random.pickOne(REPAIR_OUTCOMES);
    return { repairId: repair.id, ...createEdit({ outcome, costCents: random.getInteger(0, 9999) }, repair) };
  },
};

export function listViolations(server) {
  return server.listRecords('tools').flatMap(({ id, repairId, expectedPlaceId, status }) => {
    const openRepairIds = server
      .queryRecords('repairs', 'toolId', id)
      .flatMap((repair) => (repair.endedAt === null ? repair.id : []));
    if (String(openRepairIds) !== (repairId ?? ''))
      return `Tool ${id} has repairId ${repairId} and the open repairs [${openRepairIds}]`;
    const isAtShop = server.getRecord('places', expectedPlaceId)?.type === 'repair_shop';
    return isAtShop && status === 'available' ? `Tool ${id} is available at a repair shop` : [];
  });
}
