import { compact, sumBy } from 'es-toolkit';
import { z } from 'zod';

import { MAX_TRANSFER_LINE_COUNT } from '@/domain/custody/custodyState';
import { acceptTransferLines, rejectTransferLines } from '@/domain/custody/decisions';
import { getTransferTarget } from '@/domain/custody/lineTransitions';
import { ToolNotifier } from '@/domain/custody/ToolNotifier';
import type { TransferLine } from '@/domain/custody/types';
import type { Notification } from '@/domain/notifications/types';
import { OperationContext } from '@/domain/operations/context';
import { acceptsUserContent, defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import type { User } from '@/domain/people/types';
import { sumQuantities } from '@/domain/pools/poolRecords';
import { getIdentityId } from '@/domain/records/identities';
import type { RecordWrite } from '@/domain/records/types';
import { idSchema } from '@/domain/schemas';

import { getSigningError, WITNESS_ROLES } from './signers';
import { encodedStrokesSchema } from './strokes';
import type { Signature } from './types';

/** The decisions are the payloads that the signer's own phone would submit. */
const schema = z
  .object({
    userId: idSchema,
    points: encodedStrokesSchema,
    acceptance: acceptTransferLines.schema.nullable(),
    rejections: z.array(rejectTransferLines.schema).max(MAX_TRANSFER_LINE_COUNT),
  })
  .refine(({ acceptance, rejections }) => {
    const lineCount = sumBy(
      compact([acceptance, ...rejections]),
      ({ lineIds, poolLines }) => lineIds.length + sumQuantities(poolLines),
    );
    return lineCount >= 1 && lineCount <= MAX_TRANSFER_LINE_COUNT;
  }, `acceptance and rejections must name 1 to ${MAX_TRANSFER_LINE_COUNT} lines`);

/** The witness saw the decision, so only its consequences, such as a damage report, are news to them. */
function isDecisionNotice({ collection, record }: RecordWrite, witness: User): boolean {
  if (collection !== 'notifications') return false;
  const { userId, kind } = record as Notification;
  return userId === getIdentityId(witness) && (kind === 'transfer_accepted' || kind === 'transfer_rejected');
}

/** Stores what the signer's decisions wrote, links their events to `signature`, and notifies the signer. */
function storeSignedWrites(context: OperationContext, writes: RecordWrite[], signature: Signature): void {
  const { id: signatureId, userId, witnessUserId } = signature;
  const notifier = new ToolNotifier(context);
  for (const write of writes) {
    const { collection, record } = write;
    if (isDecisionNotice(write, context.user)) continue;
    context.writeRecord(collection, record);
    if (collection === 'toolEvents')
      context.updateRecord(collection, record.id, { signatureId, witnessUserId });
    if (collection !== 'transferLines') continue;
    const line = record as TransferLine;
    if (line.state !== 'accepted' && line.state !== 'rejected') continue;
    notifier.addTool([userId], `${line.state}_in_person`, context.requireRecord('tools', line.toolId), {
      target: getTransferTarget(line),
    });
  }
  notifier.sendNotifications();
}

/** A receiver accepts or rejects lines on the submitting user's phone, and signs. */
const signTransferLines = defineOperation({
  schema,
  roles: WITNESS_ROLES,
  isAllowedInDemo: true,
  listReads: ({ userId, acceptance, rejections }) => [
    ...toRecordKeys('users', [userId]),
    ...(acceptance ? acceptTransferLines.listReads(acceptance) : []),
    ...rejections.flatMap(rejectTransferLines.listReads),
  ],
  summarizePayload: ({ userId }, reader) => ({
    receiverName: reader.getRecord('users', userId)?.displayName,
  }),
  applyPayload(context, { userId, points, acceptance, rejections }) {
    const { companyId, clientId, now, occurredAt } = context;
    const signer = context.requireRecord('users', userId);
    const signingError = getSigningError(context.user, signer);
    if (signingError) throw new OperationError(signingError);
    const signature = context.createRecord('signatures', {
      userId,
      witnessUserId: context.user.id,
      points: acceptsUserContent(context.company) ? points : [],
      occurredAt,
      at: now,
    });
    const signerContext = new OperationContext({
      reader: context,
      companyId,
      now,
      idSeed: signature.id,
      user: signer,
      clientId,
      occurredAt,
    });
    const outcomes = [
      ...(acceptance ? [acceptTransferLines.applyPayload(signerContext, acceptance)] : []),
      ...rejections.map((rejection) => rejectTransferLines.applyPayload(signerContext, rejection)),
    ];
    storeSignedWrites(context, signerContext.listWrites(), signature);
    const rejectedLines = outcomes.flatMap((outcome) => outcome?.rejectedLines ?? []);
    return outcomes.every((outcome) => outcome?.error)
      ? { ...outcomes[0], rejectedLines }
      : { rejectedLines };
  },
});

export const signatureOperations = { signTransferLines };
