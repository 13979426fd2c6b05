import { toRequestEnding } from '@/domain/custody/requestTool';
import {
  listInboxToolRequests,
  listOwnToolRequests,
  listRequestsForTool,
} from '@/domain/custody/toolRequests';
import { addTool } from '@/tests/support/testCompany';

export function seedCompany(company) {
  for (const [requesterId, holderUserId] of [
    ['crew', 'crew-2'],
    ['crew-2', null],
  ])
    company.runOperation(requesterId, 'requestTool', { toolId: addTool(company, { holderUserId }).id });
}

function pickEnding(requests, random) {
  return requests.length > 0 ? toRequestEnding(random.pickOne(requests)) : null;
}

export const payloadGenerators = {
  declineToolRequest: ({ view, user, random }) => pickEnding(listInboxToolRequests(view, user), random),
  withdrawToolRequest: ({ view, user, random }) => pickEnding(listOwnToolRequests(view, user.id), random),
};

export function listViolations(server) {
  return server.listRecords('tools').flatMap((tool) => {
    const requesterIds = listRequestsForTool(server, tool.id).map((request) => request.requesterId);
    if (String(requesterIds.toSorted()) !== String(tool.requesterIds.toSorted()))
      return `Tool ${tool.id}: expected requesterIds [${requesterIds}], found [${tool.requesterIds}]`;
    return requesterIds.length > 0 && tool.status !== 'available' && tool.status !== 'in_use'
      ? `Tool ${tool.id} has status ${tool.status} and a pending request`
      : [];
  });
}
