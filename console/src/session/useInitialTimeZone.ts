import { useEffect } from 'react';

import { getDeviceTimeZone, timeZoneSchema } from '@/domain/timeZones';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useOperation } from '@/hooks/data/useOperation';
import { useCompany } from '@/hooks/data/useRecords';

/** Gives a company that has no time zone, because it is new or from release 1.0.0, that of a manager's browser. */
export function useInitialTimeZone(): void {
  const hasTimeZone = useCompany().timeZone !== null;
  const canInitialize = useCanSubmit('initializeTimeZone');
  const [initializeTimeZone] = useOperation('initializeTimeZone');
  useEffect(() => {
    if (hasTimeZone || !canInitialize) return;
    const { data: timeZone } = timeZoneSchema.safeParse(getDeviceTimeZone());
    if (timeZone) void initializeTimeZone({ timeZone });
  }, [canInitialize, hasTimeZone, initializeTimeZone]);
}
