import { updateQualifications } from '@/domain/qualifications/qualifications';

import { addCertification } from './fieldRecords';
import { addTool, runServerTransaction } from './testCompany';

/** Adds a verified Aerial Lift card, with the record that derives from it. */
export function addLiftCard(company, userId, fields) {
  addCertification(company, userId, { type: 'Aerial Lift', ...fields });
  runServerTransaction(company, (transaction) => updateQualifications(transaction, userId));
}

/** Adds a tool of the category Lifts, which requires an Aerial Lift card. */
export function addLift(company, fields = {}) {
  company.runOperation('warehouse', 'updateCategory', {
    categoryName: 'Lifts',
    requiredCardTypes: ['Aerial Lift'],
  });
  return addTool(company, { name: 'Scissor lift', category: 'Lifts', ...fields });
}

/** Adds a tool whose calibration is due on `firstDueDate`. */
export function addMeter(company, firstDueDate, fields = {}) {
  const tool = addTool(company, { name: 'Multimeter', hasOwnSchedules: true, ...fields });
  company.updateRecord('companies', company.companyId, { hasHandoverRules: true });
  company.addRecord('inspectionSchedules', {
    id: company.createUuid(),
    categoryId: null,
    toolId: tool.id,
    name: 'Calibration',
    interval: { count: 12, unit: 'months' },
    firstDueDate,
    isArchived: false,
    createdAt: company.now,
    toolRetiredAt: null,
  });
  return tool;
}
