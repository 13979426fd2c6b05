import { isDeferredToken } from '@/domain/registry/replicaPages';

const heldPages = new WeakSet();

/** Delays the requests of `page` for the records that load last. Call it before signing in. Returns their release. */
export async function holdBackfill(page) {
  let resolve;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  heldPages.add(page);
  await page.route('**/getReplicaPage', async (route) => {
    const pageTokens = route.request().postDataJSON()?.data.pageTokens ?? [];
    if (pageTokens.length > 0 && pageTokens.every(isDeferredToken)) await promise;
    await route.fallback();
  });
  return () => {
    heldPages.delete(page);
    resolve();
  };
}

export function isBackfillHeld(page) {
  return heldPages.has(page);
}
