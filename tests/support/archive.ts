export function archiveRecord(company, collection, id, fields = {}) {
  return company.runOperation('manager', 'removeRecords', { collection, recordIds: [id], ...fields });
}

export function restoreRecord(company, id) {
  return company.runOperation('manager', 'restoreRecords', { recordIds: [id] });
}

/** Returns the survivor after the merge. */
export function mergeToolRecords(company, survivor, duplicate) {
  company.runOperation('warehouse', 'mergeTools', { toolId: survivor.id, duplicateToolId: duplicate.id });
  return company.getRecord('tools', survivor.id);
}
