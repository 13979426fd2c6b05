/** A record refers only to records of later collections, and a place to its parent. */
export const REMOVABLE_COLLECTIONS = [
  'tools',
  'bins',
  'items',
  'kits',
  'categories',
  'places',
  'users',
] as const;
export type RemovableCollection = (typeof REMOVABLE_COLLECTIONS)[number];
