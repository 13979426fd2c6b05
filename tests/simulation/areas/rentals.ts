import { toToolLine } from '@/domain/custody/custodyState';
import { isOnRent, isReturnedToVendor } from '@/domain/tools/toolStatus';
import { addRental } from '@/tests/support/repairs';

function pickToolLine({ view, random }, isIncluded) {
  const tool = random.pickOne(view.listRecords('tools').filter(isIncluded));
  return tool ? toToolLine(tool) : null;
}

export function seedCompany(company) {
  addRental(company, { holderUserId: 'crew' });
  company.runOperation('warehouse', 'returnToVendor', toToolLine(addRental(company)));
}

export const payloadGenerators = {
  changeOffRentDate({ view, random }) {
    const tool = random.pickOne(view.listRecords('tools').filter(isOnRent));
    const offRentDate = random.pickOne(['2020-01-03', '2040-01-06']);
    return tool ? { toolId: tool.id, seenOffRentDate: tool.offRentDate, offRentDate } : null;
  },
  returnToVendor: (phone) => pickToolLine(phone, isOnRent),
  undoVendorReturn: (phone) => pickToolLine(phone, isReturnedToVendor),
};

export function listViolations(server) {
  return server
    .listRecords('tools')
    .filter(({ rentalVendor, offRentDate, vendorReturn, status }) =>
      vendorReturn ? status !== 'retired' || offRentDate || !rentalVendor : !rentalVendor !== !offRentDate,
    )
    .map((tool) => `Tool ${tool.id} has inconsistent rental fields: ${JSON.stringify(tool)}`);
}
