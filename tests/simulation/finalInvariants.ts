import { photoOperations } from '@/domain/photos/operations';
import { listPhotoUrls, PHOTO_COLLECTIONS } from '@/domain/photos/photos';
import { isSilentOperation } from '@/domain/registry/operations';

import { checkEdits } from './edits';
import { checkMigration } from './migration';

function listStoredItems({ disk }) {
  return disk.listKeys('outbox/').map((key) => JSON.parse(disk.values.get(key)));
}

/** Every operation that reached the server came from an action of that user which the phone did not refuse. */
function* checkSenders({ phones, actionsByClientId }) {
  for (const { name, caller, request } of phones.flatMap((phone) => phone.link.receivedRequests)) {
    for (const { clientId, op } of name === 'pushOperations' ? request.operations : []) {
      const action = actionsByClientId.get(clientId);
      if (op in photoOperations) continue;
      if (action?.userId !== caller.userId)
        yield `${op} ${clientId} of ${action?.userId} was sent as ${caller.userId}`;
      else if (action.state === 'refused')
        yield `${op} ${clientId} was sent although the phone reported a refusal`;
    }
  }
}

/** Every confirmed change reached the server or is still stored, and every refusal is visible or was dismissed. */
function* checkConfirmedChanges({ server, confirmedChanges, closedClientIds }) {
  for (const { phone, userId, clientId, op } of confirmedChanges) {
    if (isSilentOperation({ op }) || closedClientIds.has(clientId)) continue;
    const result = server.getResult(userId, clientId);
    if (result && !result.error && result.rejectedLines.length === 0) continue;
    const item = listStoredItems(phone).find((storedItem) => storedItem.clientId === clientId);
    if (!item) yield `${op} ${clientId} of ${userId} ${result ? 'was refused without notice' : 'was lost'}`;
    else if (!item.result && server.records.getRecord('users', userId)?.status === 'active')
      yield `${op} ${clientId} of ${userId} has no result`;
  }
}

/** Every attached photo has a file on the server, and every pending one is still queued or visibly failed. */
function* checkPhotos({ server, phones, submittedPhotoIds, dismissedPhotoIds }) {
  const queuedPhotos = phones.flatMap((phone) =>
    listStoredItems(phone).flatMap((item) => (item.op in photoOperations ? [item.payload] : item.photos)),
  );
  for (const { photoId, error } of queuedPhotos) {
    if (error?.code === 'photo_file_missing' && !dismissedPhotoIds.has(photoId))
      yield `The file of photo ${photoId} was lost`;
  }
  for (const record of PHOTO_COLLECTIONS.flatMap((collection) => server.records.listRecords(collection))) {
    for (const url of listPhotoUrls(record)) {
      if (submittedPhotoIds.has(url.split('/').at(-1)) && !server.mediaFilesByUrl.has(url))
        yield `${url} has no file`;
    }
    for (const { photoId } of record.pendingPhotos) {
      const isExplained = queuedPhotos.some((photo) => photo.photoId === photoId);
      if (submittedPhotoIds.has(photoId) && !isExplained)
        yield `Photo ${photoId} of ${record.id} stays pending`;
    }
  }
}

function* checkStoredPages({ phones }) {
  for (const { disk, name } of phones) {
    const listedCount = disk
      .listKeys('replica/')
      .filter((key) => key.endsWith('/manifest'))
      .reduce((count, key) => count + 1 + JSON.parse(disk.values.get(key)).pageNumbers.length, 0);
    const storedCount = disk.listKeys('replica/').length;
    if (storedCount !== listedCount)
      yield `${name}: expected ${listedCount} replica keys, found ${storedCount}`;
  }
}

/** Lists the violated invariants of a simulation whose phones have all synced. */
export function listFinalViolations(simulation) {
  return [
    checkSenders,
    checkConfirmedChanges,
    checkEdits,
    checkPhotos,
    checkStoredPages,
    checkMigration,
  ].flatMap((checkInvariant) => [...checkInvariant(simulation)]);
}
