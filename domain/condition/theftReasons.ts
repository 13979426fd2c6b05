/** The `reasonCode` of a `missing` event that a theft report caused. */
export const THEFT_REASON_CODE = 'stolen';
/** The `reasonCode` of a `found` event that undoes it. */
export const THEFT_WITHDRAWAL_REASON_CODE = 'theft_withdrawn';
