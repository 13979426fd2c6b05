export default {
  prices: {
    history: 'Prices by date',
    effectiveDate: 'Effective from',
    none: 'No price',
    add: 'New price',
    remove: 'Remove this price',
    showAll: 'Show older prices',
    firstHint: 'The first price also covers earlier days.',
    changeHint:
      'A new price leaves earlier days as they were. Editing one corrects every day that it covers.',
  },
  fieldNames: { dayRateCents: 'Day rate', unitCostCents: 'Unit cost' },
  operations: { editPrices: 'Change price' },
  errors: { too_many_prices: 'A record keeps up to {{maximum}} prices. Remove an old one first.' },
  validation: { duplicatePriceDate: 'Another price starts on this date.' },
};
