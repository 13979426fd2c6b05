import { useMemo } from 'react';

import { listUserRequests } from '@/domain/requests/requestRules';
import type { EquipmentRequest } from '@/domain/requests/types';
import { useCurrentUser, useRecordList } from '@/hooks/data/useRecords';

export function useRequests(): EquipmentRequest[] {
  const user = useCurrentUser();
  const requests = useRecordList('equipmentRequests');
  return useMemo(() => listUserRequests(requests, user), [requests, user]);
}
