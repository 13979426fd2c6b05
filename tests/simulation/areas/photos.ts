import { PHOTO_COLLECTIONS } from '@/domain/photos/photos';

export const payloadGenerators = {
  discardPhoto({ view, random }) {
    const references = PHOTO_COLLECTIONS.flatMap((collection) =>
      view
        .listRecords(collection)
        .flatMap(({ id, pendingPhotos }) =>
          pendingPhotos.map(({ photoId }) => ({ collection, recordId: id, photoId })),
        ),
    );
    return random.pickOne(references) ?? null;
  },
};
