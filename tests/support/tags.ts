import { EventEmitter } from 'node:events';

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
