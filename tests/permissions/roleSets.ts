// Spelled out instead of imported from `domain/`, so that a change there fails the matrix.
export const ALL_ROLES = ['crew', 'foreman', 'warehouse', 'manager'];
export const FIELD_ROLES = ['crew', 'foreman', 'warehouse'];
export const SUPERVISOR_ROLES = ['foreman', 'warehouse'];
export const CATALOG_ROLES = ['warehouse', 'manager'];
