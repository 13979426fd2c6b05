import { registerTool } from './registerTool';
import { reportDamaged, reportFound, reportMissing } from './reports';

export const toolOperations = { registerTool, reportDamaged, reportFound, reportMissing };
