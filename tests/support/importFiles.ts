import { parseImportFile } from '@/console/src/import/parseImportFile';
import { planImport } from '@/console/src/import/plan/planImport';
import { planUndo } from '@/console/src/import/plan/planUndo';
import { completeSteps } from '@/console/src/import/plan/steps';

export function parseText(recordType, text, options) {
  return parseImportFile(Buffer.from(text), options?.fileName ?? 'file.csv', recordType, options);
}

function runOperations(company, userId, operations) {
  for (const { op, payload } of operations)
    company.runOperation(userId, op, JSON.parse(JSON.stringify(payload)));
}

/** Returns a function that plans the import of CSV text into an in-memory company. */
async function createPlanner(company, recordType, text, options) {
  const file = await parseText(recordType, text, options);
  const planOptions = { locale: 'en', importId: company.createUuid(), fileName: 'file.csv', ...options };
  return () => completeSteps(planImport(company, recordType, file, planOptions));
}

export async function previewText(company, recordType, text, options = {}) {
  return (await createPlanner(company, recordType, text, options))();
}

/** Imports CSV text into an in-memory company and returns the rows of the preview. */
export async function importText(company, recordType, text, options = {}) {
  const createPlan = await createPlanner(company, recordType, text, options);
  const preview = createPlan();
  runOperations(company, 'manager', preview.setupOperations);
  runOperations(company, 'manager', createPlan().operations);
  return preview.rows;
}

/** Undoes the import with `index` among those of the company, and returns the plan. */
export function undoImportAt(company, index, userId = 'manager') {
  const { id } = company.listRecords('imports').at(index);
  const plan = completeSteps(planUndo(company, company.getRecord('users', userId), id));
  runOperations(company, userId, plan.operations);
  return plan;
}

export function listActions(rows) {
  return rows.map((row) => row.action);
}
