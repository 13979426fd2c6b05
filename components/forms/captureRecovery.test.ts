import { act, createElement } from 'react';
import { Provider } from 'react-redux';
import { create } from 'react-test-renderer';
import { beforeEach, expect, test, vi } from 'vitest';

import { createInterfaceStore } from '@/redux/store';

import { PendingCaptureOpener, useCaptureRecovery } from './captureRecovery';

const { navigation, PHOTO } = vi.hoisted(() => ({
  navigation: { dispatch: vi.fn(), route: null },
  PHOTO: { photoId: 'photo' },
}));

vi.mock('@react-navigation/native', () => ({
  CommonActions: { navigate: (name, params) => ({ name, params }) },
  useNavigation: () => navigation,
  useRoute: () => navigation.route,
}));
vi.mock('@/services/media/pickPhoto', () => ({ recoverPhotos: async () => [PHOTO] }));
vi.stubGlobal('IS_REACT_ACT_ENVIRONMENT', true);
vi.stubGlobal('IS_REACT_NATIVE_TEST_ENVIRONMENT', true);

const ROUTE = { name: 'Conversation', params: { userId: 'foreman' } };
let store;

function renderComponent(Component) {
  return act(async () => create(createElement(Provider, { store }, createElement(Component))));
}

async function renderForm(route) {
  navigation.route = route;
  const form = { getValues: () => 'Typed text', setValues: vi.fn(), onPhotos: vi.fn() };
  const onRender = vi.fn(() => null);
  await renderComponent(function Form() {
    return onRender(useCaptureRecovery(form.onPhotos, form));
  });
  return { ...form, togglePicker: onRender.mock.lastCall[0] };
}

async function restartApp() {
  store = createInterfaceStore(JSON.parse(JSON.stringify(store.getState())));
  await renderComponent(PendingCaptureOpener);
}

beforeEach(() => {
  store = createInterfaceStore();
  navigation.dispatch.mockClear();
});

test('an interrupted capture reopens its screen with the values and the photo, once', async () => {
  (await renderForm(ROUTE)).togglePicker(true);
  await restartApp();
  const form = await renderForm(ROUTE);
  expect(form.setValues).toHaveBeenCalledExactlyOnceWith('Typed text', { shouldDirty: true });
  expect(form.onPhotos).toHaveBeenCalledExactlyOnceWith([PHOTO]);
  await restartApp();
  expect(navigation.dispatch).toHaveBeenCalledExactlyOnceWith(ROUTE);
});

test('a finished capture reopens nothing', async () => {
  const { togglePicker } = await renderForm(ROUTE);
  togglePicker(true);
  togglePicker(false);
  await restartApp();
  expect(navigation.dispatch).not.toHaveBeenCalled();
});

test('a capture whose form never mounts reaches no other record and is not reopened again', async () => {
  (await renderForm(ROUTE)).togglePicker(true);
  await restartApp();
  const otherForm = await renderForm({ ...ROUTE, params: { userId: 'manager' } });
  expect(otherForm.setValues).not.toHaveBeenCalled();
  expect(otherForm.onPhotos).not.toHaveBeenCalled();
  await restartApp();
  expect(navigation.dispatch).toHaveBeenCalledOnce();
});
