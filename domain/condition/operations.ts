import { markRepaired, reinstateTool, retireTool } from './lifecycle';
import { reportDamaged, reportFound, reportMissing } from './reports';

export const conditionOperations = {
  reportDamaged,
  reportFound,
  reportMissing,
  markRepaired,
  retireTool,
  reinstateTool,
};
