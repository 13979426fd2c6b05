import { tallyCount, toCountLists } from '@/domain/counts/tally';
import { createEditGenerator } from '@/tests/simulation/edits';
import { createTagId } from '@/tests/support/tags';

// Few tags for many tools, so that phones compete for them.
const BLE_TAG_IDS = [1, 2, 3, 4].map(createTagId);
const NFC_UIDS = ['04000000000001', '04000000000002', '04000000000003'];
/** IDs of no tool, which push a count's real tools onto its second page. */
const FIRST_PAGE_IDS = Array.from({ length: 500 }, (_value, index) => `t${index}`);

function pickTaggedTool(view, random, field) {
  const tool = random.pickOne(view.listRecords('tools').filter((candidate) => candidate[field]));
  return tool ? { toolId: tool.id, [field]: tool[field] } : null;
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
    if (random.getBoolean(0.3)) lists.foundToolIds.unshift(...FIRST_PAGE_IDS);
    return { placeId, method: 'ble', ...lists };
  },
  applyCountPage({ view, user, random }) {
    const count = random.pickOne(
      view
        .queryRecords('counts', 'userId', user.id)
        .filter(({ results }) => results.foundToolIds?.length >= FIRST_PAGE_IDS.length),
    );
    return count ? { countId: count.id, pageIndex: 1 } : null;
  },
};

export function listViolations(server) {
  const tagKeys = [
    ...BLE_TAG_IDS.map((value) => ['bleTagId', value]),
    ...NFC_UIDS.map((value) => ['nfcUid', value]),
  ];
  return tagKeys.flatMap(([field, value]) => {
    const toolCount = server.queryRecords('tools', field, value).length;
    return toolCount > 1 ? [`Expected at most 1 tool with ${field} ${value}, found ${toolCount}`] : [];
  });
}
