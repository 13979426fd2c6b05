import { ANSWER_STATES } from '@/domain/requests/types';
import { addRequest, createRequestPayload } from '@/tests/support/fieldRecords';

function pickRequestId({ view, random }, state) {
  return random.pickOne(view.queryRecords('equipmentRequests', 'state', state))?.id;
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
  answerRequest: (phone) => ({
    requestId: pickRequestId(phone, 'submitted'),
    state: phone.random.pickOne(ANSWER_STATES),
    answer: 'One is available',
  }),
  fulfillRequest: (phone) => ({ requestId: pickRequestId(phone, 'approved') }),
};

/** A request is closed exactly when it is declined or fulfilled. */
export function listViolations(server) {
  return server
    .listRecords('equipmentRequests')
    .filter(({ state, closedAt }) => ['declined', 'fulfilled'].includes(state) !== (closedAt !== null))
    .map(({ id, state, closedAt }) => `Request ${id}: state ${state} with closedAt ${closedAt}`);
}
