import { listPhotoSources, type PhotoRecord, type PhotoSource } from '@/domain/photos/photos';
import type { CollectionName, RecordWrite } from '@/domain/records/types';
import type { Replica } from '@/sync/replica/Replica';

/** Their photos leave a phone with their record. Other orphans wait for the next start of the app. */
const PRIVATE_PHOTO_COLLECTIONS: CollectionName[] = ['certifications', 'messages'];

/** Lists the photos of the cards and messages that `writes` are about to delete from `replica`. */
export function listDeletedPrivatePhotos(replica: Replica, writes: readonly RecordWrite[]): PhotoSource[] {
  return writes
    .filter(({ collection, record }) => record.isDeleted && PRIVATE_PHOTO_COLLECTIONS.includes(collection))
    .flatMap(({ collection, record }) => replica.getRecord(collection, record.id) ?? [])
    .flatMap((record) => listPhotoSources(record as PhotoRecord));
}
