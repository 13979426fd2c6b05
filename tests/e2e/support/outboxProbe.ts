/** Cuts the phone's signal, and returns a handle that lists and discards what the app then puts in its outbox. */
export function installOutboxProbe(page) {
  return page.evaluateHandle(() => {
    const { services, signalSwitch } = globalThis.toolmusterDev;
    const store = services.keyValueStore;
    const { setValues } = store;
    const itemsByKey = new Map();
    let pendingWriteCount = 0;
    signalSwitch.setValue(false);
    store.setValues = (entries) => {
      for (const [key, value] of entries)
        if (key.startsWith('outbox/')) itemsByKey.set(key, JSON.parse(value));
      pendingWriteCount += 1;
      return setValues(entries).finally(() => (pendingWriteCount -= 1));
    };

    async function waitUntilIdle() {
      const deadline = performance.now() + 3000;
      for (let idleFrameCount = 0; idleFrameCount < 2 && performance.now() < deadline;) {
        await new Promise(requestAnimationFrame);
        // On a busy machine React renders in slices over many frames. A background task runs after the last one.
        await scheduler.postTask(() => {}, { priority: 'background' });
        const isBusy = pendingWriteCount > 0 || document.querySelector('button[aria-busy="true"]');
        idleFrameCount = isBusy ? 0 : idleFrameCount + 1;
      }
    }

    return {
      waitUntilIdle,
      listItems: () => waitUntilIdle().then(() => [...itemsByKey.values()]),
      deleteItems: () => store.deleteValues([...itemsByKey.keys()]).then(() => itemsByKey.clear()),
    };
  });
}

/** The operations that the app submits without a control, or as a further part of one action. */
export const AUTOMATIC_OPERATIONS = [
  'applyCountPage',
  'markConversationRead',
  'markNotificationsRead',
  'recordDetections',
];

export async function listSubmittedOperations(outboxProbe) {
  const items = await outboxProbe.evaluate((probe) => probe.listItems());
  return items.map((item) => item.op).filter((op) => !AUTOMATIC_OPERATIONS.includes(op));
}
