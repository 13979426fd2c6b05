import { memoize, sortBy, uniq } from 'es-toolkit';

import type { Failure } from '@/domain/operations/errors';
import { getIdPrefix, getIdSeed, removeIdIndex } from '@/domain/records/recordIds';
import { COLLECTION_NAMES } from '@/domain/registry/collections';

import { listFailures, type OutboxItem } from './outboxItem';

const UUID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/** A failed item and the later ones that failed only because it did. They are shown, retried and dismissed as one. */
export interface FailureGroup {
  item: OutboxItem;
  dependentItems: OutboxItem[];
}

function listPayloadIds({ payload }: OutboxItem): string[] {
  return uniq(JSON.stringify(payload ?? null).match(UUID_PATTERN) ?? []);
}

/** A failure that names no tool applies to every tool of the item. */
function hasFailedForTool(item: OutboxItem, toolName: unknown): boolean {
  return listFailures(item).some(({ params }) => (params.toolName ?? toolName) === toolName);
}

/** The groups are computed again after each push, and a prefix costs a hash. */
const getPrefixGetter = memoize((idSeed: string) =>
  memoize((collection: string) => getIdPrefix(idSeed, collection)),
);

/**
 * A failure follows from a failed item if it misses a record which that item was to create, or if it names the custody
 * state which that item was to give the same tool.
 */
export function groupFailedItems(userId: string, failedItems: readonly OutboxItem[]): FailureGroup[] {
  const missedCollections = uniq(
    failedItems.flatMap(listFailures).flatMap(({ params }) => params.collection ?? []),
  );
  const groups: FailureGroup[] = [];
  const groupsByIdPrefix = new Map<string, FailureGroup>();
  const groupsByClientId = new Map<string, FailureGroup>();

  function findCauseGroup(
    { code, params }: Failure,
    payloadIds: string[],
    lineId?: string,
  ): FailureGroup | undefined {
    if (code === 'not_found')
      return (lineId ? [lineId] : payloadIds)
        .map((id) => groupsByIdPrefix.get(removeIdIndex(id)))
        .find(Boolean);
    if (code !== 'changed_by_someone_else') return undefined;
    return payloadIds
      .flatMap((id) => groupsByClientId.get(id) ?? [])
      .find(({ item }) => hasFailedForTool(item, params.toolName));
  }

  for (const item of sortBy(failedItems, ['outboxIndex'])) {
    const failures = listFailures(item);
    const payloadIds = listPayloadIds(item);
    const causeGroups = failures.map((failure, index) =>
      findCauseGroup(failure, payloadIds, item.result?.rejectedLines[index]?.id),
    );
    const group = (causeGroups.every(Boolean) && causeGroups[0]) || { item, dependentItems: [] };
    if (group.item === item) groups.push(group);
    else group.dependentItems.push(item);
    groupsByClientId.set(item.clientId, group);
    const getPrefix = getPrefixGetter(getIdSeed(userId, item.clientId));
    for (const collection of missedCollections) groupsByIdPrefix.set(getPrefix(String(collection)), group);
  }
  return groups;
}

/** A retry has a new `clientId` and so creates records with new IDs. This rewrites the payloads that name the old. */
export class RetryIdMapper {
  private readonly replacements = new Map<string, string>();

  constructor(private readonly userId: string) {}

  addRetry(clientId: string, retryClientId: string): void {
    this.replacements.set(clientId, retryClientId);
    for (const collection of COLLECTION_NAMES) {
      const getPrefix = (id: string) => getIdPrefix(getIdSeed(this.userId, id), collection);
      this.replacements.set(getPrefix(clientId), getPrefix(retryClientId));
    }
  }

  mapPayload(payload: unknown): unknown {
    const json = JSON.stringify(payload ?? null).replace(UUID_PATTERN, (id) => {
      const prefix = removeIdIndex(id);
      return this.replacements.get(id) ?? id.replace(prefix, this.replacements.get(prefix) ?? prefix);
    });
    return JSON.parse(json);
  }
}
