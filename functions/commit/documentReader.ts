import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

export type DocumentReader = (paths: string[]) => Promise<DocumentSnapshot[]>;

/** Returns a reader whose calls in one synchronous run share a single request, which reads each path once. */
export function createDocumentReader(firestore: Firestore): DocumentReader {
  const queuedPaths = new Set<string>();
  let nextRequest: Promise<Map<string, DocumentSnapshot | undefined>> | null = null;

  async function sendRequest() {
    const paths = Array.from(queuedPaths);
    queuedPaths.clear();
    nextRequest = null;
    const snapshots = await firestore.getAll(...paths.map((path) => firestore.doc(path)));
    return new Map(paths.map((path, index) => [path, snapshots[index]]));
  }

  return async (paths) => {
    if (paths.length === 0) return [];
    for (const path of paths) queuedPaths.add(path);
    const snapshotsByPath = await (nextRequest ??= Promise.resolve().then(sendRequest));
    return paths.map((path) => snapshotsByPath.get(path) as DocumentSnapshot);
  };
}
