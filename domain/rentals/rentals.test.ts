import { pick } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';

import { toToolLine } from '@/domain/custody/custodyState';
import { getPoolJoinError } from '@/domain/pools/poolRecords';
import { getPriceCents } from '@/domain/prices/priceHistory';
import { DAY_MS } from '@/domain/time';
import { getMovedAt } from '@/domain/tools/custodyMarks';
import { createToolFormSchema } from '@/domain/tools/toolForm';
import { isOnRent, isReturnedToVendor } from '@/domain/tools/toolStatus';
import { createCompanyView } from '@/tests/support/companyView';
import { describeNotifications } from '@/tests/support/custody';
import { addRental, startRepair } from '@/tests/support/repairs';
import { createTestCompany, sendTools } from '@/tests/support/testCompany';

import { RENTAL_DIGEST_SOURCE } from './rentalDigest';
import { listRentedTools } from './rentedTools';

const CUSTODY = { holderUserId: 'crew', expectedPlaceId: 'jobsite', dueDate: '2027-01-20', kitId: 'kit' };

let company;

const getTool = () => company.getRecord('tools', 'lift');
const submitToolOperation = (op, userId = 'foreman') =>
  company.tryOperation(userId, op, toToolLine(getTool()));
const editRental = (rental) =>
  company.tryOperation('manager', 'updateTool', { toolId: 'lift', changes: {}, rental });
const listDigestEntries = (date) => RENTAL_DIGEST_SOURCE.listEntries(company, ['lift'], date);

beforeEach(() => {
  company = createTestCompany({ timeZone: 'UTC' });
  company.addRecord('kits', { id: 'kit', name: 'Kit' });
  addRental(company, { id: 'lift', ...CUSTODY });
});

test('each registered unit gets the vendor, the date and the day rate', () => {
  const terms = { rentalVendor: 'Acme Rents', offRentDate: '2027-01-18' };
  company.runOperation('warehouse', 'registerTool', {
    name: 'Heater',
    assetNo: 'R-1',
    qrCode: company.createLabelCode(),
    otherUnits: [{ assetNo: 'R-2', qrCode: company.createLabelCode() }],
    rental: { ...terms, dayRateCents: 4500 },
  });
  const tools = listRentedTools(createCompanyView(company, 'crew'));
  expect(tools).toMatchObject([terms, terms, { id: 'lift' }]);
  expect(tools.map(({ id }) => getPriceCents(company, id, '2027-01-15'))).toEqual([4500, 4500, null]);
});

test('a new day rate leaves earlier days, and loses to a change that its author has not seen', () => {
  editRental({ dayRateCents: 4500 });
  company.now += DAY_MS;
  editRental({ dayRateCents: 5000, seenValues: { dayRateCents: 4500 } });
  const { rejectedLines } = editRental({ dayRateCents: 1, seenValues: { dayRateCents: 4500 } });
  expect(rejectedLines).toMatchObject([{ error: { code: 'changed_by_someone_else' } }]);
  expect(['2027-01-15', '2027-01-16'].map((date) => getPriceCents(company, 'lift', date))).toEqual([
    4500, 5000,
  ]);
  expect(isOnRent(getTool())).toBe(true);
});

test('the vendor and the date are only cleared together', () => {
  expect(editRental({ rentalVendor: null }).error.code).toBe('invalid_payload');
  editRental({ rentalVendor: null, offRentDate: null });
  expect(isOnRent(getTool())).toBe(false);
});

test.each([
  [['', '', ''], []],
  [['Acme', '1/22/27', ''], []],
  [['Acme', '', '$45'], ['offRentDate']],
  [['', '', '0'], ['rentalVendor']],
])(
  'the form with the rental texts %j has issues in %j',
  ([rentalVendor, offRentDate, dayRateCents], expectedFields) => {
    const texts = {
      name: 'Lift',
      assetNo: '1',
      unitCount: '1',
      costCents: '',
      purchaseDate: '',
      warrantyEndDate: '',
      extraFields: [],
      prices: [],
    };
    const { error } = createToolFormSchema('monthFirst').safeParse({
      ...texts,
      rentalVendor,
      offRentDate,
      dayRateCents,
    });
    expect(error?.issues.flatMap(({ path }) => path) ?? []).toEqual(expectedFields);
  },
);

test('an extension keeps custody, and loses to another one', () => {
  const { custodyOperationId } = getTool();
  const extendRental = (offRentDate) =>
    company.tryOperation('foreman', 'changeOffRentDate', {
      toolId: 'lift',
      seenOffRentDate: '2027-01-22',
      offRentDate,
    });
  extendRental('2027-01-29');
  expect(extendRental('2027-02-05').error.code).toBe('changed_by_someone_else');
  expect(getTool()).toMatchObject({ offRentDate: '2027-01-29', custodyOperationId });
});

test.each([
  ['2027-01-19', 'rentalsEndingSoon'],
  ['2027-01-22', 'rentalsEndingToday'],
  ['2027-01-23', 'rentalsOverdue'],
])('on %s the digest of its holder, its foreman and the office lists it under %s', (date, section) => {
  const entries = listDigestEntries(date);
  expect(entries.map(({ userId }) => userId).sort()).toEqual([
    'crew',
    'foreman',
    'manager',
    'manager-2',
    'warehouse',
    'warehouse-2',
  ]);
  expect(entries[0]).toMatchObject({ section, name: 'Drill 1 (TL-1, Acme Rents)' });
});

test('the digest omits it four days before its date', () => {
  expect(listDigestEntries('2027-01-18')).toEqual([]);
});

test('a return retires it without a loss, and undoing that restores everything', () => {
  const fields = [...Object.keys(CUSTODY), 'status', 'offRentDate', 'vendorReturn', 'retiredAt'];
  const expectedFields = pick(getTool(), fields);
  const expectedMovedAt = getMovedAt(getTool());
  company.now += DAY_MS;
  expect(describeNotifications(submitToolOperation('returnToVendor').written)).toEqual([
    'crew rental_returned 1',
  ]);
  expect(getTool()).toMatchObject({ status: 'retired', holderUserId: null, kitId: null, offRentDate: null });
  expect(isReturnedToVendor(getTool())).toBe(true);
  expect(submitToolOperation('returnToVendor').error.code).toBe('tool_not_rented');

  submitToolOperation('undoVendorReturn');
  expect(getTool()).toMatchObject(expectedFields);
  expect(getMovedAt(getTool())).toBe(expectedMovedAt);
  expect(company.listRecords('retiredLabels')).toEqual([]);
  expect(submitToolOperation('undoVendorReturn').error.code).toBe('tool_not_returned');
});

test('a missing rental can be returned, and is missing again when that is undone', () => {
  company.runOperation('crew', 'reportMissing', { lines: [toToolLine(getTool())], photoIds: ['photo'] });
  expect(submitToolOperation('returnToVendor').error).toBeNull();
  submitToolOperation('undoVendorReturn');
  expect(getTool()).toMatchObject({ status: 'missing', lastHolderUserId: 'crew' });
});

test('a reinstated rental is on rent again', () => {
  submitToolOperation('returnToVendor');
  submitToolOperation('reinstateTool', 'warehouse');
  expect([isOnRent(getTool()), isReturnedToVendor(getTool())]).toEqual([true, false]);
});

test('a rental that is retired is a loss, and leaves the digest', () => {
  submitToolOperation('retireTool', 'warehouse');
  expect(isReturnedToVendor(getTool())).toBe(false);
  expect(listDigestEntries('2027-01-23')).toEqual([]);
});

test('it cannot be returned while in transit or in repair, and cannot join a pool', () => {
  const { toolId } = startRepair(company, addRental(company).id);
  const line = toToolLine(company.getRecord('tools', toolId));
  expect(company.tryOperation('foreman', 'returnToVendor', line).error.code).toBe('repair_open');
  sendTools(company, 'crew', 'crew-2', [getTool()]);
  expect(submitToolOperation('returnToVendor').error.code).toBe('already_in_transit');
  expect(getPoolJoinError(addRental(company), null)).toBe('tool_rented');
});
