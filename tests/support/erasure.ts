import { randomInt, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { mapValues } from 'es-toolkit';

import { getTestServer } from './emulator';
import { addTool, sendTools } from './testCompany';

const IMAGE_BYTES = readFileSync('assets/images/icon.png');

/** Attaches an image whose bytes end with `sentinel`. */
export function attachSentinelPhoto(company, collection, record, sentinel) {
  const { photoId, userId } = record.pendingPhotos.at(-1);
  const bytes = Buffer.concat([IMAGE_BYTES, Buffer.from(sentinel)]);
  company.attachPhoto(
    { collection, recordId: record.id, photoId },
    { bytes, contentType: 'image/png', userId },
  );
}

/**
 * Adds a crew member with personal data of every kind, and returns the unique value that marks each kind. Their ID is
 * unique too, because all test companies share the Authentication emulator.
 */
export function addPersonWithData(company, displayName) {
  const userId = randomUUID();
  const sentinels = {
    ...mapValues({ card: 0, deletedCard: 0, cardPhoto: 0, message: 0, messagePhoto: 0 }, () => randomUUID()),
    email: `${randomUUID()}@example.com`,
    earlierEmail: `${randomUUID()}@example.com`,
    signature: String(randomInt(1e13, 1e14)),
  };
  const { email, earlierEmail } = sentinels;
  const at = company.now;
  company.addUser({ id: userId, role: 'crew', displayName });
  company.addEmailAddress(userId, earlierEmail);
  company.addRecord('invites', {
    id: randomUUID(),
    userId,
    invitedByUserId: 'manager',
    address: earlierEmail,
    sentOn: '2027-01-01',
    expiresAt: at,
    acceptedAt: at,
  });
  company.runOperation(userId, 'sendMessage', { toUserId: 'warehouse', body: sentinels.message });
  // This starts a second identity, and tells the other manager the address.
  company.runOperation('manager', 'changeAddresses', { userId, email, phone: null });
  company.runOperation('foreman', 'sendMessage', {
    toUserId: userId,
    body: `Hello ${displayName.split(' ')[0]}`,
  });
  const [message] = company
    .runOperation(userId, 'sendMessage', {
      toUserId: 'foreman',
      body: sentinels.message,
      photoId: randomUUID(),
    })
    .listRecords('messages');
  attachSentinelPhoto(company, 'messages', message, sentinels.messagePhoto);
  const [card, deletedCard] = [sentinels.card, sentinels.deletedCard].map((number) => {
    const payload = { type: 'OSHA 10', number, expiresOn: null, photoId: randomUUID() };
    const [record] = company
      .runOperation(userId, 'submitCertification', payload)
      .listRecords('certifications');
    attachSentinelPhoto(company, 'certifications', record, sentinels.cardPhoto);
    return record;
  });
  company.runOperation('manager', 'verifyCertification', { certificationId: card.id });
  company.addRecord('signatures', {
    id: randomUUID(),
    userId,
    witnessUserId: 'foreman',
    points: [Number(sentinels.signature)],
    occurredAt: at,
    at,
  });
  const [heldTool, sentTool] = [0, 1].map(() => addTool(company, { holderUserId: userId }));
  sendTools(company, userId, 'foreman', [sentTool]);
  return { userId, sentinels, deletedCardId: deletedCard.id, heldToolId: heldTool.id };
}

/** Lists the documents of `collection` and all their descendants, also those under a document that does not exist. */
async function listDescendants(collection) {
  const hasChildren = ['companies', 'media'].includes(collection.id);
  const parents = hasChildren ? await collection.listDocuments() : [];
  return [...(await collection.get()).docs, ...(await Promise.all(parents.map(listChildDocuments))).flat()];
}

async function listChildDocuments(parent) {
  return (await Promise.all((await parent.listCollections()).map(listDescendants))).flat();
}

/** Returns, by path, the text of every root document and of every document of the company, photo bytes included. */
export async function readStoredTexts({ companyId }, { firestore } = getTestServer().services) {
  const rootSnapshots = await Promise.all(
    (await firestore.listCollections()).map((collection) => collection.get()),
  );
  const documents = [
    ...rootSnapshots.flatMap(({ docs }) => docs),
    ...(await listChildDocuments(firestore.doc(`companies/${companyId}`))),
  ];
  return Object.fromEntries(
    documents.map((document) => {
      const { bytes, ...fields } = document.data();
      const { path } = document.ref;
      return [path, path + JSON.stringify(fields) + (bytes?.toString('latin1') ?? '')];
    }),
  );
}

/** Lists the paths of the documents that hold each of `sentinels`. */
export function findSentinels(storedTexts, sentinels) {
  return mapValues(sentinels, (sentinel) =>
    Object.keys(storedTexts).filter((path) => storedTexts[path].includes(sentinel)),
  );
}
