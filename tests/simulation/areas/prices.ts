import { listPriceEntries } from '@/domain/prices/priceHistory';
import { PRICED_COLLECTIONS } from '@/domain/prices/types';

export function seedCompany(company) {
  company.runOperation('warehouse', 'editPrices', {
    collection: 'tools',
    recordIds: [company.listRecords('tools')[0].id],
    entries: [{ effectiveDate: '2027-01-01', amountCents: 4000 }],
  });
}

export const payloadGenerators = {
  editPrices({ view, random }) {
    const collection = random.pickOne(PRICED_COLLECTIONS);
    // Few records and dates, so that offline edits often conflict.
    const record = random.pickOne(view.listRecords(collection).slice(0, 2));
    const entry = {
      effectiveDate: `2027-01-0${random.getInteger(1, 3)}`,
      amountCents: random.getInteger(0, 999_999) / 100,
    };
    return (
      record && {
        collection,
        recordIds: [record.id],
        entries: random.getBoolean(0.8) ? [entry] : [],
        seenEntries: listPriceEntries(view, record.id).filter(
          ({ effectiveDate }) => effectiveDate === entry.effectiveDate,
        ),
      }
    );
  },
};

export function listViolations(server) {
  return server
    .listRecords('prices')
    .filter(({ entries }) =>
      entries.some((entry, index) => index > 0 && entries[index - 1].effectiveDate >= entry.effectiveDate),
    )
    .map(({ id }) => `The prices of ${id} do not have strictly ascending dates`);
}
