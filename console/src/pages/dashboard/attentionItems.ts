import { CalendarClock, MailX, SearchX, Truck, UserPlus, type LucideIcon } from 'lucide-react';

import type { Tone } from '@/components/theme/tokens';
import { REPORT_ICONS } from '@/console/src/pages/reports/reportNames';
import { listCertificationRows, listRecoveryRows } from '@/console/src/pages/reports/reportRows';
import { SECTION_ICONS } from '@/console/src/shell/sections';
import { needsRenewal } from '@/domain/certifications/certificationStatus';
import { listLoans } from '@/domain/custody/dueTools';
import { countOverdueTransfers } from '@/domain/custody/reminders';
import { getNoticeEndDate, hasInspectionSchedules } from '@/domain/inspections/dueInspections';
import { InspectionDueIndex } from '@/domain/inspections/InspectionDueIndex';
import { listUndeliveredInvites } from '@/domain/people/invites';
import type { IndexedSource } from '@/domain/records/RecordIndex';
import type { CalendarDate, Timestamp } from '@/domain/records/types';
import { listEndingRentals } from '@/domain/rentals/rentedTools';
import { isAtRepairShop } from '@/domain/tools/toolStatus';
import type { DisplayConditions } from '@/hooks/data/useDisplayFilter';

export interface AttentionItem extends DisplayConditions {
  /** The page on which it is worked. */
  path: string;
  icon: LucideIcon;
  tone: Tone;
  getCount(source: IndexedSource, today: CalendarDate, now: Timestamp): number;
}

function countOverdueLoans(source: IndexedSource, today: CalendarDate, isAtShop: boolean): number {
  return listLoans(source, today).filter(
    ({ tool, dueDate }) => dueDate < today && isAtRepairShop(source, tool) === isAtShop,
  ).length;
}

/** Most urgent first. Each name has a text under `console.dashboard.items`. */
export const ATTENTION_ITEMS = {
  rentals: {
    path: '/repairs/rentals?status=ending',
    icon: Truck,
    tone: 'danger',
    getCount: (source, today) => listEndingRentals(source, today).length,
  },
  loans: {
    path: '/tools?due=overdueLoans',
    icon: CalendarClock,
    tone: 'danger',
    getCount: (source, today) => countOverdueLoans(source, today, false),
  },
  missing: {
    path: '/tools?status=missing',
    icon: SearchX,
    tone: 'danger',
    getCount: (source) => source.countRecords('tools', 'status', 'missing'),
  },
  damaged: {
    path: '/tools?status=damaged',
    icon: REPORT_ICONS.problems,
    tone: 'warning',
    getCount: (source) =>
      source.queryRecords('tools', 'status', 'damaged').filter((tool) => !isAtRepairShop(source, tool))
        .length,
  },
  inspections: {
    path: '/inspections?status=due',
    icon: SECTION_ICONS.inspections,
    tone: 'warning',
    getCount: (source, today) =>
      hasInspectionSchedules(source)
        ? source.getIndex(InspectionDueIndex).countRows(getNoticeEndDate(today))
        : 0,
  },
  transfers: {
    path: '/reports/transfers',
    icon: REPORT_ICONS.transfers,
    tone: 'warning',
    getCount: (source, _today, now) => countOverdueTransfers(source, now),
  },
  repairs: {
    path: '/repairs?status=late',
    icon: SECTION_ICONS.repairs,
    tone: 'warning',
    getCount: (source, today) => countOverdueLoans(source, today, true),
  },
  recovery: {
    path: '/reports/recovery',
    icon: REPORT_ICONS.recovery,
    tone: 'warning',
    getCount: (source) => listRecoveryRows(source).length,
  },
  expiringCards: {
    path: '/reports/certifications?status=expiring',
    icon: SECTION_ICONS.cards,
    tone: 'warning',
    readableCollection: 'certifications',
    getCount: (source, today) =>
      listCertificationRows(source, today).filter((row) => needsRenewal(row.status)).length,
  },
  undeliveredInvites: {
    path: '/people?state=undelivered',
    icon: MailX,
    tone: 'warning',
    op: 'resendInvite',
    getCount: (source) => listUndeliveredInvites(source).length,
  },
  requests: {
    path: '/requests?status=submitted',
    icon: SECTION_ICONS.requests,
    tone: 'info',
    getCount: (source) => source.countRecords('equipmentRequests', 'state', 'submitted'),
  },
  reorders: {
    path: '/reorders',
    icon: SECTION_ICONS.reorders,
    tone: 'info',
    getCount: (source) => source.countRecords('reorders', 'state', 'draft'),
  },
  pendingCards: {
    path: '/cards',
    icon: SECTION_ICONS.cards,
    tone: 'info',
    op: 'addCertification',
    getCount: (source) => source.countRecords('certifications', 'state', 'pending'),
  },
  joinRequests: {
    path: '/people?state=pending',
    icon: UserPlus,
    tone: 'info',
    op: 'approveUser',
    getCount: (source) => source.countRecords('users', 'status', 'pending'),
  },
} satisfies Record<string, AttentionItem>;

export type AttentionItemName = keyof typeof ATTENTION_ITEMS;
