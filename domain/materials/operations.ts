export const materialOperations = {};
