/** Lists an import in an in-memory company and returns its ID. */
export function startTestImport(company) {
  const importId = company.createUuid();
  company.runOperation('manager', 'startImport', {
    importId,
    recordType: 'tools',
    fileName: 'tools.csv',
    rowCount: 1,
  });
  return importId;
}
