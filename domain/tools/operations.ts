import { createKit, deleteKit, updateKit } from './kits';
import { markRepaired, reinstateTool, retireTool } from './lifecycle';
import { registerTool } from './registerTool';
import { reportDamaged, reportFound, reportMissing } from './reports';
import { linkToolLabel, unlinkToolLabel } from './toolLabels';
import { updateTool } from './updateTool';

export const toolOperations = {
  registerTool,
  updateTool,
  linkToolLabel,
  unlinkToolLabel,
  reportDamaged,
  reportFound,
  reportMissing,
  markRepaired,
  retireTool,
  reinstateTool,
  createKit,
  updateKit,
  deleteKit,
};
