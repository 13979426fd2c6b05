import { afterEach, describe, expect, test, vi } from 'vitest';

import { encodeNdefUrl } from '@/dev/services/SimulatedNfcClient';
import { createNfcManagerDouble, decodeTagUrls } from '@/tests/support/nfcManagerDouble';
import { addTool, createTestCompany, getLabelUrl } from '@/tests/support/testCompany';

const UID = '04A1B2C3D4E5F6';
const BOUND_UID = '04FFFFFFFFFFFF';
const company = createTestCompany();
const tool = addTool(company);
const otherTool = addTool(company, { nfcUid: BOUND_UID });
const url = getLabelUrl('tool', tool);
const otherBytes = encodeNdefUrl(getLabelUrl('tool', otherTool));

function createTag(fields = {}) {
  return { id: UID, bytes: [], capacity: 137, isLocked: false, fault: null, ...fields };
}

async function createClient(platformName) {
  const { phone, modules } = createNfcManagerDouble(platformName);
  vi.resetModules();
  for (const [name, exports] of Object.entries(modules)) vi.doMock(name, () => exports);
  const client = (await import('./nfcManagerClient')).createNfcManagerClient();
  const { writeToolLink } = await import('./writeToolLink');
  vi.useFakeTimers();

  /** Resolves to the value of `handleTag`, or to the error code. */
  function startSession(handleTag, signal = new AbortController().signal) {
    return client
      .runSession({ prompt: 'Hold the tag', signal }, handleTag)
      .catch((error) => error.failure.code);
  }

  async function runSession(presentedTag, handleTag) {
    phone.presentedTag = presentedTag;
    const [result] = await Promise.all([startSession(handleTag), vi.runAllTimersAsync()]);
    expect(phone.request).toBeNull();
    return result;
  }

  function writeTag(presentedTag, options = {}) {
    const request = {
      reader: company,
      toolId: tool.id,
      url,
      messageLength: client.getMessageLength(url),
      shouldLock: true,
    };
    return runSession(presentedTag, (tag) => writeToolLink(tag, { ...request, ...options }));
  }

  return { phone, client, startSession, runSession, writeTag };
}

afterEach(() => vi.useRealTimers());

describe.each(['ios', 'android'])('on %s', (platformName) => {
  test('writes one https record, leaves the tag unlocked, and reads it in the next session', async () => {
    const { runSession, writeTag } = await createClient(platformName);
    const tag = createTag({ bytes: encodeNdefUrl('https://example.com/warranty') });
    expect(await writeTag(tag, { shouldLock: false })).toEqual({ uid: UID, lockState: 'unlocked' });
    expect(decodeTagUrls(tag.bytes)).toEqual([url]);
    expect(tag).toMatchObject({ bytes: encodeNdefUrl(url), isLocked: false });
    expect(await runSession(tag, async ({ discoveredUrl }) => discoveredUrl)).toBe(url);
    expect(await runSession(createTag(), async ({ discoveredUrl }) => discoveredUrl)).toBeNull();
  });

  test.each([
    ['tag_taken', { id: BOUND_UID, bytes: otherBytes }],
    ['nfc_tag_locked', { isLocked: true, bytes: otherBytes }],
    ['nfc_tag_locked', { isLocked: true }],
    ['nfc_tag_in_use', { bytes: otherBytes }],
    ['nfc_tag_in_use', { bytes: otherBytes, fault: 'no_message' }],
    ['nfc_tag_link_unknown', { bytes: encodeNdefUrl(getLabelUrl('tool', { qrCode: 'ZZZZZZZZZZ' })) }],
    ['nfc_tag_lost', { fault: 'lost_on_read' }],
    ['nfc_tag_too_small', { capacity: encodeNdefUrl(url).length - 1 }],
    ['nfc_tag_lost', { fault: 'lost_on_write' }],
    ['nfc_tag_unreadable', { fault: 'not_ndef' }],
    ['nfc_tag_unreadable', { fault: 'no_id' }],
  ])('refuses with %s and leaves the tag as it was (%#)', async (code, fields) => {
    const tag = createTag(fields);
    expect(await (await createClient(platformName)).writeTag(tag)).toBe(code);
    expect(tag).toEqual(createTag(fields));
  });

  test.each([
    ['corrupts_write', 'nfc_write_unverified'],
    ['lost_on_read', 'nfc_tag_lost'],
  ])('does not lock a tag that %s', async (fault, code) => {
    const tag = createTag({ fault });
    expect(await (await createClient(platformName)).writeTag(tag)).toBe(code);
    expect(tag.isLocked).toBe(false);
  });

  test('replaces the link that the user has agreed to replace, and its own on an earlier host', async () => {
    const { writeTag } = await createClient(platformName);
    const tags = [
      createTag({ bytes: otherBytes }),
      createTag({ bytes: encodeNdefUrl(`https://old.example.com/t/${tool.qrCode}`) }),
    ];
    expect(await writeTag(tags[0], { replacedCode: 'ZZZZZZZZZZ' })).toBe('nfc_tag_in_use');
    await writeTag(tags[0], { replacedCode: otherTool.qrCode });
    await writeTag(tags[1]);
    expect(tags.flatMap((tag) => decodeTagUrls(tag.bytes))).toEqual([url, url]);
  });

  test('confirms a lock at once on iOS, and on a new tap on Android', async () => {
    const { writeTag } = await createClient(platformName);
    const tag = createTag();
    expect((await writeTag(tag)).lockState).toBe(platformName === 'ios' ? 'locked' : 'unconfirmed');
    expect(await writeTag(tag, { expectedUid: UID })).toEqual({ uid: UID, lockState: 'locked' });
  });

  test('recognises its own locked tag when discovery omits the message', async () => {
    const tag = createTag({ isLocked: true, bytes: encodeNdefUrl(url), fault: 'no_message' });
    expect(await (await createClient(platformName)).writeTag(tag)).toEqual({ uid: UID, lockState: 'locked' });
  });

  test.each(['lock_fails', 'lost_on_lock'])(
    'reports %s as written but unconfirmed, and retries on that tag only',
    async (fault) => {
      const { writeTag } = await createClient(platformName);
      const tag = createTag({ fault });
      expect(await writeTag(tag)).toEqual({ uid: UID, lockState: 'unconfirmed' });
      expect(decodeTagUrls(tag.bytes)).toEqual([url]);
      expect(await writeTag(createTag({ id: '04000000000002' }), { expectedUid: UID })).toBe(
        'nfc_tag_different',
      );
      await writeTag(Object.assign(tag, { fault: null }), { expectedUid: UID });
      expect(tag.isLocked).toBe(true);
    },
  );

  test('times out without a tag', async () => {
    expect(await (await createClient(platformName)).writeTag(null)).toBe('nfc_timeout');
  });

  test('starts a session right after a cancelled one', async () => {
    const { phone, startSession, writeTag } = await createClient(platformName);
    const controller = new AbortController();
    const cancelledSession = startSession(vi.fn(), controller.signal);
    await vi.advanceTimersByTimeAsync(10);
    expect(phone.request.options).toEqual(
      platformName === 'ios'
        ? { alertMessage: 'Hold the tag' }
        : { isReaderModeEnabled: true, readerModeFlags: 15 },
    );
    controller.abort();
    expect(await writeTag(createTag())).toMatchObject({ uid: UID });
    expect(await cancelledSession).toBe('nfc_cancelled');
  });

  test('reports a phone without NFC', async () => {
    const { phone, client, writeTag } = await createClient(platformName);
    phone.isSupported = false;
    expect(await client.getAvailability()).toBe('unsupported');
    expect(await writeTag(createTag())).toBe('nfc_unsupported');
  });
});

test('on Android, NFC that is off leads to its settings page', async () => {
  const { phone, client, writeTag } = await createClient('android');
  phone.isEnabled = false;
  expect(await writeTag(createTag())).toBe('nfc_off');
  await client.openSettings();
  expect(phone.openedSettings).toEqual(['NFC']);
});

test('on Android, an unformatted tag is formatted by one tap and written by the next', async () => {
  const { writeTag } = await createClient('android');
  const tag = createTag({ bytes: null });
  expect(await writeTag(tag)).toBe('nfc_tag_formatted');
  expect(tag.bytes).toEqual([0xd0, 0, 0]);
  await writeTag(tag);
  expect(decodeTagUrls(tag.bytes)).toEqual([url]);
});

test('on iOS, a busy reader and the Cancel button of the system sheet have their own codes', async () => {
  const { phone, startSession, writeTag } = await createClient('ios');
  const session = startSession(vi.fn());
  await vi.advanceTimersByTimeAsync(10);
  phone.request.cancel();
  expect(await session).toBe('nfc_cancelled');
  phone.isBusy = true;
  expect(await writeTag(createTag())).toBe('nfc_busy');
});
