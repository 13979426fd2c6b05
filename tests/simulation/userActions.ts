import { difference, minBy, range } from 'es-toolkit';

import { OperationError } from '@/domain/operations/errors';
import { OPERATIONS } from '@/domain/registry/operations';
import { hasRole } from '@/domain/roles';

/** A user tries this many random operations until the phone accepts one. */
const MAX_ATTEMPT_COUNT = 8;
const MAX_BATCH_REQUEST_COUNT = 6;

/** Runs one call of the user on `phone`. Returns whether the phone confirmed it. Never settles after a kill. */
async function runAction(simulation, phone, description, callClient) {
  const action = { userId: phone.caller.userId, state: 'open', clientIds: [] };
  phone.action = action;
  try {
    await callClient(action);
    action.state = 'confirmed';
    simulation.recordEvent(phone, `${description} confirmed as ${action.clientIds}`);
  } catch (error) {
    if (!(error instanceof OperationError)) throw error;
    action.state = 'refused';
    if (error.failure.code === 'storage_failed')
      simulation.recordEvent(phone, `${description} refused by storage`);
  }
  phone.action = null;
  return action.state === 'confirmed';
}

function generatePayload(simulation, phone, user, op) {
  const { random, phones, clock } = simulation;
  const photoIds = [];
  const payload = simulation.payloadGenerators[op]({
    view: phone.view,
    user,
    random,
    now: clock.now + phone.clockOffsetMs,
    createPhotoId: () => photoIds[photoIds.push(random.createUuid()) - 1],
    peerViews: phones
      .filter((peer) => peer !== phone && peer.isRunning && peer.view)
      .map((peer) => peer.view),
  });
  const json = JSON.stringify(payload ?? null);
  const photos = photoIds
    .filter((photoId) => json.includes(photoId))
    .map((photoId) => ({ photoId, bytes: random.getBytes(8) }));
  return { payload, json, photos };
}

/** Returns the less used of two random operations, which favours those that are seldom possible. */
function pickOperationName({ random, operationNames, confirmedChanges }, user) {
  const names = operationNames.filter((name) => hasRole(user, ...OPERATIONS[name].roles));
  return minBy(
    [random.pickOne(names), random.pickOne(names)],
    (name) => confirmedChanges.filter(({ op }) => op === name).length,
  );
}

/** Returns null if `op` has nothing to apply to in the phone's view. */
function generateRequest(simulation, phone, user, op) {
  const { payload, json, photos } = generatePayload(simulation, phone, user, op);
  if (!payload) return null;
  for (const { photoId } of photos) simulation.submittedPhotoIds.add(photoId);
  return { op, payload, photos, description: `${op} ${json}` };
}

export async function submitOperation(simulation, phone) {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT && phone.isUsable; attemptIndex += 1) {
    const { userId } = phone.caller;
    const user = phone.view.getRecord('users', userId);
    const op = pickOperationName(simulation, user);
    if (!op) return;
    const request = generateRequest(simulation, phone, user, op);
    if (!request) continue;
    const isConfirmed = await runAction(simulation, phone, request.description, async () => {
      const { clientId } = await phone.client.submitOperation(op, request.payload, request.photos);
      simulation.confirmedChanges.push({ phone, userId, clientId, op });
    });
    if (isConfirmed) return;
  }
}

/**
 * Submits one operation several times, as a bulk action does, or several different ones. All payloads derive from
 * the view before the batch, so a request often conflicts with an earlier one and is refused alone.
 */
export async function submitBatch(simulation, phone) {
  if (!phone.isUsable) return;
  const { random } = simulation;
  const { userId } = phone.caller;
  const user = phone.view.getRecord('users', userId);
  const repeatedOp = random.getBoolean() && pickOperationName(simulation, user);
  const requests = range(random.getInteger(2, MAX_BATCH_REQUEST_COUNT)).flatMap(() => {
    const op = repeatedOp || pickOperationName(simulation, user);
    return (op && generateRequest(simulation, phone, user, op)) || [];
  });
  if (requests.length === 0) return;
  const description = `batch [${requests.map((request) => request.description).join(', ')}]`;
  await runAction(simulation, phone, description, async (action) => {
    const results = await phone.client.submitOperations(requests);
    const confirmedIds = [];
    for (const [index, { value, reason }] of results.entries()) {
      if (value) {
        confirmedIds.push(value.clientId);
        simulation.confirmedChanges.push({ phone, userId, clientId: value.clientId, op: requests[index].op });
      } else if (!(reason instanceof OperationError)) throw reason;
    }
    for (const clientId of difference(action.clientIds, confirmedIds))
      simulation.actionsByClientId.set(clientId, { ...action, state: 'refused' });
    if (confirmedIds.length === 0) throw results[0].reason;
    action.clientIds = confirmedIds;
  });
}

/** Presses "Retry now" or "Dismiss" on a failed item. */
export async function resolveFailure(simulation, phone) {
  const { random } = simulation;
  const { client } = phone;
  const group = phone.isUsable && random.pickOne(client.listFailureGroups());
  if (!group) return;
  const { clientId } = group.item;
  const items = [group.item, ...group.dependentItems];
  const openItems = items.filter((item) => !simulation.closedClientIds.has(item.clientId));
  for (const item of items) simulation.closedClientIds.add(item.clientId);
  if (random.getBoolean()) {
    const photos = items.flatMap((item) =>
      item.op === 'attachPhoto'
        ? [item.payload]
        : item.photos.filter((photo) => photo.error || item.result.error),
    );
    for (const { photoId } of photos) simulation.dismissedPhotoIds.add(photoId);
    await runAction(simulation, phone, `dismissal of ${clientId}`, () => client.dismissItem(clientId));
    return;
  }
  const { userId } = phone.caller;
  await runAction(simulation, phone, `retry of ${clientId}`, () => client.retryItem(clientId));
  for (const item of openItems) {
    const newItem = client.listOutboxItems().find(({ storageId }) => storageId === item.storageId);
    if (newItem?.clientId === item.clientId) simulation.closedClientIds.delete(item.clientId);
    else if (newItem)
      simulation.confirmedChanges.push({ phone, userId, clientId: newItem.clientId, op: item.op });
  }
}

/** Signs out, and signs in as the phone's owner or as anyone else. */
export async function switchUser(simulation, phone) {
  if (!phone.isRunning || phone.isSigningOut) return;
  const { random, phones } = simulation;
  const userId = phone.caller.userId === phone.ownerId ? random.pickOne(phones).ownerId : phone.ownerId;
  simulation.recordEvent(phone, `signs out, and ${userId} signs in`);
  await phone.switchUser(userId);
}
