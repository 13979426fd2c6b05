import { partition } from 'es-toolkit';

import { listUnsignedLines, listWaitingSigners } from '@/domain/signatures/signers';
import { createSigningPayload } from '@/tests/support/signatures';
import { addTool, sendTools } from '@/tests/support/testCompany';

export function seedCompany(company) {
  const lines = sendTools(company, 'warehouse', 'crew', [addTool(company)]);
  company.runOperation('warehouse', 'signTransferLines', createSigningPayload('crew', lines));
}

export const payloadGenerators = {
  signTransferLines({ view, user, random }) {
    const signer = random.pickOne(listWaitingSigners(view, user));
    if (!signer) return null;
    const lines = random.pickSome(listUnsignedLines(view, signer.id), 3);
    return createSigningPayload(
      signer.id,
      ...partition(lines, () => random.getBoolean(0.7)),
      random.pickOne(['wrong_tool', 'arrived_damaged']),
    );
  },
};

export function listViolations(server) {
  const signedEvents = server.listRecords('toolEvents').filter((event) => event.signatureId);
  return [
    ...signedEvents
      .filter((event) => server.getRecord('signatures', event.signatureId)?.userId !== event.userId)
      .map((event) => `Event ${event.id} has no signature by ${event.userId}`),
    ...server
      .listRecords('signatures')
      .filter(({ id }) => !signedEvents.some((event) => event.signatureId === id))
      .map(({ id }) => `Signature ${id} decided no line`),
  ];
}
