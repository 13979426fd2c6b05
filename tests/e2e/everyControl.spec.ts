import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { difference, isEqual, uniq } from 'es-toolkit';

import { seedSampleCompany } from '@/tests/support/emulator';
import { addCertification, addTask } from '@/tests/support/fieldRecords';
import { createTagId } from '@/tests/support/tags';
import { addTool, sendTools } from '@/tests/support/testCompany';

import { choosePhoto } from './support/choosePhoto';
import { doubleTapAllControls } from './support/doubleTapCrawler';
import { findTextbox } from './support/fieldSteps';
import { expect, findButton, test } from './support/fixtures';
import { AUTOMATIC_OPERATIONS } from './support/outboxProbe';
import { listScreenVisits, setEnglishLocales } from './support/screenCatalog';
import { drawSignature, findSignaturePad } from './support/signatures';
import { callRadio } from './support/tags';

/** The system's photo picker submits this one. */
const OPERATIONS_WITHOUT_CONTROL = [...AUTOMATIC_OPERATIONS, 'addTaskPhotos'];

async function attachPhoto(page) {
  await choosePhoto(page);
  await findButton(page, 'Remove photo 1').waitFor();
}

/** What a screen needs before it can submit, beyond text and choices. */
const SCREEN_PREPARATIONS = {
  AddCertification: attachPhoto,
  ReportTool: attachPhoto,
  EditTool: (page) => findTextbox(page, 'Name').fill('Renamed'),
  async CheckIn(page) {
    if ((await findButton(page, /^Remove /).count()) > 0) return;
    await findButton(page, 'Pick from a list').click();
    await page.getByRole('dialog').getByRole('button', { name: 'In use' }).first().click();
    await findButton(page, 'Done').click();
  },
  async Transfer(page) {
    // The draft of the previous visit raises a question.
    if (await page.getByRole('dialog').isVisible()) await findButton(page, 'Close').click();
  },
  async SignInPerson(page) {
    if (await findSignaturePad(page).isVisible()) await drawSignature(page);
  },
  async NewRequest(page) {
    await findButton(page, 'Add tools').click();
    await page.getByRole('dialog').getByRole('radio').first().click();
  },
  async PairTag(page) {
    await callRadio(page, 'setBeacons', [
      { bleTagId: createTagId(9999), distanceMeters: 0.1, intervalMs: 100 },
    ]);
    await page.getByRole('button', { name: 'Pair this tag' }).click({ trial: true });
  },
};

function addToolStates(company) {
  const tags = { bleTagId: 'a'.repeat(32), nfcUid: '04A1B2C3D4E5F6', aliasCodes: ['OLD-1'] };
  addTool(company, { id: 'damaged', assetNo: 'X-1', status: 'damaged', isDamaged: true, ...tags });
  company.addRecord('kits', {
    id: 'kit',
    name: 'Kit',
    qrCode: company.createLabelCode(),
    aliasCodes: ['OLD-2'],
  });
  addTool(company, { id: 'retired', assetNo: 'X-2', status: 'retired' });
  addTool(company, { id: 'missing', assetNo: 'X-3', status: 'missing' });
  addTool(company, { id: 'available', assetNo: 'X-4' });
  addTool(company, { id: 'lent', assetNo: 'X-L', holderUserId: 'crew', expectedPlaceId: 'school-site' });
  company.runOperation('crew', 'requestTool', { toolId: addTool(company, { assetNo: 'X-R' }).id });
  addTool(company, { id: 'poolable', assetNo: 'X-P' });
  sendTools(company, 'foreman', 'van-3', [addTool(company, { id: 'moved', assetNo: 'X-5' })]);
}

function addTaskStates(company) {
  const taskId = addTask(company, { sheetId: company.listRecords('planSheets')[0].id }).id;
  company.updateRecord('tasks', taskId, { pendingPhotos: [{ photoId: 'photo', userId: 'foreman' }] });
  company.runOperation('foreman', 'deleteTask', { taskId });
}

/** Returns, by user, the states of screens that have controls which the catalog's visits lack. */
function listStateVisits(company) {
  const doneTask = company.listRecords('tasks').find(({ status }) => status === 'done');
  const request = company.listRecords('equipmentRequests').find(({ state }) => state === 'partly');
  const visitCard = (isMatch) => [
    'Certification',
    { certificationId: company.listRecords('certifications').find(isMatch).id },
  ];
  return {
    crew: [
      ['Tool', { toolId: 'available' }],
      ['Tool', { toolId: 'missing' }],
      ['Tool', { toolId: 'lent' }],
      visitCard(({ userId, state }) => userId === 'crew' && state === 'pending'),
    ],
    foreman: [
      ['Tool', { toolId: 'moved' }],
      ['ReportTool', { toolId: 'moved', status: 'missing' }],
      ['Task', { taskId: doneTask.id }],
      ['Task', { taskId: company.listRecords('tasks').find(({ status }) => status === 'open').id }],
      ['Task', { taskId: company.listRecords('tasks').find((task) => task.deletedByUserId).id }],
      ['Request', { requestId: company.queryRecords('equipmentRequests', 'state', 'submitted')[0].id }],
      ['TaskForm', { sheetId: doneTask.sheetId, x: 0.5, y: 0.5 }],
    ],
    warehouse: [
      ['Tool', { toolId: 'damaged' }],
      ['Tool', { toolId: 'retired' }],
      ['EditKit'],
      ['EditPool', { toolId: 'poolable' }],
      ['Kit', { kitId: 'kit' }],
      ['LinkLabel', { scannedCode: 'BOX-7' }, (page) => page.getByRole('radio', { name: 'Kit' }).click()],
      ['Request', { requestId: request.id }],
    ],
    manager: [visitCard(({ state }) => state === 'verified'), visitCard(({ isRevoked }) => isRevoked)],
  };
}

function listOperationsInSource() {
  const sources = ['screens', 'components'].flatMap((directory) =>
    readdirSync(directory, { recursive: true })
      .filter((fileName) => /\.tsx?$/.test(fileName))
      .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8')),
  );
  return uniq([...sources.join().matchAll(/useOperation\('(\w+)'\)/g)].map(([, op]) => op));
}

test('acceptance 13: a double tap on any submitting control submits one operation', async ({ openPhone }) => {
  test.slow();
  const company = await seedSampleCompany((builder) => {
    setEnglishLocales(builder);
    addToolStates(builder);
    addTaskStates(builder);
    addCertification(builder, 'crew', { state: 'pending', photoUrl: null });
  });
  const stateVisits = listStateVisits(company);
  const resultLists = await Promise.all(
    Object.entries(listScreenVisits(company)).map(async ([userId, catalogVisits]) => {
      const page = await openPhone({
        company,
        userId,
        hasTouch: true,
        reducedMotion: 'reduce',
        permissions: [],
      });
      await callRadio(page, 'setBeacons', []);
      const visits = [...catalogVisits, ...stateVisits[userId]].map(([name, params, prepareScreen]) => [
        name,
        params,
        prepareScreen ?? SCREEN_PREPARATIONS[name],
      ]);
      return doubleTapAllControls(page, company, userId, visits);
    }),
  );
  const results = resultLists.flat();

  expect(
    results.filter(
      ({ afterFirstTap, afterBothTaps }) =>
        afterBothTaps.length > 1 || !isEqual(afterFirstTap, afterBothTaps),
    ),
  ).toEqual([]);
  // An operation listed here needs a visit or a preparation above that reaches its control.
  const coveredOperations = [
    ...OPERATIONS_WITHOUT_CONTROL,
    ...results.flatMap((result) => result.afterBothTaps),
  ];
  expect(difference(listOperationsInSource(), coveredOperations)).toEqual([]);
});
