import { uniq } from 'es-toolkit';

import { toToolLines } from '@/domain/custody/custodyState';
import { listTheftCandidates } from '@/domain/thefts/theftLines';
import { createEditGenerator } from '@/tests/simulation/edits';
import { addTool } from '@/tests/support/testCompany';
import { IN_CREW_VAN, reportTheft } from '@/tests/support/thefts';

export function seedCompany(company) {
  reportTheft(company, [addTool(company, IN_CREW_VAN), addTool(company, { holderUserId: 'crew' })]);
}

export const payloadGenerators = {
  reportTheft({ view, random }) {
    const report = random.pickOne([null, ...view.listRecords('theftReports')]);
    const placeId = report?.placeId ?? random.pickOne(['crew-van', 'jobsite', 'main-warehouse']);
    const lines = toToolLines(random.pickSome(listTheftCandidates(view, placeId), 2));
    const reportId = report?.id ?? random.createUuid();
    return lines.length > 0 ? { reportId, placeId, theftDate: '2027-01-05', lines } : null;
  },
  updateTheftReport: createEditGenerator('theftReports', 'reportId', ({ random }) => ({
    caseNumber: String(random.getInteger(1, 1_000_000)),
  })),
  withdrawTheftLines({ view, random }) {
    const line = random.pickOne(view.listRecords('theftLines'));
    return line ? { lineIds: [line.id] } : null;
  },
};

export function listViolations(server) {
  const reportIds = uniq([
    ...server.listRecords('theftReports').map(({ id }) => id),
    ...server.listRecords('theftLines').map(({ reportId }) => reportId),
  ]);
  return reportIds
    .filter(
      (id) =>
        server.getRecord('theftReports', id)?.lineCount !==
        server.queryRecords('theftLines', 'reportId', id).length,
    )
    .map((id) => `The lineCount of theft report ${id} is not the number of its lines`);
}
