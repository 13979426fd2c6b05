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

/** In ascending order. */
export const TASK_PRIORITIES = ['low', 'normal', 'high', 'urgent'] as const;
export type TaskStatus = 'open' | 'in_progress' | 'blocked' | 'done';

export const BLOCK_REASON_CODES = [
  'needs_material',
  'needs_equipment',
  'waiting_on_trade',
  'no_access',
  'needs_decision',
  'other',
] as const;

export interface Task extends BaseRecord, PhotoListFields {
  sheetId: string;
  /** The pin's position as fractions of the sheet's width and height. */
  x: number;
  y: number;
  title: string;
  dueDate: CalendarDate;
  priority: (typeof TASK_PRIORITIES)[number];
  status: TaskStatus;
  blockReasonCode: (typeof BLOCK_REASON_CODES)[number] | null;
  /** The free text that accompanies `blockReasonCode`. */
  blockReason: string | null;
  assigneeId: string | null;
  requiredCertTypes: string[];
  createdByUserId: string;
}

export interface Comment extends BaseRecord {
  taskId: string;
  userId: string;
  body: string;
  occurredAt: Timestamp;
  at: Timestamp;
}

export type ProjectErrorCode =
  | 'place_not_jobsite'
  | 'sheet_has_open_tasks'
  | 'assignee_unavailable'
  | 'not_assignee'
  | 'task_done'
  | 'too_many_task_photos';
export type ProjectNotificationKind = 'task_assigned' | 'task_blocked' | 'task_completed' | 'task_commented';
