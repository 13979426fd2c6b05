import type { PhotoSource } from '@/domain/photos/photos';
import { usePhotoUri } from '@/hooks/data/usePhotoUri';

function PhotoDownload({ source }: { source: PhotoSource }) {
  usePhotoUri(source, 'original', { isPrefetch: true });
  return null;
}

/** Renders nothing. Downloads `sources`, with retries, so that they open offline. */
export function PhotoPrefetcher({ sources }: { sources: readonly PhotoSource[] }) {
  return sources.map((source) => <PhotoDownload key={source.photoId} source={source} />);
}
