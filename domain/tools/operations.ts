import { mergeCategory, separateCategory, updateCategory } from './categoryOperations';
import { registerTool } from './registerTool';
import { linkToolLabel, unlinkToolLabel, linkKitLabel, unlinkKitLabel } from './toolLabels';
import { updateTool } from './updateTool';

export const toolOperations = {
  registerTool,
  updateTool,
  linkToolLabel,
  unlinkToolLabel,
  updateCategory,
  mergeCategory,
  separateCategory,
  linkKitLabel,
  unlinkKitLabel,
};
