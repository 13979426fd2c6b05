import type { RecordTypes } from '@/domain/records/types';

export type Project = RecordTypes['projects'];
export type PlanSheet = RecordTypes['planSheets'];
export type EarlierRevision = PlanSheet['earlierRevisions'][number];

/** In ascending order. */
export const TASK_PRIORITIES = ['low', 'normal', 'high', 'urgent'] as const;
export type TaskStatus = Task['status'];

export const BLOCK_REASON_CODES = [
  'needs_material',
  'needs_equipment',
  'waiting_on_trade',
  'no_access',
  'needs_decision',
  'other',
] as const;

export const TASK_EVENT_TYPES = [
  'blocked',
  'resumed',
  'completed',
  'reopened',
  'deleted',
  'restored',
] as const;
export type TaskEvent = Task['events'][number];

export type Task = RecordTypes['tasks'];
export type Comment = RecordTypes['comments'];

export type ProjectErrorCode =
  | 'place_not_jobsite'
  | 'sheet_has_open_tasks'
  | 'page_already_added'
  | 'too_many_sheet_revisions'
  | 'assignee_unavailable'
  | 'not_assignee'
  | 'task_done'
  | 'too_many_comments'
  | 'too_many_task_photos';
export type ProjectNotificationKind =
  | 'sheet_revised'
  | 'sheet_revision_restored'
  | 'task_deleted'
  | 'task_restored'
  | 'task_restored_by_change'
  | 'task_assigned'
  | 'task_reassigned'
  | 'task_unassigned'
  | 'task_reopened'
  | 'task_blocked'
  | 'task_completed'
  | 'task_commented';
