import { delay } from 'es-toolkit';
import { act, createElement } from 'react';
import { Provider } from 'react-redux';
import { create } from 'react-test-renderer';
import { beforeEach, expect, test, vi } from 'vitest';

import { openInterfaceStore } from '@/redux/persistence';
import { startSession } from '@/redux/slices/sessionSlice';
import { useReportForm } from '@/screens/tools/form/useReportForm';
import { MemoryDisk } from '@/tests/support/memoryDisk';

import { FormDraftLifecycle, useFormRecovery } from './formRecovery';

const { navigation, services, recoverPhotos } = vi.hoisted(() => ({
  navigation: { dispatch: vi.fn(), addListener: vi.fn(), route: null },
  services: {},
  recoverPhotos: vi.fn(),
}));

vi.mock('@react-navigation/native', () => ({
  CommonActions: { navigate: (name, params) => ({ name, params }) },
  useNavigation: () => navigation,
  useRoute: () => navigation.route,
}));
vi.mock('react-i18next', () => ({ useTranslation: () => ({ t: (key) => key }) }));
vi.mock('@/hooks/useServices', () => ({ useServices: () => services }));
vi.mock('@/services/media/pickPhoto', () => ({ recoverPhotos }));
vi.stubGlobal('IS_REACT_ACT_ENVIRONMENT', true);
vi.stubGlobal('IS_REACT_NATIVE_TEST_ENVIRONMENT', true);

const MESSAGE_ROUTE = { name: 'Conversation', params: { userId: 'foreman' } };
const REPORT_ROUTE = { name: 'ReportTool', params: { toolId: 'drill', status: 'damaged' } };
const STORED_PHOTO = { photoId: 'stored', bytes: Uint8Array.of(1) };
const CAPTURED_PHOTO = { photoId: 'captured', bytes: Uint8Array.of(2) };
const REPORT_VALUES = { status: 'damaged', note: 'Cracked chuck', reasonCode: 'broken_part' };
/** The two slices as release 1.0.0 wrote them. */
const RELEASED_REPORT_DRAFT =
  '{"status":"damaged","note":"Cracked chuck","photoIds":["stored"],"reasonCode":"broken_part","toolId":"drill"}';
const RELEASED_PENDING_CAPTURE =
  '{"routeName":"Conversation","routeParams":{"userId":"foreman"},"values":"Typed text","isReopened":false}';
let disk;
let store;

async function renderHook(useHook) {
  const onRender = vi.fn(() => null);
  const Component = () => onRender(useHook());
  await act(async () => create(createElement(Provider, { store }, createElement(Component))));
  await act(() => delay(0));
  return () => onRender.mock.lastCall[0];
}

function useMessageScreen(form, route = MESSAGE_ROUTE) {
  Object.assign(navigation, { route });
  return useFormRecovery(form.onPhotos, form);
}

function useReportScreen() {
  Object.assign(navigation, { route: REPORT_ROUTE });
  return useReportForm('damaged');
}

function createMessageForm() {
  return { getValues: () => 'Typed text', setValues: vi.fn(), onPhotos: vi.fn() };
}

async function renderMessageForm(route) {
  const form = createMessageForm();
  const getRecovery = await renderHook(function useScreen() {
    return useMessageScreen(form, route);
  });
  return { ...form, ...getRecovery() };
}

/** Returns the routes that the start reopens. */
async function restartApp() {
  await delay(0);
  navigation.dispatch.mockClear();
  store = await openInterfaceStore(services.keyValueStore);
  await renderHook(FormDraftLifecycle);
  return navigation.dispatch.mock.calls.flat();
}

function setOpenRoutes(routes) {
  navigation.addListener.mock.lastCall[1]({ data: { state: { routes } } });
}

beforeEach(async () => {
  disk = new MemoryDisk();
  Object.assign(services, disk.openStores());
  recoverPhotos.mockReset().mockResolvedValue([]).mockResolvedValueOnce([CAPTURED_PHOTO]);
  store = await openInterfaceStore(services.keyValueStore);
});

test('an interrupted capture reopens its screen with the values and the photo, once', async () => {
  (await renderMessageForm()).trackCapture(true);
  expect(await restartApp()).toEqual([MESSAGE_ROUTE]);
  const form = await renderMessageForm();
  expect(form.setValues).toHaveBeenCalledExactlyOnceWith('Typed text', { shouldDirty: true });
  expect(form.onPhotos).toHaveBeenCalledExactlyOnceWith([CAPTURED_PHOTO]);
  expect(await restartApp()).toEqual([]);
});

test('a finished capture reopens nothing', async () => {
  const { trackCapture } = await renderMessageForm();
  trackCapture(true);
  trackCapture(false);
  expect(await restartApp()).toEqual([]);
});

test('a capture whose form never mounts reaches no other record and is not reopened again', async () => {
  (await renderMessageForm()).trackCapture(true);
  await restartApp();
  const otherForm = await renderMessageForm({ ...MESSAGE_ROUTE, params: { userId: 'manager' } });
  expect(otherForm.setValues).not.toHaveBeenCalled();
  expect(otherForm.onPhotos).not.toHaveBeenCalled();
  expect(await restartApp()).toEqual([]);
});

test('a report survives every restart with its photos, until its screen is left', async () => {
  const report = (await renderHook(useReportScreen))();
  await act(async () => report.changePhotos([STORED_PHOTO]));
  await act(async () => report.form.setValues(REPORT_VALUES));
  for (let restartCount = 0; restartCount < 2; restartCount++) {
    expect(await restartApp()).toEqual([REPORT_ROUTE]);
    const { form, photos } = (await renderHook(useReportScreen))();
    expect(form.getValues()).toEqual({ ...REPORT_VALUES, photoIds: ['stored', 'captured'] });
    expect(photos).toMatchObject([STORED_PHOTO, CAPTURED_PHOTO]);
  }
  setOpenRoutes([REPORT_ROUTE]);
  setOpenRoutes([]);
  await expect.poll(() => disk.files.size).toBe(0);
  expect(await restartApp()).toEqual([]);
});

test('a report and a capture that release 1.0.0 stored open whole, and do not return once closed', async () => {
  disk.values.set('interface/1/reportDraft', RELEASED_REPORT_DRAFT);
  disk.values.set('interface/1/pendingCapture', RELEASED_PENDING_CAPTURE);
  await services.fileStore.writeFile('report-draft.stored', STORED_PHOTO.bytes);
  expect(await restartApp()).toEqual([REPORT_ROUTE, MESSAGE_ROUTE]);

  const messageForm = createMessageForm();
  const getScreens = await renderHook(function useScreens() {
    return [useReportScreen(), useMessageScreen(messageForm)];
  });
  const [report] = getScreens();
  expect(report.form.getValues()).toEqual({ ...REPORT_VALUES, photoIds: ['stored'] });
  expect(report.photos).toMatchObject([STORED_PHOTO]);
  expect(messageForm.setValues).toHaveBeenCalledExactlyOnceWith('Typed text', { shouldDirty: true });
  expect(messageForm.onPhotos).toHaveBeenCalledExactlyOnceWith([CAPTURED_PHOTO]);

  setOpenRoutes([REPORT_ROUTE]);
  setOpenRoutes([]);
  expect(await restartApp()).toEqual([]);
});

test("a signed-out user's report of release 1.0.0 opens at their sign-in, without a photo whose file is gone", async () => {
  disk.values.set('interface/1/signedOutDrafts', `{"company/crew":{"reportDraft":${RELEASED_REPORT_DRAFT}}}`);
  recoverPhotos.mockReset().mockResolvedValue([]);
  expect(await restartApp()).toEqual([]);
  store.dispatch(startSession({ companyId: 'company', userId: 'crew' }));
  expect(await restartApp()).toEqual([REPORT_ROUTE]);
  expect((await renderHook(useReportScreen))().form.getValues()).toEqual({ ...REPORT_VALUES, photoIds: [] });
});
