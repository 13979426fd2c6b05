export default {
  prices: {
    history: 'Prices by date',
    effectiveDate: 'Effective from',
    none: 'No price',
    add: 'New price',
    remove: 'Remove this price',
    showAll: 'Show older prices',
    categoryHint: 'Charged to a job for each of these tools that has no rate of its own.',
    toolHint: 'Charged to jobs instead of the category’s rate.',
    poolHint: 'Charged to jobs for every unit of this pool, instead of the category’s rate.',
    weekendHint: 'The job cost report then counts Saturdays and Sundays, in past periods too.',
    firstHint: 'The first price also covers earlier days.',
    changeHint:
      'A new price leaves earlier days as they were. Editing one corrects every day that it covers.',
  },
  fieldNames: {
    weekendChargesEnabled: 'Charge jobs for tools on weekends',
    dayRateCents: 'Day rate',
    unitCostCents: 'Unit cost',
  },
  operations: { editPrices: 'Change price' },
  errors: { too_many_prices: 'A record keeps up to {{maximum}} prices. Remove an old one first.' },
  validation: { duplicatePriceDate: 'Another price starts on this date.' },
};
