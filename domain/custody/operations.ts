import { checkInTools } from './checkInTools';
import {
  acceptTransferLines,
  cancelTransferLines,
  rejectTransferLines,
  undoTransferLines,
} from './decisions';
import { transferTools } from './transferTools';

export const custodyOperations = {
  transferTools,
  acceptTransferLines,
  rejectTransferLines,
  cancelTransferLines,
  undoTransferLines,
  checkInTools,
};
