import { pick } from 'es-toolkit';

import { getLabelUrl } from '@/tests/support/testCompany';

/** The signing screen follows the signer's language, so a test that reads every screen in English needs this. */
export function setEnglishLocales(company) {
  for (const { id } of company.listRecords('users')) company.updateRecord('users', id, { locale: 'en' });
}

/** Returns, for each role's user of the sample company, the `[routeName, params]` pairs that they visit. */
export function listScreenVisits(company) {
  function findRecord(collection, isMatch = () => true) {
    const record = company.listRecords(collection).find(isMatch);
    if (!record) throw new Error(`The sample company has no matching record in ${collection}`);
    return record;
  }

  const toolId = findRecord('tools', (tool) => tool.holderUserId === 'crew').id;
  const taggedToolId = findRecord('tools', (tool) => tool.bleTagId && tool.status === 'available').id;
  const transfer = findRecord(
    'transfers',
    ({ fromUserId, toId }) => fromUserId === 'foreman' && toId === 'crew',
  );
  const claim = { ...pick(transfer, ['fromUserId', 'toType', 'toId']), clientId: company.createUuid() };
  const inspectedToolId = findRecord('inspections', ({ outcome }) => outcome === 'fail').toolId;
  const bin = findRecord('bins');
  const requestId = findRecord('equipmentRequests', ({ state }) => state === 'submitted').id;
  const task = findRecord('tasks', ({ assigneeId }) => assigneeId === 'crew');

  return {
    crew: [
      ['Tabs', { screen: 'Home' }],
      ['Tabs', { screen: 'Inbox' }],
      ['Tabs', { screen: 'Tools' }],
      ['Scan'],
      ['Badge'],
      ['Tool', { toolId }],
      ['ReportTool', { toolId, status: 'damaged' }],
      ['ReceiveTools'],
      ['Handover', { claim, toolIds: [taggedToolId], unknownToolCount: 1 }],
      ['FindNearby'],
      ['FindTool', { toolId: taggedToolId }],
      ['Link', { url: getLabelUrl('tool', { qrCode: '0123456789' }) }],
      ['Bin', { binId: bin.id }],
      ['Tasks'],
      ['Task', { taskId: task.id }],
      ['Certifications'],
      ['AddCertification'],
      ['Inspector'],
      ['Conversations'],
      ['Conversation', { userId: 'foreman' }],
      ['Settings'],
      ['OwnAddress'],
      ['Privacy'],
      ['SyncQueue'],
      ['SampleLabels'],
    ],
    foreman: [
      ['Tabs', { screen: 'Home' }],
      ['Transfer', { toolIds: [taggedToolId, toolId], toUserId: 'crew-2' }],
      ['TransferDetail', { transferId: transfer.id }],
      ['HandoverCode', { transferId: transfer.id }],
      ['SignInPerson', { userId: 'crew-5' }],
      ['Tool', { toolId: findRecord('tools', (tool) => tool.offRentDate).id }],
      ['Tool', { toolId: findRecord('tools', (tool) => tool.vendorReturn).id }],
      ['ToolList', { placeId: 'van-1' }],
      ['ToolGroups', { groupBy: 'people' }],
      ['Person', { userId: 'crew' }],
      ['Count', { placeId: 'van-1', method: 'ble' }],
      ['Projects'],
      ['Project', { projectId: findRecord('projects').id }],
      ['PlanSheet', { sheetId: task.sheetId }],
      ['TaskForm', { taskId: task.id }],
      ['MovePin', { taskId: task.id }],
      ['Requests'],
      ['NewRequest'],
      ['EditRequest', { requestId }],
      ['CrewCertifications'],
      ['CardWarnings'],
      ['Notifications'],
    ],
    warehouse: [
      ['Tabs', { screen: 'Home' }],
      ['Tabs', { screen: 'Menu' }],
      ['Tool', { toolId: taggedToolId }],
      ['RegisterTool'],
      ['EditTool', { toolId }],
      ['LinkLabel', { scannedCode: '4711' }],
      ['Kit', { kitId: findRecord('kits').id }],
      ['EditKit', { kitId: findRecord('kits').id }],
      ['Pool', { poolId: findRecord('pools').id }],
      ['EditPool', { poolId: findRecord('pools').id }],
      ['CheckIn'],
      ['Counter'],
      ['PairTag', { toolId }],
      ['WriteTag', { toolId }],
      ['LowBatteries'],
      ['DueTools'],
      ['DueInspections'],
      ['InspectTools', { toolId: inspectedToolId }],
      ['ToolInspections', { toolId: inspectedToolId }],
      ['Repairs'],
      ['Tool', { toolId: findRecord('tools', (tool) => tool.repairId).id }],
      ['Rentals'],
      ['FindAndCount'],
      ['CountDetail', { countId: findRecord('counts', (count) => count.results.kind === 'tools').id }],
      ['Items'],
      ['Item', { itemId: bin.itemId }],
      ['ReceiveStock'],
      ['MoveStock', { binId: bin.id }],
      ['CountStock', { binId: bin.id }],
      ['Reorders'],
      ['Request', { requestId }],
    ],
    manager: [
      ['Tabs', { screen: 'Home' }],
      ['VerifyCertifications'],
      [
        'Certification',
        { certificationId: findRecord('certifications', ({ state }) => state === 'pending').id },
      ],
    ],
  };
}
