import { beforeEach, expect, test } from '@jest/globals';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';

import { DEV_LINK_HOST } from '@/dev/config';
import { formatInviteUrl } from '@/domain/auth/inviteLinks';
import { MINUTE_MS } from '@/domain/time';
import { BATCH_DELAY_MS } from '@/services/detections/DetectionReporter';
import { getLabelUrl } from '@/tests/support/testCompany';

import {
  advanceTime,
  createSampleServer,
  getCurrentRoute,
  leaveApp,
  pressButton,
  startApp,
  stopApp,
} from './support/app';
import { emitAppState, emitUrl, phone } from './support/phone';

let server, tool, toolRoute;

beforeEach(() => {
  let company;
  ({ company, server } = createSampleServer());
  tool = company.listRecords('tools').find(({ holderUserId }) => holderUserId === 'crew');
  toolRoute = { name: 'Tool', params: { toolId: tool.id } };
});

test("a label's link opens its tool above Home at a cold start, also when it is reported late", async () => {
  await startApp(server, 'crew');
  await stopApp();
  phone.initialUrl = delay(2000).then(() => getLabelUrl('tool', tool));
  await startApp(server, 'crew');
  expect(getCurrentRoute().name).toBe('Home');
  await advanceTime(1500);
  expect(getCurrentRoute()).toMatchObject(toolRoute);
  await pressButton('Back');
  expect(getCurrentRoute().name).toBe('Home');
});

test('the link of a cold start waits through sign-in and the first load', async () => {
  phone.initialUrl = getLabelUrl('tool', tool);
  const responses = {
    requestSignInCode: { sendDelayMinutes: 0 },
    verifySignInCode: { token: 'token', session: { companyId: server.companyId, userId: 'crew' } },
  };
  await startApp(server, 'crew', { isSignedIn: false, responses });
  await fireEventAsync.changeText(screen.getByLabelText('Email or phone'), 'crew@example.com');
  await pressButton('Send code');
  await fireEventAsync.changeText(screen.getByLabelText('Code'), '123456');
  await pressButton('Sign in');
  await advanceTime(1000);
  expect(getCurrentRoute()).toMatchObject(toolRoute);
});

test('an invite opens at a cold start', async () => {
  phone.initialUrl = formatInviteUrl(DEV_LINK_HOST, { companyId: server.companyId, inviteId: 'invite' });
  const getInvite = { companyName: 'Test Electric', role: 'crew', address: 'crew@example.com' };
  await startApp(server, 'crew', { isSignedIn: false, responses: { getInvite } });
  expect(screen.getByText('Join Test Electric')).toBeOnTheScreen();
});

test('a tag that is tapped with the app in the background opens its tool, is a sighting and reconnects', async () => {
  const { transport } = await startApp(server, 'crew');
  await leaveApp(MINUTE_MS);
  const tappedAt = Date.now();
  await act(async () => emitUrl(getLabelUrl('tool', tool)));
  await act(async () => emitAppState('active'));
  await advanceTime(BATCH_DELAY_MS + 1000);
  expect(getCurrentRoute()).toMatchObject(toolRoute);
  expect(server.records.getRecord('tools', tool.id).lastSeenAt).toBeGreaterThanOrEqual(tappedAt);
  expect(transport.resetConnection).toHaveBeenCalledTimes(1);
});
