import type { Notification } from '@/domain/notifications/types';
import { Emitter } from '@/sync/Emitter';
import type { Unsubscribe } from '@/sync/ports';
import type { RecordView } from '@/sync/view/OptimisticView';

export interface PushGateway {
  /** Starts delivering the notifications of the user whom `view` belongs to. */
  register(view: RecordView): Unsubscribe;
  onMessage(listener: (notification: Notification) => void): Unsubscribe;
}

/** Delivers each notification that the Firestore listener adds to the view while the app is open. */
export function createListenerPushGateway(): PushGateway {
  const emitter = new Emitter<Notification>();
  return {
    register: (view) =>
      view.subscribeToChanges((changes) => {
        for (const { collection, previous, current } of changes) {
          if (collection === 'notifications' && current && !previous)
            emitter.emitEvent(current as Notification);
        }
      }),
    onMessage: emitter.addListener,
  };
}
