import { listCountPagePayloads } from '@/domain/counts/countPages';
import { tallyCount, toCountLists } from '@/domain/counts/tally';
import { isToolCount } from '@/domain/counts/types';
import { mayKeepCoordinates } from '@/domain/detections/coordinates';
import { createEditGenerator } from '@/tests/simulation/edits';
import { createTagId } from '@/tests/support/tags';

// Few tags for many tools, so that phones compete for them.
const BLE_TAG_IDS = [1, 2, 3, 4].map(createTagId);
const NFC_UIDS = ['04000000000001', '04000000000002', '04000000000003'];

function pickTaggedTool(view, random, field) {
  const tool = random.pickOne(view.listRecords('tools').filter((candidate) => candidate[field]));
  return tool ? { toolId: tool.id, [field]: tool[field] } : null;
}

/** A company without location capture has just turned it off. */
export function seedCompany(company) {
  const [{ locationCaptureEnabled: wasEnabled }] = company.listRecords('companies');
  if (wasEnabled) return;
  for (const locationCaptureEnabled of [true, false])
    company.runOperation('manager', 'updateCompany', { locationCaptureEnabled });
}

export const payloadGenerators = {
  pairBleTag: (phone) => ({
    ...createEditGenerator('tools', 'toolId', ({ random }) => ({ bleTagId: random.pickOne(BLE_TAG_IDS) }))(
      phone,
    ),
    batteryMillivolts: phone.random.getInteger(2200, 3100),
  }),
  removeBleTag: ({ view, random }) => pickTaggedTool(view, random, 'bleTagId'),
  bindNfcTag: createEditGenerator('tools', 'toolId', ({ random }) => ({ nfcUid: random.pickOne(NFC_UIDS) })),
  unbindNfcTag: ({ view, random }) => pickTaggedTool(view, random, 'nfcUid'),
  submitCount({ view, random }) {
    const placeId = random.pickOne(view.listRecords('places')).id;
    const lists = toCountLists(
      tallyCount(view, placeId, {
        toolIds: random.pickSome(view.listRecords('tools'), 5).map((tool) => tool.id),
        unknownTagIds: random.pickSome(BLE_TAG_IDS, 2),
      }),
    );
    if (random.getBoolean(0.3)) lists.foundToolIds.unshift('no-such-tool');
    return { placeId, method: 'ble', defersFirstPage: random.getBoolean(), ...lists };
  },
  applyCountPage({ view, user, random }) {
    const count = random.pickOne(view.queryRecords('counts', 'userId', user.id).filter(isToolCount));
    const coordinates = { lat: random.getInteger(-90, 90), lng: 0 };
    const detections = new Map(view.listRecords('tools').map(({ id }) => [id, { toolId: id, coordinates }]));
    return count ? listCountPagePayloads(count, detections)[0] : null;
  },
};

function listTagViolations(server) {
  const tagKeys = [
    ...BLE_TAG_IDS.map((value) => ['bleTagId', value]),
    ...NFC_UIDS.map((value) => ['nfcUid', value]),
  ];
  return tagKeys.flatMap(([field, value]) => {
    const toolCount = server.queryRecords('tools', field, value).length;
    return toolCount > 1 ? [`Expected at most 1 tool with ${field} ${value}, found ${toolCount}`] : [];
  });
}

/** A count names only tools that exist, and a revoked position is stored only while its removal is under way. */
export function listViolations(server) {
  const [company] = server.listRecords('companies');
  const countedIds = server
    .listRecords('counts')
    .filter(isToolCount)
    .flatMap(({ results }) => results.foundToolIds);
  const positionTimes = [
    ...server.listRecords('tools').flatMap((tool) => (tool.lastSeenLat === null ? [] : tool.lastSeenAt)),
    ...server.listRecords('seenEvents').flatMap((event) => (event.lat === null ? [] : event.occurredAt)),
  ];
  return [
    ...listTagViolations(server),
    ...countedIds
      .filter((id) => !server.getRecord('tools', id) && !server.getRecord('removedRecords', id))
      .map((id) => `A count names the unknown tool ${id}`),
    ...positionTimes
      .filter(
        (time) => !mayKeepCoordinates(company, time) && !server.getRecord('coordinatePurges', company.id),
      )
      .map((time) => `The coordinates of time ${time} are revoked, and no purge is pending`),
  ];
}
