import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';

import type { Company } from '@/domain/company/types';
import { sumRepairCostCents } from '@/domain/repairs/repairRecords';
import type { Repair } from '@/domain/repairs/types';
import { toZonedDate } from '@/domain/timeZones';

import { formatMoney } from './formatMoney';
import { formatCalendarDate } from './formatTime';

export function formatRepairOutcome(t: TFunction, { outcome, endedAt }: Repair): string {
  if (outcome) return t(`reasons.${outcome}`);
  return t(endedAt === null ? 'repairs.open' : 'repairs.noOutcome');
}

/** Returns a text such as "Sent Jan 4, 2027 · Ticket 4471 · Under warranty". */
export function formatRepairDetails(t: TFunction, repair: Repair, { timeZone }: Company): string {
  const { sentAt, ticketNumber, isUnderWarranty } = repair;
  return compact([
    t('repairs.sentOn', { date: formatCalendarDate(t, toZonedDate(sentAt, timeZone)) }),
    ticketNumber && t('repairs.ticket', { ticketNumber }),
    isUnderWarranty && t('fieldNames.isUnderWarranty'),
  ]).join(' · ');
}

/** Returns a text such as "2 repairs · $240.00 in all". */
export function formatRepairTotal(t: TFunction, repairs: readonly Repair[], { currency }: Company): string {
  const hasCost = repairs.some((repair) => repair.costCents !== null);
  return compact([
    t('repairs.repairCount', { count: repairs.length }),
    hasCost && t('repairs.totalCost', { amount: formatMoney(t, sumRepairCostCents(repairs), currency) }),
  ]).join(' · ');
}
