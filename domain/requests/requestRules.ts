import { orderBy } from 'es-toolkit';

import type { User } from '@/domain/people/types';
import { getHistoricalRecord } from '@/domain/records/archivedRecords';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { RecordReader } from '@/domain/records/types';
import { hasRole, type Role } from '@/domain/roles';
import { countCategoryNames, getCategoryName, isSameCategory } from '@/domain/tools/categories';
import type { Tool } from '@/domain/tools/types';

import type { EquipmentRequest, RequestLine } from './types';

export const ANSWER_ROLES: readonly Role[] = ['warehouse', 'manager'];

export function canAnswerRequest(user: User, request: EquipmentRequest): boolean {
  return request.state === 'submitted' && hasRole(user, ...ANSWER_ROLES);
}

export function canChangeRequest(user: User, request: EquipmentRequest): boolean {
  return request.state === 'submitted' && canCancelRequest(user, request);
}

export function canCancelRequest(user: User, request: EquipmentRequest): boolean {
  return request.closedAt === null && request.requesterId === user.id && hasRole(user, 'foreman');
}

export function isRequestApproved({ state }: EquipmentRequest): boolean {
  return state === 'approved' || state === 'partly';
}

export function canChangeAnswer(user: User, request: EquipmentRequest): boolean {
  return isRequestApproved(request) && hasRole(user, ...ANSWER_ROLES);
}

export function canFulfillRequest(user: User, request: EquipmentRequest): boolean {
  return isRequestApproved(request) && hasRole(user, 'warehouse');
}

export function getRequestLineName(reader: RecordReader, { itemId, category }: RequestLine): string {
  return category
    ? getCategoryName(reader, category)
    : (getHistoricalRecord(reader, 'items', itemId)?.name ?? '');
}

/** A tool without a category is requested by its name. */
function getRequestableName(tool: Tool): string {
  return tool.category || tool.name;
}

/** Counts the `tools` that `line` asks for. */
export function countRequestedTools(
  reader: RecordReader,
  { category }: RequestLine,
  tools: readonly Tool[],
): number {
  return tools.filter((tool) => category && isSameCategory(reader, category, getRequestableName(tool)))
    .length;
}

export function listSentTools(reader: RecordReader, request: EquipmentRequest): Tool[] {
  return request.sentToolIds.flatMap((toolId) => getHistoricalRecord(reader, 'tools', toolId) ?? []);
}

/** Lists what a request line can name, most numerous first. */
export function listRequestableCategories(source: RecordSource): string[] {
  const names = source
    .listRecords('tools')
    .filter((tool) => tool.status !== 'retired')
    .map(getRequestableName);
  return countCategoryNames(source, names).map(({ name }) => name);
}

/** Lists the requests that `user` made or can answer: open ones by needed-by date, then the last closed. */
export function listUserRequests(requests: readonly EquipmentRequest[], user: User): EquipmentRequest[] {
  return orderBy(
    hasRole(user, ...ANSWER_ROLES) ? requests : requests.filter((request) => request.requesterId === user.id),
    [(request) => request.closedAt ?? Infinity, 'neededBy', 'createdAt'],
    ['desc', 'asc', 'asc'],
  );
}
