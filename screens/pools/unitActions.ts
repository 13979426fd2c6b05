import type { Company } from '@/domain/company/types';
import { getRepairError, getRetireError } from '@/domain/condition/lifecycle';
import {
  getDamageReportError,
  getFoundReportError,
  getMissingReportError,
} from '@/domain/condition/reportChecks';
import { listCustodyActions } from '@/domain/custody/custodyActions';
import { acceptsUserContent } from '@/domain/operations/defineOperation';
import type { User } from '@/domain/people/types';
import type { RecordReader } from '@/domain/records/types';
import { canSubmitOperation } from '@/domain/registry/operations';
import type { Tool } from '@/domain/tools/types';

const MOVE_ACTIONS = ['transfer', 'return', 'checkIn'] as const;
const CONDITION_ACTIONS = [
  'reportFound',
  'markRepaired',
  'reportDamaged',
  'reportMissing',
  'retireTool',
] as const;
export type UnitAction = (typeof MOVE_ACTIONS | typeof CONDITION_ACTIONS)[number];

/** Lists what `user` can do with units like `unit`: what the card of such a single tool offers. */
export function listUnitActions(
  reader: RecordReader,
  user: User,
  company: Company,
  unit: Tool,
): UnitAction[] {
  const custodyActions = listCustodyActions(reader, user, unit);
  const isAllowed = {
    reportFound: !getFoundReportError(user, unit),
    markRepaired: !getRepairError(unit),
    reportDamaged: !getDamageReportError(user, unit),
    // This report needs a photo.
    reportMissing: !getMissingReportError(reader, user, unit) && acceptsUserContent(company),
    retireTool: !getRetireError(unit),
  };
  return [
    ...MOVE_ACTIONS.filter((action) => custodyActions.includes(action)),
    ...CONDITION_ACTIONS.filter((op) => isAllowed[op] && canSubmitOperation(user, company, op)),
  ];
}
