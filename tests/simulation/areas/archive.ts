import { listRemovalBlockers } from '@/domain/archive/removalBlockers';
import { ARCHIVABLE_COLLECTIONS } from '@/domain/archive/types';
import { isUnused } from '@/domain/archive/unusedRecords';
import { getSurvivorId } from '@/domain/records/archivedRecords';
import { archiveRecord, mergeToolRecords } from '@/tests/support/archive';
import { addTool } from '@/tests/support/testCompany';

export function seedCompany(company) {
  const [survivor, duplicate, archivedTool] = ['SURVIVOR', 'DUPLICATE', 'ARCHIVED'].map((assetNo) =>
    addTool(company, { assetNo }),
  );
  mergeToolRecords(company, survivor, duplicate);
  archiveRecord(company, 'tools', archivedTool.id);
}

export const payloadGenerators = {
  removeRecords({ view, random, now }) {
    const collection = random.pickOne(ARCHIVABLE_COLLECTIONS);
    const isDeletion = random.getBoolean(0.3);
    // Without units, whose number the pools' invariant fixes.
    const records = view
      .listRecords(collection)
      .filter(({ id, poolId }) => !poolId && (!isDeletion || isUnused(view, collection, id, now)))
      .filter(({ id }) => listRemovalBlockers(view, collection, id, isDeletion).length === 0);
    return { collection, isDeletion, recordIds: random.pickSome(records, 2).map(({ id }) => id) };
  },
  restoreRecords: ({ view, random }) => ({
    recordIds: random.pickSome(view.listRecords('removedRecords'), 2).map(({ id }) => id),
  }),
  mergeTools({ view, random }) {
    const tools = view.listRecords('tools').filter((tool) => !tool.poolId && tool.status !== 'in_transit');
    return { toolId: random.pickOne(tools)?.id, duplicateToolId: random.pickOne(tools)?.id };
  },
  separateTools: ({ view, random }) => ({
    recordId: random.pickOne(view.queryRecords('removedRecords', 'reason', 'merged'))?.id,
  }),
  applyPlaceType: ({ view, random }) => ({ placeId: random.pickOne(view.listRecords('places')).id }),
};

const REFERENCES = [
  ['projects', 'jobsitePlaceId', 'places'],
  ['planSheets', 'projectId', 'projects'],
];

export function listViolations(server) {
  const findRecord = (collection, id) =>
    server.getRecord(collection, id) ?? server.getRecord('removedRecords', id);
  return [
    ...server
      .listRecords('removedRecords')
      .filter(({ collection, id }) => server.getRecord(collection, id))
      .map(({ collection, id }) => `${collection}/${id} is both current and removed`),
    ...server
      .listRecords('archivedRecords')
      .filter(({ id }) => !server.getRecord('removedRecords', id))
      .map(({ id }) => `The copy of ${id} has outlasted its removal`),
    ...server
      .listRecords('toolEvents')
      .filter(({ toolId }) => !findRecord('tools', toolId) || getSurvivorId(server, toolId) !== toolId)
      .map(({ id, toolId }) => `Event ${id} belongs to the merged or unknown tool ${toolId}`),
    ...REFERENCES.flatMap(([collection, field, targetCollection]) =>
      server
        .listRecords(collection)
        .filter((record) => !server.getRecord(targetCollection, record[field]))
        .map((record) => `${field} of ${collection}/${record.id} names a removed record`),
    ),
  ];
}
