import { useRecordQuery } from '@/hooks/data/useRecords';
import { useLastChoice } from '@/hooks/useLastChoice';

/** Returns where a tool that enters service goes by default: the last choice, else a warehouse. */
export function useStoragePlace(): ReturnType<typeof useLastChoice> {
  const [lastPlaceId, setLastPlaceId] = useLastChoice('storagePlace', 'places');
  const [warehouse] = useRecordQuery('places', 'type', 'warehouse');
  return [lastPlaceId ?? warehouse?.id ?? null, setLastPlaceId];
}
