export const ARCHIVABLE_COLLECTIONS = ['tools', 'items', 'bins', 'kits', 'places', 'projects'] as const;
export type ArchivableCollection = (typeof ARCHIVABLE_COLLECTIONS)[number];

export interface ArchivableKey {
  collection: ArchivableCollection;
  id: string;
}

export type ArchiveErrorCode =
  | 'record_was_used'
  | 'tool_being_transferred'
  | 'tool_still_out'
  | 'tool_not_in_service'
  | 'tool_still_on_rent'
  | 'stock_remains'
  | 'item_on_order'
  | 'place_has_tools'
  | 'place_has_stock'
  | 'last_project';

export type ArchiveNotificationKind = 'job_closed';
