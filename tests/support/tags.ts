import { EventEmitter } from 'node:events';

import { listCountPagePayloads } from '@/domain/counts/countPages';

/** Returns the Eddystone-UID identity whose instance is `tagNumber`. */
export function createTagId(tagNumber) {
  return `7e57000000000000cafe${tagNumber.toString(16).padStart(12, '0')}`;
}

/** Returns a `submitCount` payload whose lists are empty unless `fields` fills them. */
export function createCountPayload(placeId, fields = {}) {
  return {
    placeId,
    method: 'ble',
    foundToolIds: [],
    missingToolIds: [],
    unexpectedToolIds: [],
    unknownTagIds: [],
    sweepWarning: null,
    ...fields,
  };
}

/** Submits a count and the `detections` made during it to a `SyncClient`, as the count screen does. */
export async function submitCountWithPages(client, payload, detections = []) {
  const submission = await client.submitOperation('submitCount', { ...payload, defersFirstPage: true });
  const [count] = submission.listWrittenRecords('counts');
  const detectionsByToolId = new Map(detections.map((detection) => [detection.toolId, detection]));
  for (const page of listCountPagePayloads(count, detectionsByToolId))
    await client.submitOperation('applyCountPage', page);
}

/** Returns a double of React Native's `AppState`. */
export function createAppState() {
  const emitter = new EventEmitter();
  const appState = {
    currentState: 'active',
    addEventListener: (type, listener) => void emitter.on(type, listener),
    emitFocus: () => emitter.emit('focus'),
    setState(state) {
      appState.currentState = state;
      emitter.emit('change', state);
    },
  };
  return appState;
}
