import { notifyUsers } from '@/domain/notifications/notifyUsers';
import type { NotificationKind } from '@/domain/notifications/types';
import type { RecordTransaction } from '@/domain/operations/context';
import type { MessageParams } from '@/domain/operations/errors';
import type { RecordKey } from '@/domain/records/types';
import type { Tool } from '@/domain/tools/types';

interface NotificationOptions {
  /** The record that the notification opens. Defaults to the group's first tool. */
  target?: RecordKey;
  params?: MessageParams;
}

interface NotificationGroup extends NotificationOptions {
  userId: string;
  kind: NotificationKind;
  firstTool: Tool;
  toolIds: Set<string>;
}

/** Merges an operation's per-tool notifications into one per recipient, kind and target. */
export class ToolNotifier {
  private readonly groups = new Map<string, NotificationGroup>();

  constructor(private readonly transaction: RecordTransaction) {}

  addTool(
    userIds: readonly (string | null)[],
    kind: NotificationKind,
    tool: Tool,
    options: NotificationOptions = {},
  ): void {
    for (const userId of userIds) {
      if (!userId) continue;
      const groupKey = `${userId}/${kind}/${options.target?.id ?? ''}`;
      const group = this.groups.get(groupKey) ?? {
        ...options,
        userId,
        kind,
        firstTool: tool,
        toolIds: new Set(),
      };
      if (group.toolIds.has(tool.id)) continue;
      group.toolIds.add(tool.id);
      this.groups.set(groupKey, group);
      this.transaction.addRollbackAction(() => {
        group.toolIds.delete(tool.id);
        if (group.toolIds.size === 0) this.groups.delete(groupKey);
      });
    }
  }

  sendNotifications(): void {
    for (const { userId, kind, firstTool, toolIds, target, params } of this.groups.values()) {
      notifyUsers(this.transaction, [userId], {
        kind,
        targetType: target?.collection ?? 'tools',
        targetId: target?.id ?? firstTool.id,
        params: { ...params, toolName: firstTool.name, count: toolIds.size },
      });
    }
    this.groups.clear();
  }
}
