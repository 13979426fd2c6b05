import { pick } from 'es-toolkit';

import { getTransferError } from '@/domain/custody/custodyChecks';
import { toToolLines } from '@/domain/custody/custodyState';
import { expireDeferredDecisions } from '@/domain/custody/deferredDecisions';
import { getPlaceDestination } from '@/domain/custody/destinations';
import { groupLinesByTransfer, listInboxLines } from '@/domain/custody/inbox';
import { toLineSelection } from '@/domain/custody/lineSelection';
import { sendLineReminders } from '@/domain/custody/reminders';
import { listInboxToolRequests } from '@/domain/custody/toolRequests';
import { addTool, sendTools } from '@/tests/support/testCompany';

/** A simulated phone can decide a transfer to any of these. */
const DESTINATION_IDS_WITH_PHONE = ['crew', 'foreman', 'warehouse', 'crew-van', 'main-warehouse'];

export function seedCompany(company) {
  for (const toId of DESTINATION_IDS_WITH_PHONE) {
    sendTools(company, 'crew-2', toId, [addTool(company, { holderUserId: 'crew-2' })]);
  }
}

function pickLineIds(lines, random) {
  return toLineSelection(random.pickSome(lines, 3));
}

/**
 * By operation name: a function from what one phone sees to a payload, or to null when none applies. The phone
 * may refuse the payload. `createPhotoId()` returns the ID of a new photo that is submitted with it.
 */
export const payloadGenerators = {
  transferTools({ view, user, random }) {
    const [request] = listInboxToolRequests(view, user);
    if (request && random.getBoolean(0.2)) {
      const lines = toToolLines([view.getRecord('tools', request.toolId)]);
      return { toType: 'person', toId: request.requesterId, isRequested: true, lines };
    }
    const tools = view.listRecords('tools').filter((tool) => !getTransferError(view, user, tool, null));
    const toId = random.getBoolean(0.7)
      ? random.pickOne(DESTINATION_IDS_WITH_PHONE)
      : random.pickOne([...view.listRecords('users'), ...view.listRecords('places')]).id;
    return {
      ...(getPlaceDestination(view, toId) ?? { toType: 'person', toId }),
      jobsitePlaceId: random.pickOne(['jobsite', null]),
      dueDate: random.pickOne(['2020-01-03', '2040-01-06', null]),
      lines: toToolLines(random.pickSome(tools, 3)),
    };
  },
  acceptTransferLines: ({ view, user, random }) => pickLineIds(listInboxLines(view, user), random),
  rejectTransferLines: ({ view, user, random }) => ({
    ...pickLineIds(listInboxLines(view, user), random),
    reasonCode: random.pickOne(['not_received', 'arrived_damaged']),
  }),
  cancelTransferLines: ({ view, random }) =>
    pickLineIds(view.queryRecords('transferLines', 'state', 'pending'), random),
  undoTransferLines: ({ view, user, random }) =>
    pickLineIds(view.queryRecords('transferLines', 'fromUserId', user.id), random),
  requestTool: ({ view, random }) => ({ toolId: random.pickOne(view.listRecords('tools')).id }),
  decideHandover({ view, peerViews, user, random }) {
    // The code is read from another phone's screen, so it can name a transfer that has not synced.
    const shownLines = peerViews.flatMap((peerView) => listInboxLines(peerView, user));
    const unsyncedLines = shownLines.filter((line) => !view.getRecord('transferLines', line.id));
    const group = random.pickOne(groupLinesByTransfer(unsyncedLines.length > 0 ? unsyncedLines : shownLines));
    if (!group) return null;
    const lines = random.pickSome(group.lines, 3);
    return {
      claim: pick(group, ['fromUserId', 'clientId', 'toType', 'toId']),
      toolIds: lines.flatMap((line) => (line.poolId ? [] : line.toolId)),
      pools: toLineSelection(lines).poolLines,
      rejectReason: random.getBoolean(0.7)
        ? null
        : { reasonCode: random.pickOne(['wrong_tool', 'arrived_damaged']) },
    };
  },
  checkInTools: ({ view, random }) => ({
    placeId: 'tool-crib',
    batchKey: random.pickOne(['batch', null]),
    lines: toToolLines(random.pickSome(view.listRecords('tools'), 3)),
  }),
};

export const serverJobs = {
  checkOverdueTransfers(transaction) {
    const listIds = (collection, state) =>
      transaction.queryRecords(collection, 'state', state).map(({ id }) => id);
    sendLineReminders(transaction, listIds('transferLines', 'pending'));
    expireDeferredDecisions(transaction, listIds('deferredDecisions', 'waiting'));
  },
};

function listPendingLineViolations(server) {
  return server.listRecords('tools').flatMap((tool) => {
    const pendingLineIds = server
      .queryRecords('transferLines', 'toolId', tool.id)
      .filter((line) => line.state === 'pending')
      .map((line) => line.id);
    const expectedLineIds = tool.status === 'in_transit' ? [String(tool.pendingLineId)] : [];
    return String(pendingLineIds) === String(expectedLineIds)
      ? []
      : [`Tool ${tool.id}: expected pending lines [${expectedLineIds}], found [${pendingLineIds}]`];
  });
}

/** Returns a message for each invariant that the server's records violate. Runs after every commit. */
export function listViolations(server) {
  return [
    ...listPendingLineViolations(server),
    ...server
      .listRecords('deferredDecisions')
      .filter((decision) => server.getRecord('transfers', decision.transferId))
      .map((decision) => `Decision ${decision.id} still waits for a transfer that has arrived`),
    ...server
      .queryRecords('transferLines', 'state', 'accepted')
      .filter((line) => line.toType === 'person' && line.decidedByUserId !== line.toId)
      .map((line) => `Line ${line.id} to ${line.toId} was accepted by ${line.decidedByUserId}`),
  ];
}
