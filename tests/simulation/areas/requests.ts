import { ANSWER_STATES } from '@/domain/requests/types';
import { addRequest, createRequestPayload } from '@/tests/support/fieldRecords';

function pickRequest({ view, random }, state) {
  const request = random.pickOne(view.queryRecords('equipmentRequests', 'state', state));
  return { requestId: request?.id, seenEditCount: request?.editCount };
}

function pickOpenRequest(phone) {
  const replacesApproval = phone.random.getBoolean(0.2);
  return { ...pickRequest(phone, replacesApproval ? 'approved' : 'submitted'), replacesApproval };
}

export function seedCompany(company) {
  addRequest(company);
  company.runOperation('warehouse', 'answerRequest', {
    requestId: addRequest(company).id,
    state: 'approved',
  });
}

export const payloadGenerators = {
  submitRequest: () => createRequestPayload(),
  updateRequest: (phone) =>
    createRequestPayload({
      ...pickRequest(phone, 'submitted'),
      note: `Gate ${phone.random.getInteger(1, 9)}`,
    }),
  cancelRequest: pickOpenRequest,
  answerRequest: (phone) => ({
    ...pickOpenRequest(phone),
    state: phone.random.pickOne(ANSWER_STATES),
    answer: 'One is available',
  }),
  fulfillRequest: (phone) => ({ requestId: pickRequest(phone, 'approved').requestId }),
};

/** A request is closed exactly when it is declined, cancelled or fulfilled. */
export function listViolations(server) {
  return server
    .listRecords('equipmentRequests')
    .filter(
      ({ state, closedAt }) => ['declined', 'cancelled', 'fulfilled'].includes(state) !== (closedAt !== null),
    )
    .map(({ id, state, closedAt }) => `Request ${id}: state ${state} with closedAt ${closedAt}`);
}
