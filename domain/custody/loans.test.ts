import { describe, expect, test } from 'vitest';

import { listToolsAtPlace } from '@/domain/tools/toolScope';
import { formatToolEvent } from '@/lib/formatToolEvent';
import { getTranslator } from '@/locales/translator';
import { createCompanyView, updateViewRecord } from '@/tests/support/companyView';
import { describeNotifications } from '@/tests/support/custody';
import { addTool, createTestCompany, createTransferPayload } from '@/tests/support/testCompany';

import { getNextFriday, listLoans } from './dueTools';
import { getDefaultJobsiteId, getDueDate } from './loanTerms';

const [WEDNESDAY, FRIDAY, MONDAY] = ['2027-01-20', '2027-01-22', '2027-01-25'];
const LENT_FIELDS = { holderUserId: 'crew', expectedPlaceId: 'jobsite', dueDate: FRIDAY };

function createScenario(toolFields = {}) {
  const company = createTestCompany();
  company.addPlace({ id: 'school', type: 'jobsite', name: 'School' });
  const tool = addTool(company, toolFields);
  const getTool = () => company.getRecord('tools', tool.id);
  return {
    company,
    getTool,
    /** Returns the payload that decides the new line. */
    sendTool(fromUserId, toId, terms = {}) {
      const payload = { ...createTransferPayload(company, toId, [tool]), ...terms };
      const lines = company.runOperation(fromUserId, 'transferTools', payload).listRecords('transferLines');
      return { lineIds: lines.map(({ id }) => id) };
    },
    changeDueDate: (userId, seenDueDate, dueDate) =>
      company.tryOperation(userId, 'changeDueDate', { dueDate, lines: [{ toolId: tool.id, seenDueDate }] }),
    changeJob: (userId, seenPlaceId, jobsitePlaceId) =>
      company.tryOperation(userId, 'changeToolJob', {
        jobsitePlaceId,
        lines: [{ toolId: tool.id, custodyOperationId: tool.custodyOperationId, seenPlaceId }],
      }),
    listHistory: () =>
      company.listRecords('toolEvents').map((event) => formatToolEvent(getTranslator('en'), company, event)),
  };
}

describe('a transfer with terms', () => {
  test('applies them on acceptance, and not before', () => {
    const { company, getTool, sendTool, listHistory } = createScenario();
    const decision = sendTool('warehouse', 'crew', { jobsitePlaceId: 'jobsite', dueDate: FRIDAY });
    expect(getTool()).toMatchObject({ expectedPlaceId: 'main-warehouse', dueDate: null });
    expect(getDueDate(company, getTool())).toBe(FRIDAY);
    company.runOperation('crew', 'acceptTransferLines', decision);
    expect(listToolsAtPlace(company, 'jobsite')).toMatchObject([LENT_FIELDS]);
    expect(listHistory()).toEqual(['Sent to Alex Crew · For Clinic · Due Jan 22, 2027', 'Accepted']);
  });

  test.each([
    ['crew-2', 'crew-2', 'rejectTransferLines', { reasonCode: 'not_needed' }],
    ['crew-2', 'warehouse', 'cancelTransferLines', {}],
    ['warehouse', 'warehouse', 'undoTransferLines', {}],
    ['spare-van', 'warehouse', 'undoTransferLines', {}],
    ['tool-crib', 'warehouse', 'undoTransferLines', {}],
  ])('to %s leaves the earlier terms when %s submits %s', (toId, userId, op, fields) => {
    const { company, getTool, sendTool } = createScenario(LENT_FIELDS);
    const decision = sendTool('warehouse', toId, { jobsitePlaceId: 'school', dueDate: MONDAY });
    company.runOperation(userId, op, { ...decision, ...fields });
    expect(getTool()).toMatchObject(LENT_FIELDS);
  });

  test.each(['crew-van', 'unknown'])('succeeds without the job %s', (jobsitePlaceId) => {
    const { getTool, sendTool } = createScenario();
    sendTool('foreman', 'foreman', { jobsitePlaceId });
    expect(getTool()).toMatchObject({ holderUserId: 'foreman', expectedPlaceId: null });
  });

  test.each([
    ['crew', null, FRIDAY],
    ['crew', MONDAY, FRIDAY],
    ['crew', WEDNESDAY, WEDNESDAY],
    ['foreman', null, FRIDAY],
    ['foreman', MONDAY, MONDAY],
  ])('by %s with the date %s makes a lent tool due on %s', (userId, dueDate, expectedDate) => {
    const { company, getTool, sendTool } = createScenario(LENT_FIELDS);
    company.runOperation('crew-2', 'acceptTransferLines', sendTool(userId, 'crew-2', { dueDate }));
    expect(getTool().dueDate).toBe(expectedDate);
  });

  test("starts with the job of the receiver's latest held tool", () => {
    const { company } = createScenario(LENT_FIELDS);
    expect(getDefaultJobsiteId(company, 'crew-2')).toBeNull();
    addTool(company, { holderUserId: 'crew', expectedPlaceId: 'school', custodyChangedAt: company.now + 1 });
    expect(getDefaultJobsiteId(company, 'crew')).toBe('school');
    addTool(company, { holderUserId: 'crew', custodyChangedAt: company.now + 2 });
    expect(getDefaultJobsiteId(company, 'crew')).toBeNull();
  });
});

describe('a due date', () => {
  test('is suspended by a pending return, resumes if that is rejected, and ends with a check-in', () => {
    const { company, getTool, sendTool } = createScenario(LENT_FIELDS);
    const decision = sendTool('crew', 'main-warehouse');
    expect(getDueDate(company, getTool())).toBeNull();
    company.runOperation('warehouse', 'rejectTransferLines', { ...decision, reasonCode: 'not_received' });
    expect(getDueDate(company, getTool())).toBe(FRIDAY);
    company.runOperation('warehouse', 'checkInTools', {
      placeId: 'tool-crib',
      lines: company.listToolLines([getTool().id]),
    });
    expect(getTool().dueDate).toBeNull();
  });

  test.each([
    ['jobsite', FRIDAY],
    ['tool-crib', null],
  ])('of a missing tool that is found at %s is %s', (placeId, expectedDate) => {
    const { company, getTool } = createScenario(LENT_FIELDS);
    const listLines = () => company.listToolLines([getTool().id]);
    company.runOperation('crew', 'reportMissing', { lines: listLines(), photoIds: [company.createUuid()] });
    expect(getDueDate(company, getTool())).toBeNull();
    company.runOperation('crew', 'reportFound', { lines: listLines(), placeId });
    expect(getDueDate(company, getTool())).toBe(expectedDate);
  });

  test('is extended without failing a queued handover, and a second extension loses', () => {
    const { company, getTool, changeDueDate } = createScenario(LENT_FIELDS);
    const queuedPayload = createTransferPayload(company, 'spare-van', [getTool()]);
    expect(describeNotifications(changeDueDate('foreman', FRIDAY, MONDAY).written)).toEqual([
      'crew due_date_changed 1',
    ]);
    company.runOperation('crew', 'transferTools', queuedPayload);
    expect(getTool()).toMatchObject({ expectedPlaceId: 'spare-van', dueDate: MONDAY });
    expect(changeDueDate('warehouse', FRIDAY, WEDNESDAY).error).toMatchObject({
      code: 'changed_by_someone_else',
      params: { storedValue: MONDAY, userName: 'Fran Foreman' },
    });
  });

  test.each([
    ['crew-2', 'cancelTransferLines'],
    ['spare-van', 'undoTransferLines'],
  ])('that is extended after a transfer to %s survives %s', (toId, op) => {
    const { company, getTool, sendTool, changeDueDate } = createScenario(LENT_FIELDS);
    const decision = sendTool('crew', toId);
    changeDueDate('foreman', FRIDAY, MONDAY);
    company.runOperation('crew', op, decision);
    expect(getTool()).toMatchObject({ ...LENT_FIELDS, dueDate: MONDAY });
  });

  test.each([MONDAY, null])('of a pending line is corrected to %s', (dueDate) => {
    const { company, getTool, sendTool, changeDueDate } = createScenario(LENT_FIELDS);
    const decision = sendTool('foreman', 'crew-2', { dueDate: WEDNESDAY });
    changeDueDate('foreman', WEDNESDAY, dueDate);
    company.runOperation('crew-2', 'acceptTransferLines', decision);
    expect(getTool().dueDate).toBe(dueDate);
  });

  test('is not revived by an extension that arrives after the return', () => {
    const { sendTool, changeDueDate } = createScenario(LENT_FIELDS);
    sendTool('warehouse', 'tool-crib');
    expect(changeDueDate('foreman', FRIDAY, MONDAY).error.code).toBe('tool_not_issued');
  });

  test('enters and leaves the list of loans as the view changes', () => {
    const { company, getTool } = createScenario({ holderUserId: 'crew' });
    const view = createCompanyView(company, 'crew');
    const getLoans = view.trackSelector(listLoans);
    const dueDateLists = [null, FRIDAY, MONDAY, null].map((dueDate) => {
      updateViewRecord(view, 'tools', getTool().id, { dueDate });
      return getLoans().map((loan) => loan.dueDate);
    });
    expect(dueDateLists).toEqual([[], [FRIDAY], [MONDAY], []]);
  });

  test('of "Friday" is the first one after today', () => {
    expect(['2027-01-21', FRIDAY, '2027-12-25'].map(getNextFriday)).toEqual([
      FRIDAY,
      '2027-01-29',
      '2027-12-31',
    ]);
  });
});

describe('a change of job', () => {
  test('is recorded and reversible, and fails no queued check-in', () => {
    const { company, getTool, changeJob, listHistory } = createScenario(LENT_FIELDS);
    const lines = company.listToolLines([getTool().id]);
    changeJob('crew', 'jobsite', 'school');
    expect(getTool()).toMatchObject({ ...LENT_FIELDS, expectedPlaceId: 'school' });
    expect(describeNotifications(changeJob('foreman', 'school', null).written)).toEqual([
      'crew job_changed 1',
    ]);
    expect(listHistory()).toEqual(['Job changed · For School', 'Job changed · No job']);
    expect(
      company.tryOperation('warehouse', 'checkInTools', { placeId: 'tool-crib', lines }).error,
    ).toBeNull();
  });

  test('loses to another change of job, and to a handover', () => {
    const { getTool, sendTool, changeJob } = createScenario(LENT_FIELDS);
    changeJob('foreman', 'jobsite', 'school');
    expect(changeJob('crew', 'jobsite', null).error.params).toMatchObject({ storedValue: 'School' });
    sendTool('foreman', 'foreman');
    expect(changeJob('warehouse', null, 'jobsite').error.code).toBe('changed_by_someone_else');
    expect(getTool().expectedPlaceId).toBeNull();
  });

  test('needs a jobsite and a holder', () => {
    expect(createScenario(LENT_FIELDS).changeJob('crew', 'jobsite', 'tool-crib').error.code).toBe(
      'invalid_destination',
    );
    expect(createScenario().changeJob('foreman', 'main-warehouse', 'school').error.code).toBe(
      'tool_not_held',
    );
  });
});
