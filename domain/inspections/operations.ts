import { recordInspections, voidInspection } from './resultOperations';
import { createInspectionSchedule, updateInspectionSchedule } from './scheduleOperations';

export const inspectionOperations = {
  createInspectionSchedule,
  updateInspectionSchedule,
  recordInspections,
  voidInspection,
};
