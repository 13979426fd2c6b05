import { Timestamp } from 'firebase-admin/firestore';

import { DAY_MS, MINUTE_MS } from '@/domain/time';
import type { ServerContext } from '@/functions/serverContext';

/** Longer than one send can take. After it, another attempt assumes that the holder crashed. */
const LEASE_MS = 5 * MINUTE_MS;
/** Longer than a queue entry lives. */
const RETENTION_MS = 10 * DAY_MS;

interface DeliveryDocument {
  isFinished: boolean;
  leaseExpiresAt: number;
  deleteAt: Timestamp;
}

/**
 * Runs `sendMessage` unless it has succeeded for `deliveryId`. Throws while another attempt is running. Only a
 * failure between the server's acceptance and the final write can repeat a message.
 */
export async function deliverOnce(
  { services }: ServerContext,
  deliveryId: string,
  sendMessage: () => Promise<void>,
): Promise<void> {
  const reference = services.firestore.collection('emailDeliveries').doc(deliveryId);
  const snapshot = await reference.get();
  const previous = snapshot.data() as DeliveryDocument | undefined;
  const now = services.getTime();
  if (previous?.isFinished) return;
  if (previous && previous.leaseExpiresAt > now)
    throw new Error(`Delivery ${deliveryId} is leased by another attempt`);
  const lease = {
    isFinished: false,
    leaseExpiresAt: now + LEASE_MS,
    deleteAt: Timestamp.fromMillis(now + RETENTION_MS),
  };
  await (previous
    ? reference.update(lease, { lastUpdateTime: snapshot.updateTime })
    : reference.create(lease));
  try {
    await sendMessage();
  } catch (error) {
    await reference.update({ leaseExpiresAt: 0 });
    throw error;
  }
  await reference.update({ isFinished: true });
}
