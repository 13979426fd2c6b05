import { checkInTools } from './checkInTools';
import { decideHandover } from './decideHandover';
import {
  acceptTransferLines,
  cancelTransferLines,
  rejectTransferLines,
  undoTransferLines,
} from './decisions';
import { changeDueDate, changeToolJob } from './loanEdits';
import { declineToolRequest, requestTool, withdrawToolRequest } from './requestTool';
import { transferTools } from './transferTools';

export const custodyOperations = {
  transferTools,
  acceptTransferLines,
  rejectTransferLines,
  cancelTransferLines,
  undoTransferLines,
  checkInTools,
  changeToolJob,
  changeDueDate,
  decideHandover,
  requestTool,
  declineToolRequest,
  withdrawToolRequest,
};
