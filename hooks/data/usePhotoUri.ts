import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import type { PhotoVariant } from '@/domain/photos/mediaProtocol';
import type { PhotoSource } from '@/domain/photos/photos';
import { MINUTE_MS } from '@/domain/time';

import { useSyncClient } from './useSyncClient';

/** The client retries network failures itself. This is for a refusal, such as that of a full storage. */
const PHOTO_ERROR_RETRY_INTERVAL_MS = MINUTE_MS;

/** `missing` is another phone's pending photo, or one that the server or the storage refuses. */
type PhotoStatus = 'ready' | 'loading' | 'offline' | 'missing';

/**
 * Resolves `source` to a local URI. The download runs while a component needs it, and its file then stays on the
 * device and opens offline.
 */
export function usePhotoUri(
  source: PhotoSource,
  variant: PhotoVariant,
  { isPrefetch = false } = {},
): { uri: string | null; status: PhotoStatus } {
  const client = useSyncClient();
  const { data: uri, isFetching } = useQuery({
    queryKey: ['photoUri', client.session.userId, source.photoId, source.url, variant, isPrefetch],
    queryFn: ({ signal }) => client.getPhotoUri(source, { variant, isPrefetch, signal }),
    retry: false,
    refetchInterval: (query) => query.state.status === 'error' && PHOTO_ERROR_RETRY_INTERVAL_MS,
  });
  const isStalled = useSyncExternalStore(client.subscribeToState, () =>
    client.isPhotoStalled(source, variant),
  );
  if (uri) return { uri, status: 'ready' };
  if (isStalled) return { uri: null, status: 'offline' };
  return { uri: null, status: isFetching ? 'loading' : 'missing' };
}

/** Like `usePhotoUri`, but `uri` is the thumbnail's until `variant` is ready. */
export function usePhotoWithPreview(source: PhotoSource, variant: PhotoVariant) {
  const thumbnail = usePhotoUri(source, 'thumbnail');
  const { uri, status } = usePhotoUri(source, variant);
  return { uri: uri ?? thumbnail.uri, status };
}
