export const certificationOperations = {};
