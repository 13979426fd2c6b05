import { assertTagAssignable } from '@/domain/ble/operations';
import { parseLabelUrl } from '@/domain/codes/labelCodes';
import { OperationError } from '@/domain/operations/errors';
import type { RecordReader } from '@/domain/records/types';
import { listLabelledTools } from '@/domain/tools/toolCodes';

import { readTagUrl, type NfcTag } from './NfcTagClient';

export interface TagWriteRequest {
  reader: RecordReader;
  toolId: string;
  url: string;
  /** The length in bytes of the NDEF message for `url`. */
  messageLength: number;
  /** True only after the user has confirmed the lock, which must precede the session. */
  shouldLock: boolean;
  /** Refuses every other tag, for a second tap that checks a lock. */
  expectedUid?: string;
  /** The label code of the link that the user has agreed to replace. */
  replacedCode?: string;
}

export interface TagWriteResult {
  uid: string;
  lockState: 'unlocked' | 'locked' | 'unconfirmed';
}

/** Refuses a tag with another record's link. Its binding may not have reached this phone, so the UID proves nothing. */
function assertLinkReplaceable(
  storedUrl: string | null,
  { reader, toolId, replacedCode }: TagWriteRequest,
): void {
  const code = parseLabelUrl(storedUrl ?? '')?.code;
  if (!code || code === replacedCode) return;
  const [owner] = listLabelledTools(reader, code);
  if (!owner) throw new OperationError('nfc_tag_link_unknown', { code });
  if (owner.id !== toolId)
    throw new OperationError('nfc_tag_in_use', { code, toolName: owner.name, assetNo: owner.assetNo });
}

/** Writes a tool's link to `tag` and reads it back. Every refusal precedes the first write. */
export async function writeToolLink(tag: NfcTag, request: TagWriteRequest): Promise<TagWriteResult> {
  const { reader, toolId, url, messageLength, shouldLock, expectedUid = tag.uid } = request;
  const { uid } = tag;
  if (uid !== expectedUid) throw new OperationError('nfc_tag_different');
  assertTagAssignable(reader, toolId, 'nfcUid', uid);

  const { access, capacity } = await tag.readStatus();
  if (access === 'unknown') throw new OperationError('nfc_tag_unreadable');
  if (access === 'locked') {
    if ((await readTagUrl(tag)) !== url) throw new OperationError('nfc_tag_locked');
    return { uid, lockState: 'locked' };
  }
  if (access === 'unformatted') {
    await tag.formatTag();
    throw new OperationError('nfc_tag_formatted');
  }
  if (capacity < messageLength) throw new OperationError('nfc_tag_too_small');
  const storedUrl = await readTagUrl(tag);
  assertLinkReplaceable(storedUrl, request);

  if (storedUrl !== url) await tag.writeUrl(url);
  if ((await tag.readUrl()) !== url) throw new OperationError('nfc_write_unverified');
  if (!shouldLock) return { uid, lockState: 'unlocked' };
  // The link is on the tag whether or not the lock succeeds, so the tool must still get the UID.
  const isLockConfirmed = await tag.lockTag().catch(() => false);
  return { uid, lockState: isLockConfirmed ? 'locked' : 'unconfirmed' };
}
