import { expect, test, vi } from 'vitest';

import { guardListenerStart } from './listenerGuard';

const CURSOR = 5;

function startGuardedSubscription() {
  const subscriptions = [];
  const transport = {
    subscribeToChanges(_viewer, cursor, observer) {
      const subscription = {
        cursor,
        isActive: true,
        deliverBatch: (sequenceNumber, writes) =>
          observer.onChanges({ sequence: { sequenceNumber }, writes }),
      };
      subscriptions.push(subscription);
      return () => (subscription.isActive = false);
    },
  };
  const onChanges = vi.fn();
  const unsubscribe = guardListenerStart(transport).subscribeToChanges({}, CURSOR, { onChanges });
  return {
    subscriptions,
    unsubscribe,
    listWrites: () => onChanges.mock.calls.map(([batch]) => batch.writes),
  };
}

test('a subscription that starts without a commit passes on every batch', () => {
  const { subscriptions, listWrites } = startGuardedSubscription();
  subscriptions[0].deliverBatch(CURSOR, []);
  subscriptions[0].deliverBatch(CURSOR + 1, ['tool']);
  expect(listWrites()).toEqual([[], ['tool']]);
  expect(subscriptions).toHaveLength(1);
});

test('a subscription starts again from its cursor until no commit falls into its start', () => {
  const { subscriptions, unsubscribe, listWrites } = startGuardedSubscription();
  subscriptions[0].deliverBatch(CURSOR + 1, []);
  subscriptions[1].deliverBatch(CURSOR + 2, ['tool']);
  subscriptions[2].deliverBatch(CURSOR + 2, ['tool', 'place']);
  expect(listWrites()).toEqual([['tool', 'place']]);
  expect(subscriptions).toMatchObject([false, false, true].map((isActive) => ({ cursor: CURSOR, isActive })));
  unsubscribe();
  expect(subscriptions[2].isActive).toBe(false);
});
