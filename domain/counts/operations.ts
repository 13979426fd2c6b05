export const countOperations = {};
