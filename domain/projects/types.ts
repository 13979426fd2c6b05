import type { PendingPhoto, PhotoListFields } from '@/domain/photos/types';
import type { BaseRecord, CalendarDate, Timestamp } from '@/domain/records/types';

export interface Project extends BaseRecord {
  name: string;
  jobsitePlaceId: string;
}

export interface PlanSheet extends BaseRecord {
  projectId: string;
  title: string;
  imageUrl: string | null;
  pendingPhotos: PendingPhoto[];
  width: number;
  height: number;
}

export interface Task extends BaseRecord, PhotoListFields {
  sheetId: string;
  /** The pin's position as fractions of the sheet's width and height. */
  x: number;
  y: number;
  title: string;
  dueDate: CalendarDate;
  priority: 'low' | 'normal' | 'high' | 'urgent';
  status: 'open' | 'in_progress' | 'blocked' | 'done';
  blockReason: string | null;
  assigneeId: string | null;
  requiredCertTypes: string[];
}

export interface Comment extends BaseRecord {
  taskId: string;
  userId: string;
  body: string;
  at: Timestamp;
}

export type ProjectErrorCode = never;
export type ProjectNotificationKind = never;
