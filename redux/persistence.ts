import { attempt } from 'es-toolkit';

import type { KeyValueStore } from '@/sync/ports';

import { migrateInterfaceState } from './migrateInterfaceState';
import { createInterfaceStore, type InterfaceState, type InterfaceStore } from './store';

const KEY_PREFIX = 'interface/1/';

async function loadState(keyValueStore: KeyValueStore): Promise<Partial<InterfaceState>> {
  const keys = await keyValueStore.listKeys(KEY_PREFIX);
  const values = await keyValueStore.getValues(keys);
  // An unreadable slice is undefined, which gives it its initial state.
  return Object.fromEntries(
    keys.map((key, index) => [
      key.slice(KEY_PREFIX.length),
      attempt((): unknown => JSON.parse(values[index] ?? ''))[1] ?? undefined,
    ]),
  );
}

/** Restores the store from `keyValueStore`, and afterwards writes each slice when it changes. */
export async function openInterfaceStore(keyValueStore: KeyValueStore): Promise<InterfaceStore> {
  const store = createInterfaceStore(migrateInterfaceState(await loadState(keyValueStore)));
  let savedState: Record<string, unknown> = store.getState();
  store.subscribe(() => {
    const changedSlices = Object.entries(store.getState()).filter(
      ([name, slice]) => slice !== savedState[name],
    );
    savedState = store.getState();
    if (changedSlices.length === 0) return;
    keyValueStore
      .setValues(changedSlices.map(([name, slice]) => [KEY_PREFIX + name, JSON.stringify(slice)]))
      .catch(() => {
        // The next change then writes every slice.
        savedState = {};
      });
  });
  return store;
}
