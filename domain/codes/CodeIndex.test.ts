import { expect, test } from 'vitest';

import { resolveCode } from '@/domain/codes';
import { createCompanyView } from '@/tests/support/companyView';
import { createLargeCompany } from '@/tests/support/largeCompany';

import { CodeIndex } from './CodeIndex';

test('an edit during the build is indexed, whether or not the build has reached its tool', () => {
  const company = createLargeCompany({ seed: 1, toolCount: 2500 });
  const view = createCompanyView(company, 'warehouse');
  const codeIndex = view.getIndex(CodeIndex);
  const tools = view.listRecords('tools');
  const editedTools = [tools[0], tools.at(-1)];
  const resolveIds = (text) => resolveCode(codeIndex, { text, format: null }).map(({ id }) => id);

  codeIndex.buildSlice(1000);
  expect(codeIndex.isBuilt).toBe(false);
  for (const { id, assetNo } of editedTools) {
    const payload = { toolId: id, changes: { assetNo: `NEW-${assetNo}` } };
    const operation = { clientId: id, op: 'updateTool', payload, schemaVersion: 1, occurredAt: company.now };
    view.applyItems([{ item: operation }]);
  }

  for (const { id, assetNo, qrCode } of editedTools) {
    expect([assetNo, `NEW-${assetNo}`, qrCode].map(resolveIds)).toEqual([[], [id], [id]]);
  }
  expect(resolveIds(company.getRecord('users', 'crew').badgeCode)).toEqual(['crew']);
  expect(codeIndex.isBuilt).toBe(true);
});

test('a number typed without its separators follows edits before and after the first such lookup', () => {
  const company = createLargeCompany({ seed: 1, toolCount: 10 });
  const view = createCompanyView(company, 'warehouse');
  const codeIndex = view.getIndex(CodeIndex);
  const [{ id: toolId }] = view.listRecords('tools');
  const resolveIds = (text) => resolveCode(codeIndex, { text, format: null }).map(({ id }) => id);
  function setAssetNo(assetNo) {
    const payload = { toolId, changes: { assetNo } };
    const clientId = company.createUuid();
    view.applyItems([
      { item: { clientId, op: 'updateTool', payload, schemaVersion: 1, occurredAt: company.now } },
    ]);
  }

  codeIndex.completeBuild();
  setAssetNo('AB-007');
  setAssetNo('CD-008');
  expect(['ab7', 'cd8'].map(resolveIds)).toEqual([[], [toolId]]);
  setAssetNo('EF-009');
  expect(['cd8', 'ef9'].map(resolveIds)).toEqual([[], [toolId]]);
});
