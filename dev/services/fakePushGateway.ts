import type { Notification } from '@/domain/notifications/types';
import { createListenerPushGateway, type PushGateway } from '@/services/push/PushGateway';
import { Emitter } from '@/sync/Emitter';

/** Delivers notifications from a local queue, which the Firestore listener and `enqueueNotification` fill. */
export function createFakePushGateway(): PushGateway & {
  enqueueNotification(notification: Notification): void;
} {
  const listenerGateway = createListenerPushGateway();
  const emitter = new Emitter<Notification>();

  function enqueueNotification(notification: Notification): void {
    setTimeout(() => emitter.emitEvent(notification));
  }

  listenerGateway.onMessage(enqueueNotification);
  return { register: listenerGateway.register, onMessage: emitter.addListener, enqueueNotification };
}
