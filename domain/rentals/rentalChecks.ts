import { getRetireError } from '@/domain/condition/lifecycle';
import type { ErrorCode } from '@/domain/operations/errors';
import { isOnRent } from '@/domain/tools/toolStatus';
import type { Tool } from '@/domain/tools/types';

/** A missing rental can be returned, because vendors collect tools without telling anyone. */
export function getVendorReturnError(tool: Tool): ErrorCode | null {
  if (!isOnRent(tool)) return 'tool_not_rented';
  return tool.repairId ? 'repair_open' : getRetireError(tool);
}
