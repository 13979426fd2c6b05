import { canMoveTool, getUnusableToolError } from '@/domain/custody/custodyChecks';
import type { ErrorCode } from '@/domain/operations/errors';
import type { User } from '@/domain/people/types';
import type { RecordReader } from '@/domain/records/types';
import { FIELD_ROLES, hasRole } from '@/domain/roles';
import { getResponsibleUserId } from '@/domain/tools/responsibility';
import type { Tool } from '@/domain/tools/types';

// Each function returns why `user` cannot make the report, or null. Screens and handlers share them.

export function getDamageReportError(user: User, tool: Tool): ErrorCode | null {
  return hasRole(user, ...FIELD_ROLES) ? getUnusableToolError(tool) : 'permission_denied';
}

export function getMissingReportError(reader: RecordReader, user: User, tool: Tool): ErrorCode | null {
  if (!hasRole(user, ...FIELD_ROLES)) return 'permission_denied';
  const isUnattended = getResponsibleUserId(reader, tool) === null && tool.status !== 'in_transit';
  const isAllowed = isUnattended || canMoveTool(reader, user, tool);
  return getUnusableToolError(tool) ?? (isAllowed ? null : 'not_holder');
}

export function getFoundReportError(user: User, tool: Tool): ErrorCode | null {
  if (!hasRole(user, ...FIELD_ROLES)) return 'permission_denied';
  return tool.status === 'missing' ? null : 'tool_not_missing';
}
