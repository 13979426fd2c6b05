import { PhotoPrefetcher } from '@/components/cards/PhotoPrefetcher';
import { listCurrentCertifications } from '@/domain/certifications/certificationStatus';
import { listPhotoSources } from '@/domain/photos/photos';
import { useCurrentUser, useRecordSelector } from '@/hooks/data/useRecords';

/** Keeps the photos of the user's cards on the phone, so inspector mode needs no connection. */
export function OwnCardPrefetcher() {
  const user = useCurrentUser();
  const sources = useRecordSelector((view) =>
    listCurrentCertifications(view, user.id).flatMap(listPhotoSources),
  );
  return <PhotoPrefetcher sources={sources} />;
}
