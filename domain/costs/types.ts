import type { Company } from '@/domain/company/types';
import type { DateRange } from '@/domain/dateRange';

export type CostSettings = DateRange & Pick<Company, 'timeZone' | 'weekendToggleDates'>;

/** What one job is charged for one tool, pool or item at one price. */
export interface CostLine {
  id: string;
  jobsitePlaceId: string;
  collection: 'tools' | 'pools' | 'items';
  recordId: string;
  /** Tool-days, or the net quantity of an item. */
  quantity: number;
  priceCents: number | null;
  /** The only value that is rounded, so every total is the sum of its lines. */
  costCents: number;
}

export type Charge = Omit<CostLine, 'id' | 'costCents'>;
