import { difference, isPlainObject, uniq } from 'es-toolkit';

import { isCustodyCurrent } from '@/domain/custody/custodyChecks';
import { getToolRequestId } from '@/domain/custody/toolRequests';
import type { OperationContext } from '@/domain/operations/context';
import { getSurvivorId } from '@/domain/records/archivedRecords';
import type { RecordKey, RecordReader } from '@/domain/records/types';
import { toRemovedRecord } from '@/domain/removal/removeRecord';

/** The payload fields that name tools, also where `listReads` leaves them out. */
const TOOL_ID_FIELD_PATTERN = /toolIds?$/i;

/**
 * An operation that saw the custody which a merge dropped applies if it occurred after the custody that survived.
 * Otherwise it loses the conflict, as it would have with one record.
 */
function followCustody(context: OperationContext, toolId: string, seenOperationId: string): string {
  const tool = context.getRecord('tools', toolId);
  if (!tool || isCustodyCurrent(tool, seenOperationId)) return seenOperationId;
  for (const { id } of context.queryRecords('archivedRecords', 'survivorId', toolId)) {
    const entry = context.getRecord('removedRecords', id);
    if (!entry?.merge) continue;
    const mergedTool = toRemovedRecord('tools', { id, fields: entry.merge.mergedFields });
    const wasCurrent = [entry.fields, entry.merge.previousFields].some((fields) =>
      isCustodyCurrent(toRemovedRecord('tools', { id, fields }), seenOperationId),
    );
    if (wasCurrent && context.occurredAt >= mergedTool.custodyChangedAt) return mergedTool.custodyOperationId;
  }
  return seenOperationId;
}

/** A count that saw either label has seen the tool, and it is found if either record was expected. */
function reconcileCount(fields: Record<string, unknown>) {
  const { foundToolIds, missingToolIds, unexpectedToolIds } = fields;
  if (!Array.isArray(foundToolIds) || !Array.isArray(missingToolIds) || !Array.isArray(unexpectedToolIds))
    return fields;
  const unexpectedIds = new Set(unexpectedToolIds);
  const foundIds = uniq([...foundToolIds, ...missingToolIds.filter((id) => unexpectedIds.has(id))]);
  return {
    ...fields,
    foundToolIds: foundIds,
    missingToolIds: difference(missingToolIds, foundIds),
    unexpectedToolIds: difference(unexpectedToolIds, foundIds),
  };
}

/** Returns, by the ID that `reads` names, the ID of the record that a merge has put in its place. */
function mapReplacedIds(reader: RecordReader, reads: readonly RecordKey[]): Map<string, string> {
  const replacedIds = new Map<string, string>();
  for (const { collection, id } of reads) {
    if (collection === 'tools') replacedIds.set(id, getSurvivorId(reader, id));
    const request = collection === 'toolRequests' && reader.getRecord('toolRequests', id);
    if (request)
      replacedIds.set(id, getToolRequestId(request.requesterId, getSurvivorId(reader, request.toolId)));
  }
  return replacedIds;
}

/**
 * Returns the parsed payload of a late operation with each merged tool replaced by its survivor. Lines keep their
 * indexes, from which later operations derive IDs.
 */
export function followMerges(
  context: OperationContext,
  payload: unknown,
  reads: readonly RecordKey[],
): unknown {
  const replacedIds = mapReplacedIds(context, reads);
  function rewriteValue(value: unknown, field: string): unknown {
    if (typeof value === 'string') {
      if (TOOL_ID_FIELD_PATTERN.test(field)) return getSurvivorId(context, value);
      return (/Ids?$/.test(field) && replacedIds.get(value)) || value;
    }
    if (Array.isArray(value)) {
      const elements = value.map((element) => rewriteValue(element, field));
      return TOOL_ID_FIELD_PATTERN.test(field) ? uniq(elements) : elements;
    }
    if (!isPlainObject(value) || field === 'seenValues') return value;
    const fields = Object.fromEntries(
      Object.entries(value).map(([key, member]) => [key, rewriteValue(member, key)]),
    );
    if (typeof fields.toolId === 'string' && typeof fields.custodyOperationId === 'string')
      fields.custodyOperationId = followCustody(context, fields.toolId, fields.custodyOperationId);
    return reconcileCount(fields);
  }
  return rewriteValue(payload, '');
}
