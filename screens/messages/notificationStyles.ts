import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import Hand from 'lucide-react-native/icons/hand';
import IdCard from 'lucide-react-native/icons/id-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import Layers from 'lucide-react-native/icons/layers';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Package from 'lucide-react-native/icons/package';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';

import { PLACE_ICONS, TOOL_STATUS_ICONS, type Icon } from '@/components/theme/icons';
import type { Tone } from '@/components/theme/tokens';
import type { NotificationKind } from '@/domain/notifications/types';

const NOTIFICATION_STYLES: Record<NotificationKind, [Icon, Tone]> = {
  transfer_received: [TOOL_STATUS_ICONS.in_transit, 'info'],
  transfer_accepted: [CircleCheck, 'success'],
  transfer_rejected: [CircleX, 'danger'],
  accepted_in_person: [CircleCheck, 'success'],
  rejected_in_person: [CircleX, 'neutral'],
  transfer_cancelled: [Ban, 'neutral'],
  transfer_reminder: [Clock, 'warning'],
  transfer_unanswered: [Clock, 'warning'],
  job_changed: [PLACE_ICONS.jobsite, 'neutral'],
  due_date_changed: [CalendarClock, 'info'],
  digest: [CalendarClock, 'warning'],
  handover_failed: [CircleX, 'danger'],
  handover_expired: [Clock, 'danger'],
  return_received: [PLACE_ICONS.warehouse, 'info'],
  tool_moved: [TOOL_STATUS_ICONS.in_transit, 'neutral'],
  tool_requested: [Hand, 'info'],
  tool_request_declined: [Hand, 'danger'],
  tool_request_moved: [Hand, 'neutral'],
  tool_request_unavailable: [Hand, 'warning'],
  tool_damaged: [TOOL_STATUS_ICONS.damaged, 'warning'],
  tool_missing: [TOOL_STATUS_ICONS.missing, 'danger'],
  tool_found: [CircleCheck, 'success'],
  tool_repaired: [CircleCheck, 'success'],
  damage_withdrawn: [CircleCheck, 'neutral'],
  rental_returned: [TOOL_STATUS_ICONS.returned_to_vendor, 'neutral'],
  custody_restored: [TOOL_STATUS_ICONS.in_transit, 'info'],
  tool_retired: [TOOL_STATUS_ICONS.retired, 'neutral'],
  theft_reported: [TOOL_STATUS_ICONS.missing, 'danger'],
  theft_withdrawn: [CircleCheck, 'success'],
  pool_shortfall: [TOOL_STATUS_ICONS.missing, 'warning'],
  count_missing_tools: [TOOL_STATUS_ICONS.missing, 'warning'],
  request_submitted: [Hand, 'info'],
  request_edited: [Hand, 'warning'],
  request_cancelled: [Ban, 'neutral'],
  request_approved: [CircleCheck, 'success'],
  request_partly: [CircleCheck, 'warning'],
  request_declined: [CircleX, 'danger'],
  request_fulfilled: [PLACE_ICONS.van, 'success'],
  stock_clamped: [Package, 'warning'],
  stock_move_clamped: [Package, 'warning'],
  stock_reversal_clamped: [Package, 'warning'],
  reorder_drafted: [Package, 'info'],
  sheet_revised: [Layers, 'warning'],
  sheet_revision_restored: [Layers, 'warning'],
  task_assigned: [ClipboardList, 'info'],
  task_reassigned: [ClipboardList, 'neutral'],
  task_unassigned: [ClipboardList, 'neutral'],
  task_reopened: [ClipboardList, 'warning'],
  job_closed: [PLACE_ICONS.jobsite, 'neutral'],
  tool_merged: [Layers, 'neutral'],
  task_deleted: [ClipboardList, 'neutral'],
  task_restored: [ClipboardList, 'info'],
  task_restored_by_change: [ClipboardList, 'warning'],
  task_blocked: [Ban, 'danger'],
  task_completed: [CircleCheck, 'success'],
  task_commented: [MessageSquare, 'neutral'],
  certification_submitted: [IdCard, 'info'],
  certification_verified: [BadgeCheck, 'success'],
  certification_rejected: [IdCard, 'danger'],
  certification_revoked: [IdCard, 'danger'],
  certification_reopened: [IdCard, 'info'],
  certification_added: [BadgeCheck, 'success'],
  message_received: [MessageSquare, 'info'],
  join_requested: [UserPlus, 'info'],
  join_approved: [UserCheck, 'success'],
  tools_to_recover: [UserX, 'warning'],
  tasks_to_reassign: [ClipboardList, 'warning'],
  address_attached: [KeyRound, 'warning'],
  own_address_attached: [KeyRound, 'info'],
  account_deleted: [UserX, 'warning'],
  company_deletion_scheduled: [CalendarClock, 'danger'],
  company_restored: [CircleCheck, 'success'],
};

/** A kind that a newer release wrote gets the bell. */
export function getNotificationStyle(kind: NotificationKind): { icon: Icon; tone: Tone } {
  const [icon, tone] = NOTIFICATION_STYLES[kind] ?? [Bell, 'brand'];
  return { icon, tone };
}
