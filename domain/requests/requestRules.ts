import { orderBy } from 'es-toolkit';

import type { User } from '@/domain/people/types';
import type { RecordSource } from '@/domain/records/RecordStore';
import { hasRole, type Role } from '@/domain/roles';
import { countCategoryNames } from '@/domain/tools/categories';

import type { EquipmentRequest } from './types';

export const ANSWER_ROLES: readonly Role[] = ['warehouse', 'manager'];

export function canAnswerRequest(user: User, request: EquipmentRequest): boolean {
  return request.state === 'submitted' && hasRole(user, ...ANSWER_ROLES);
}

export function canFulfillRequest(user: User, request: EquipmentRequest): boolean {
  return (request.state === 'approved' || request.state === 'partly') && hasRole(user, 'warehouse');
}

/** Lists what a request line can name, most numerous first. A tool without a category is listed by its name. */
export function listRequestableCategories(source: RecordSource): string[] {
  const names = source
    .listRecords('tools')
    .filter((tool) => tool.status !== 'retired')
    .map((tool) => tool.category || tool.name);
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
