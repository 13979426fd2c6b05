import { toToolLine } from '@/domain/custody/custodyState';
import { getDueDateChangeError, getJobChangeError } from '@/domain/custody/loanEdits';
import { getDueDate } from '@/domain/custody/loanTerms';
import { DIGEST_SOURCES } from '@/domain/digest/digestSources';
import { sendDigests } from '@/domain/digest/sendDigests';
import { toZonedDate } from '@/domain/timeZones';
import { isIssued } from '@/domain/tools/toolStatus';

export const payloadGenerators = {
  changeToolJob({ view, user, random }) {
    const tools = view.listRecords('tools').filter((tool) => !getJobChangeError(view, user, tool));
    return {
      jobsitePlaceId: random.getBoolean(0.7) ? 'jobsite' : null,
      lines: random
        .pickSome(tools, 3)
        .map((tool) => ({ ...toToolLine(tool), seenPlaceId: tool.expectedPlaceId })),
    };
  },
  changeDueDate({ view, random }) {
    const tools = view.listRecords('tools').filter((tool) => !getDueDateChangeError(view, tool));
    return {
      dueDate: random.pickOne(['2020-01-03', '2040-01-06', null]),
      lines: random
        .pickSome(tools, 3)
        .map((tool) => ({ toolId: tool.id, seenDueDate: getDueDate(view, tool) })),
    };
  },
  initializeTimeZone: ({ random }) => ({ timeZone: random.pickOne(['America/Denver', 'Pacific/Guam']) }),
};

export const serverJobs = {
  sendMorningDigests(transaction) {
    const date = toZonedDate(transaction.now, 'UTC');
    const toolIds = transaction.queryRecords('tools', 'holderUserId', 'crew').map(({ id }) => id);
    sendDigests(transaction, date, DIGEST_SOURCES[0].listEntries(transaction, toolIds, date));
  },
};

export function listViolations(server) {
  return server
    .listRecords('tools')
    .filter((tool) => tool.dueDate && tool.status !== 'missing' && !isIssued(server, tool))
    .map((tool) => `Tool ${tool.id} is not issued but has the due date ${tool.dueDate}`);
}
