import { range } from 'es-toolkit';

import { createEdit } from '@/domain/editedFields';
import { getUnitPoolId, listPoolUnits } from '@/domain/pools/poolRecords';
import { addTool } from '@/tests/support/testCompany';

/** The generators of this file leave this pool alone, so that only custody operations can change its units. */
const FIXED_POOL_ID = 'cords';
const FIXED_UNIT_COUNT = 6;

export function seedCompany(company) {
  const toolIds = range(FIXED_UNIT_COUNT).map(
    (index) =>
      addTool(company, { name: 'Cord', poolId: FIXED_POOL_ID, ...(index < 2 && { holderUserId: 'crew' }) })
        .id,
  );
  const qrCode = company.createLabelCode();
  company.addRecord('pools', { id: FIXED_POOL_ID, name: 'Cord', qrCode, toolIds, isDissolved: false });
}

function pickToolIds({ view, random }) {
  return random.pickSome(view.listRecords('tools'), 3).map((tool) => tool.id);
}

function pickPool({ view, random }) {
  return random.pickOne(view.listRecords('pools').filter(({ id }) => id !== FIXED_POOL_ID));
}

export const payloadGenerators = {
  createPool: (phone) => ({
    name: 'Pool',
    qrCode: phone.random.createLabelCode(),
    toolIds: pickToolIds(phone),
  }),
  updatePool(phone) {
    const pool = pickPool(phone);
    if (!pool) return null;
    return {
      poolId: pool.id,
      ...createEdit({ name: `Pool ${phone.random.getInteger(1, 9)}` }, pool),
      addedToolIds: pickToolIds(phone),
      removedToolIds: pickToolIds(phone),
    };
  },
  dissolvePool(phone) {
    const pool = pickPool(phone);
    return pool ? { poolId: pool.id } : null;
  },
};

/** Every unit is in exactly one pool's list, and moving units neither creates nor loses one. */
export function listViolations(server) {
  const listIds = (tools) => String(tools.map(({ id }) => id).sort());
  const violations = server.listRecords('pools').flatMap((pool) => {
    const expectedIds = listIds(pool.isDissolved ? [] : listPoolUnits(server, pool.id));
    const unitIds = listIds(server.listRecords('tools').filter((tool) => getUnitPoolId(tool) === pool.id));
    return expectedIds === unitIds
      ? []
      : [`Pool ${pool.id}: expected units [${expectedIds}], found [${unitIds}]`];
  });
  const unitCount = server.queryRecords('tools', 'poolId', FIXED_POOL_ID).length;
  if (server.getRecord('pools', FIXED_POOL_ID) && unitCount !== FIXED_UNIT_COUNT)
    violations.push(`Pool ${FIXED_POOL_ID}: expected ${FIXED_UNIT_COUNT} units, found ${unitCount}`);
  return violations;
}
