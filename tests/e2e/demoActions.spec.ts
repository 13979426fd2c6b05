import { difference } from 'es-toolkit';

import { OPERATIONS } from '@/domain/registry/operations';
import { getTranslator } from '@/locales/translator';
import { seedSampleCompany } from '@/tests/support/emulator';
import { addTool, getLabelUrl } from '@/tests/support/testCompany';

import { expect, findButton, openRoute, signInAs, test } from './support/fixtures';

const t = getTranslator('en');

/** The operations that the demo refuses and that only the console or the photo queue submits. */
const OPERATIONS_WITHOUT_APP_CONTROL = `updateCompany replaceJoinCode createPlace updatePlace importPlaces
  startImport importKits importPeople saveImportAnswers undoImport editPrices
  importTools importItems createItem updateItem createBin updateBin invitePerson resendInvite approveUser
  addCertification updateCertification deleteCertification importCertifications
  declineUser renameUser changeRole changeAddresses disableUser enableUser revokeSessions createProject
  updateProject createPlanSheet updatePlanSheet deletePlanSheet restoreSheetRevision attachPhoto discardPhoto
  createInspectionSchedule updateInspectionSchedule
  reportTheft updateTheftReport withdrawTheftLines
  removeRecords restoreRecords applyPlaceType mergeTools separateTools
  initializeTimeZone updateCategory mergeCategory separateCategory`.split(/\s+/);

function seedCompany(isDemo) {
  return seedSampleCompany((company) => {
    company.updateRecord('companies', company.companyId, { isDemo });
    const tags = { bleTagId: 'a'.repeat(32), nfcUid: '04A1B2C3D4E5F6', aliasCodes: ['OLD-1'] };
    company.updateRecord('kits', company.listRecords('kits')[0].id, { aliasCodes: ['OLD-2'] });
    addTool(company, { id: 'tagged', assetNo: 'X-1', ...tags });
    addTool(company, { id: 'damaged', assetNo: 'X-2', status: 'damaged', isDamaged: true });
    addTool(company, { id: 'retired', assetNo: 'X-3', status: 'retired' });
  });
}

/** Returns, by user, `[route, heading, labelsByOperation]`: the controls that lead to each operation. */
function listControlVisits(company) {
  const [kit] = company.listRecords('kits');
  const [pool] = company.listRecords('pools');
  const task = company.listRecords('tasks').find(({ assigneeId }) => assigneeId === 'crew');
  const sheet = company.requireRecord('planSheets', task.sheetId);
  const crewName = company.requireRecord('users', 'crew').displayName;
  const registerTool = t('operations.registerTool');
  const sendMessage = t('person.sendMessage');
  return {
    foreman: [
      [['Person', { userId: 'crew' }], crewName, { sendMessage }],
      [['Conversations'], t('messages.title'), { sendMessage: t('messages.newMessage') }],
      [['Conversation', { userId: 'crew' }], crewName, { sendMessage: t('messages.send') }],
      [['Certifications'], t('certifications.mine'), { submitCertification: t('certifications.addCard') }],
      [['ToolList', { holderUserId: 'crew' }], crewName, { sendMessage }],
      [['PlanSheet', { sheetId: sheet.id }], sheet.title, { createTask: t('plans.addHint') }],
      [
        ['Task', { taskId: task.id }],
        t('tasks.task'),
        {
          addTaskPhotos: t('photos.take'),
          addComment: t('tasks.postComment'),
          removeComment: t('operations.removeComment'),
        },
      ],
      [['Settings'], t('settings.title'), { updateProfile: t('settings.emailNotifications') }],
    ],
    warehouse: [
      [['Tabs', { screen: 'Menu' }], t('menu.title'), { registerTool }],
      [['Tabs', { screen: 'Tools' }], t('tools.title'), { registerTool }],
      [['ToolGroups', { groupBy: 'kits' }], t('tools.groups.kits.title'), { createKit: t('kits.new') }],
      [
        ['Kit', { kitId: kit.id }],
        t('kits.kit'),
        {
          updateKit: t('common.edit'),
          deleteKit: t('common.edit'),
          unlinkKitLabel: `${t('operations.unlinkToolLabel')}: OLD-2`,
        },
      ],
      [
        ['Link', { url: getLabelUrl('tool', { qrCode: '0123456789' }) }],
        t('links.title'),
        {
          registerTool: t('scan.registerTool'),
          linkToolLabel: t('scan.linkToToolOrKit'),
          linkKitLabel: t('scan.linkToToolOrKit'),
        },
      ],
      [
        ['Pool', { poolId: pool.id }],
        t('pools.title'),
        { updatePool: t('common.edit'), dissolvePool: t('common.edit') },
      ],
      [['Tool', { toolId: 'damaged' }], 'X-2', { markRepaired: t('operations.markRepaired') }],
      [['Tool', { toolId: 'retired' }], 'X-3', { reinstateTool: t('operations.reinstateTool') }],
      [
        ['Tool', { toolId: 'tagged' }],
        'X-1',
        {
          updateTool: t('common.edit'),
          reportDamaged: t('operations.reportDamaged'),
          reportMissing: t('operations.reportMissing'),
          // The rest are in the card's menu.
          retireTool: t('operations.retireTool'),
          createPool: t('operations.createPool'),
          pairBleTag: t('tags.replace'),
          removeBleTag: t('tags.removal.ble.action'),
          bindNfcTag: t('tags.writeTag'),
          unbindNfcTag: t('tags.removal.nfc.action'),
          unlinkToolLabel: `${t('operations.unlinkToolLabel')}: OLD-1`,
        },
      ],
    ],
  };
}

test('the demo offers none of the actions that it refuses, and a real company offers them all', async ({
  openPhone,
}) => {
  const [page, ...companies] = await Promise.all([openPhone(), seedCompany(false), seedCompany(true)]);
  const checkedOperations = [...OPERATIONS_WITHOUT_APP_CONTROL];

  for (const company of companies) {
    const { isDemo } = company.requireRecord('companies', company.companyId);
    for (const [userId, visits] of Object.entries(listControlVisits(company))) {
      await signInAs(page, company, userId);
      for (const [route, heading, labelsByOperation] of visits) {
        await openRoute(page, ...route);
        await expect(page.getByRole('heading').first()).toHaveText(heading);
        for (const [op, label] of Object.entries(labelsByOperation)) {
          if (op === 'retireTool') {
            const menuButton = findButton(page, t('toolRecord.moreActions'));
            await (isDemo ? expect(menuButton).toBeHidden() : menuButton.click());
          }
          if (op === 'unlinkToolLabel' || op === 'unlinkKitLabel') {
            await findButton(page, t('toolLabels.title')).click();
            await expect(page.getByRole('dialog')).toContainText(/OLD-[12]/);
          }
          const controls = page.getByText(label, { exact: true }).or(page.getByLabel(label, { exact: true }));
          await expect(controls.filter({ visible: true }).first(), `${route[0]}: ${op}`).toBeVisible({
            visible: !isDemo,
          });
          checkedOperations.push(op);
        }
      }
    }

    // Stock at a place without a bin needs a new label code, which counts as free text.
    const [{ itemId }] = company.listRecords('bins');
    const binPlaceIds = new Set(company.queryRecords('bins', 'itemId', itemId).map((bin) => bin.placeId));
    await openRoute(page, 'ReceiveStock', { itemId });
    await page.getByRole('button', { name: `${t('materials.place')}:` }).click();
    const placeOptions = page.getByRole('dialog').getByRole('radio');
    await expect(placeOptions.nth(binPlaceIds.size - 1)).toBeVisible();
    await expect(placeOptions.nth(binPlaceIds.size)).toBeVisible({ visible: !isDemo });
  }

  const restrictedOperations = Object.keys(OPERATIONS).filter((op) => !OPERATIONS[op].isAllowedInDemo);
  expect(difference(restrictedOperations, checkedOperations)).toEqual([]);
});
