import { beforeEach, expect, test } from 'vitest';

import { listPhotoUrls } from '@/domain/photos/photos';
import { addPlanSheet, addTask } from '@/tests/support/fieldRecords';
import { addRevisedSheet, attachSheetImage, createRestorePayload } from '@/tests/support/planRecords';
import { createTestCompany } from '@/tests/support/testCompany';

import { getSheetImage } from './projects';

const IMAGE = { photoId: 'new', width: 900, height: 600, revisionDate: '2026-12-01', pageKey: '10-20-1' };

let company;

beforeEach(() => {
  company = createTestCompany();
});

function listRecipientIds(kind) {
  return company
    .queryRecords('notifications', 'kind', kind)
    .map(({ userId }) => userId)
    .sort();
}

test('a revision takes effect when its image arrives, keeps the earlier one, and tells people with open tasks once', () => {
  const first = attachSheetImage(company, addPlanSheet(company).id);
  const sheetId = first.id;
  addTask(company, { sheetId, assigneeId: 'crew' });
  addTask(company, { sheetId, assigneeId: 'crew' });
  for (const op of ['completeTask', 'deleteTask'])
    company.runOperation('foreman', op, { taskId: addTask(company, { sheetId, assigneeId: 'crew-2' }).id });

  company.runOperation('manager', 'updatePlanSheet', { sheetId, image: IMAGE });
  expect(company.getRecord('planSheets', sheetId)).toMatchObject({
    width: 1600,
    revisionDate: first.revisionDate,
  });
  expect(listRecipientIds('sheet_revised')).toEqual([]);

  const sheet = attachSheetImage(company, sheetId);
  company.runOperation('manager', 'attachPhoto', {
    collection: 'planSheets',
    recordId: sheetId,
    photoId: 'new',
    url: sheet.imageUrl,
  });
  expect(sheet).toMatchObject({
    width: 900,
    revisionDate: '2026-12-01',
    earlierRevisions: [{ width: 1600 }],
  });
  expect(listPhotoUrls(company.getRecord('planSheets', sheetId))).toEqual([first.imageUrl, sheet.imageUrl]);
  expect(getSheetImage(sheet).photoId).toBe('new');
  expect(listRecipientIds('sheet_revised')).toEqual(['crew', 'foreman']);
});

test('a revision is taken back once, and that can be undone', () => {
  const sheet = addRevisedSheet(company);
  addTask(company, { sheetId: sheet.id, assigneeId: 'crew' });
  const restoreRevision = (seenSheet) =>
    company.tryOperation('manager', 'restoreSheetRevision', createRestorePayload(seenSheet));

  const restored = restoreRevision(sheet).written.getRecord('planSheets', sheet.id);
  expect(restored).toMatchObject({
    width: 1600,
    earlierRevisions: [{ imageUrl: sheet.imageUrl, isWithdrawn: true }],
  });
  expect(listRecipientIds('sheet_revision_restored')).toEqual(['crew', 'foreman']);
  expect(restoreRevision(sheet).error.code).toBe('changed_by_someone_else');
  expect(restoreRevision(restored).written.getRecord('planSheets', sheet.id).imageUrl).toBe(sheet.imageUrl);
});

test('a PDF page becomes one sheet, unless its upload was discarded', () => {
  const addPage = () =>
    company.tryOperation('manager', 'createPlanSheet', {
      projectId: 'project',
      title: 'E-101',
      image: IMAGE,
    });
  const [{ id: recordId }] = addPage().written.listRecords('planSheets');
  expect(addPage().error).toEqual({ code: 'page_already_added', params: { title: 'E-101' } });

  company.runOperation('manager', 'discardPhoto', { collection: 'planSheets', recordId, photoId: 'new' });
  const { id: sheetId } = attachSheetImage(company, addPage().written.listRecords('planSheets')[0].id);
  expect(addPage().error.code).toBe('page_already_added');
  expect(company.tryOperation('manager', 'updatePlanSheet', { sheetId, image: IMAGE }).error.code).toBe(
    'page_already_added',
  );
});
