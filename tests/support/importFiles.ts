import { parseImportFile } from '@/console/src/import/parseImportFile';
import { planImport } from '@/console/src/import/plan/planImport';

export function parseText(recordType, text, options) {
  return parseImportFile(Buffer.from(text), 'file.csv', recordType, options);
}

/** Imports CSV text into an in-memory company and returns the rows of the preview. */
export async function importText(company, recordType, text, options = {}) {
  const file = await parseText(recordType, text, options);
  const createPlan = () => planImport(company, recordType, file, { locale: 'en', ...options });
  const preview = createPlan();
  for (const { op, payload } of preview.setupOperations) company.runOperation('manager', op, payload);
  for (const { op, payload } of createPlan().operations) company.runOperation('manager', op, payload);
  return preview.rows;
}

export function listActions(rows) {
  return rows.map((row) => row.action);
}
