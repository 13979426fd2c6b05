import { expect, test, vi } from 'vitest';

import { getLinkTarget } from '@/screens/tags/linkTargets';
import { createCompanyView } from '@/tests/support/companyView';
import { addTool, createTestCompany, getLabelUrl } from '@/tests/support/testCompany';

import { LinkDispatcher } from './LinkDispatcher';

const ORIGIN = 'https://tools.example.com';
const [FIRST_URL, SECOND_URL] = [`${ORIGIN}/t/AAAAAAAAAA`, `${ORIGIN}/r/tasks/task-1`];

function createDispatcher() {
  const system = {};
  const dispatcher = new LinkDispatcher({
    getInitialUrl: () => new Promise((resolve) => (system.resolveInitialUrl = async (url) => resolve(url))),
    subscribeToUrls: (listener) => (system.emitUrl = listener),
  });
  void dispatcher.dispatchInitialLink();
  return {
    ...system,
    resolveInitialUrl: (url) => system.resolveInitialUrl(url),
    dispatcher,
    handleLink: vi.fn(() => true),
  };
}

test('the latest link waits for a handler, outlasts an invite, and is delivered once', async () => {
  const { dispatcher, resolveInitialUrl, emitUrl, handleLink } = createDispatcher();
  await resolveInitialUrl(FIRST_URL);
  emitUrl(SECOND_URL);
  emitUrl(`${ORIGIN}/invite/token`);
  dispatcher.addHandler(handleLink)();
  dispatcher.addHandler(handleLink);
  expect(handleLink.mock.calls).toEqual([[{ url: SECOND_URL, isImmediate: false }]]);
});

test('a slow initial link still opens, unless a later link has', async () => {
  for (const laterUrls of [[], [SECOND_URL]]) {
    const { dispatcher, resolveInitialUrl, emitUrl, handleLink } = createDispatcher();
    dispatcher.addHandler(handleLink);
    laterUrls.forEach((url) => emitUrl(url));
    await resolveInitialUrl(FIRST_URL);
    expect(handleLink.mock.calls.map(([link]) => link.url)).toEqual([laterUrls[0] ?? FIRST_URL]);
  }
});

test('the link that starts a second activity in the same process opens', async () => {
  const { dispatcher, resolveInitialUrl, emitUrl, handleLink } = createDispatcher();
  dispatcher.addHandler(handleLink);
  await resolveInitialUrl(null);
  emitUrl(FIRST_URL);
  void dispatcher.dispatchInitialLink();
  await resolveInitialUrl(SECOND_URL);
  expect(handleLink.mock.calls.map(([link]) => link.url)).toEqual([FIRST_URL, SECOND_URL]);
});

test('a newer handler takes the links that it accepts', () => {
  const { dispatcher, emitUrl, handleLink } = createDispatcher();
  dispatcher.addHandler(handleLink);
  dispatcher.addHandler(({ url }) => url === FIRST_URL);
  emitUrl(FIRST_URL);
  emitUrl(SECOND_URL);
  expect(handleLink.mock.calls).toEqual([[{ url: SECOND_URL, isImmediate: true }]]);
});

const company = createTestCompany();
const tool = addTool(company);
const kit = company.addRecord('kits', { id: 'kit', name: 'Kit', qrCode: company.createLabelCode() });
const bin = company.addRecord('bins', { id: 'bin', qrCode: company.createLabelCode() });

test.each([
  [getLabelUrl('tool', tool), ['Tool', { toolId: tool.id }]],
  [`https://old-host.example/t/${tool.qrCode.toLowerCase()}/?utm=1`, ['Tool', { toolId: tool.id }]],
  [`toolmuster://t/${tool.qrCode}`, ['Tool', { toolId: tool.id }]],
  [getLabelUrl('kit', kit), ['Kit', { kitId: 'kit' }]],
  [getLabelUrl('bin', bin), ['Bin', { binId: 'bin' }]],
  [`${ORIGIN}/r/equipmentRequests/request-1`, ['Request', { requestId: 'request-1' }]],
  [getLabelUrl('user', company.getRecord('users', 'crew')), null],
  [`${ORIGIN}/b/${tool.qrCode}`, null],
  [`${ORIGIN}/t/%E0%A4%A`, null],
  [`${ORIGIN}/r/constructor/x`, null],
])('%s opens %j', (url, expectedTarget) => {
  expect(getLinkTarget(createCompanyView(company, 'crew'), url)).toEqual(expectedTarget);
});
