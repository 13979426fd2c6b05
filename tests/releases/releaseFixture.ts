import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { mapValues } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';

import { COLLECTION_NAMES } from '@/domain/registry/collections';
import { isRootCollection } from '@/domain/registry/paths';
import { getTestServer } from '@/tests/support/emulator';
import { MemoryDisk } from '@/tests/support/memoryDisk';

// A fixture is what one release stored on a phone and in Firestore. Each line is `[table, key, content]`.
const FIXTURE_EXTENSION = '.jsonl';

function encodeField(value) {
  if (value instanceof Timestamp) return { $timestamp: value.toMillis() };
  return value instanceof Uint8Array ? { $base64: Buffer.from(value).toString('base64') } : value;
}

function decodeField(_key, value) {
  if (value?.$timestamp) return Timestamp.fromMillis(value.$timestamp);
  return value?.$base64 ? new Uint8Array(Buffer.from(value.$base64, 'base64')) : value;
}

export function listFixtureVersions() {
  return readdirSync(__dirname)
    .filter((fileName) => fileName.endsWith(FIXTURE_EXTENSION))
    .map((fileName) => path.basename(fileName, FIXTURE_EXTENSION));
}

export function writeFixture(version, { documents, disk }) {
  const rows = [
    ...documents.map(([documentPath, data]) => ['documents', documentPath, mapValues(data, encodeField)]),
    ...Array.from(disk.values, ([key, value]) => ['values', key, value]),
    ...Array.from(disk.files, ([fileName, file]) => ['files', fileName, mapValues(file, encodeField)]),
  ];
  const filePath = path.join(__dirname, version + FIXTURE_EXTENSION);
  writeFileSync(filePath, rows.map((row) => `${JSON.stringify(row)}\n`).join(''));
  return filePath;
}

export function readFixture(version) {
  const disk = new MemoryDisk();
  const tables = { documents: new Map(), values: disk.values, files: disk.files };
  for (const line of readFileSync(path.join(__dirname, version + FIXTURE_EXTENSION), 'utf8')
    .trim()
    .split('\n')) {
    const [table, key, content] = JSON.parse(line, decodeField);
    tables[table].set(key, content);
  }
  return { documents: Array.from(tables.documents), disk };
}

/** Lists `[path, data]` of the company's document, of those in its subcollections and of its root documents. */
export async function listCompanyDocuments(companyId) {
  const { firestore } = getTestServer().services;
  const queries = [
    ...COLLECTION_NAMES.filter(isRootCollection).flatMap((name) =>
      ['id', 'companyId'].map((field) => firestore.collection(name).where(field, '==', companyId)),
    ),
    ...(await firestore.doc(`companies/${companyId}`).listCollections()),
  ];
  const snapshots = await Promise.all(queries.map((query) => query.get()));
  return snapshots.flatMap(({ docs }) => docs.map((document) => [document.ref.path, document.data()]));
}

/** Replaces every document of the company on the test backend with `documents`. */
export async function replaceCompanyDocuments(companyId, documents) {
  const { firestore } = getTestServer().services;
  const batch = firestore.batch();
  for (const [documentPath] of await listCompanyDocuments(companyId))
    batch.delete(firestore.doc(documentPath));
  for (const [documentPath, data] of documents) batch.set(firestore.doc(documentPath), data);
  await batch.commit();
}
