import type { NotificationContent } from '@/domain/notifications/types';
import type { CollectionName, LinkCollectionName } from '@/domain/records/types';

import type { RouteTarget } from './routes';

type TargetGetter = (id: string) => RouteTarget;

const TARGET_GETTERS: Record<LinkCollectionName, TargetGetter> &
  Partial<Record<CollectionName, TargetGetter>> = {
  companies: () => ['Tabs', { screen: 'Home' }],
  tools: (toolId) => ['Tool', { toolId }],
  kits: (kitId) => ['Kit', { kitId }],
  pools: (poolId) => ['Pool', { poolId }],
  places: (placeId) => ['ToolList', { placeId }],
  transfers: (transferId) => ['TransferDetail', { transferId }],
  counts: (countId) => ['CountDetail', { countId }],
  bins: (binId) => ['Bin', { binId }],
  items: (itemId) => ['Item', { itemId }],
  reorders: () => ['Reorders'],
  planSheets: (sheetId) => ['PlanSheet', { sheetId }],
  tasks: (taskId) => ['Task', { taskId }],
  equipmentRequests: (requestId) => ['Request', { requestId }],
  certifications: (certificationId) => ['Certification', { certificationId }],
  conversations: (conversationId) => ['Conversation', { conversationId }],
  users: (userId) => ['Person', { userId }],
};

/** Returns the screen that shows a record, or null when the app has none for its collection. */
export function getRecordTarget(collection: CollectionName, id: string): RouteTarget | null {
  return TARGET_GETTERS[collection]?.(id) ?? null;
}

/** Returns the screen that a notification opens. */
export function getNotificationTarget({ targetType, targetId }: NotificationContent): RouteTarget | null {
  return getRecordTarget(targetType, targetId);
}
