import { countBy, range } from 'es-toolkit';

import { listPoolUnits } from '@/domain/pools/poolRecords';

import { addTool } from './testCompany';

/** Adds a pool of `unitCount` cords, by default in the main warehouse. */
export function addPool(company, unitCount, toolFields = {}) {
  const name = 'Extension cord';
  const toolIds = range(unitCount).map(() => addTool(company, { name, ...toolFields }).id);
  return company
    .runOperation('warehouse', 'createPool', { name, qrCode: company.createLabelCode(), toolIds })
    .listRecords('pools')[0];
}

/** Counts the pool's units by their holder or place and their status. */
export function countUnitsByState(reader, poolId) {
  return countBy(listPoolUnits(reader, poolId), (unit) =>
    [unit.holderUserId ?? unit.expectedPlaceId, unit.status].filter(Boolean).join(' '),
  );
}
