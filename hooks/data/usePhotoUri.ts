import { useQuery } from '@tanstack/react-query';

import type { PhotoSource } from '@/domain/photos/photos';

import { useSyncClient } from './useSyncClient';

const RETRY_INTERVAL_MS = 10_000;

/** Resolves `source` to a local URI. A downloaded photo stays on the device and then opens offline. */
export function usePhotoUri(source: PhotoSource) {
  const client = useSyncClient();
  return useQuery({
    queryKey: ['photoUri', client.session.userId, source.photoId, source.url],
    queryFn: () => client.getPhotoUri(source),
    refetchInterval: (query) => query.state.status === 'error' && RETRY_INTERVAL_MS,
  });
}
