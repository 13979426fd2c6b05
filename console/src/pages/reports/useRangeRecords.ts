import { useMemo } from 'react';

import { useServices } from '@/console/src/hooks/useServices';
import { isInDateRange, limitDateRange, type DateRange } from '@/domain/dateRange';
import { toZonedDate } from '@/domain/timeZones';
import { useCompany } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';

import type { RangeCollection } from './fetchDateRange';
import { useServerRecords } from './useServerRecords';

/** As `useServerRecords`, for the records of `range`. */
export function useRangeRecords<C extends RangeCollection>(collection: C, range: DateRange) {
  const { timeZone } = useCompany();
  const { fetchDateRange } = useServices();
  const pastRange = limitDateRange(range, useToday());
  const { records: loadedRecords, ...load } = useServerRecords(collection, pastRange, (user) =>
    fetchDateRange(user, collection, pastRange),
  );
  const records = useMemo(
    () =>
      loadedRecords?.filter(
        (record) =>
          !('occurredAt' in record) || isInDateRange(toZonedDate(record.occurredAt, timeZone), range),
      ),
    [loadedRecords, range, timeZone],
  );
  return { records, ...load };
}
