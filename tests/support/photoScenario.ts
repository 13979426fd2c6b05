import { range } from 'es-toolkit';

import { listPhotoSources, MEDIA_URL_PREFIX } from '@/domain/photos/photos';

import { addCertification, addPlanSheet } from './fieldRecords';
import { createSyncScenario } from './syncScenario';
import { addTool } from './testCompany';

/** The weakest link on which photos must get through. */
export const WEAKEST_PHOTO_LINK = { bitsPerSecond: 30_000, upMs: 8000 };
export const PHOTO_LINK_OUTAGES = ['cut', 'stalled', 'offline'].flatMap((downMode) =>
  [2000, 20_000].map((downMs) => ({ downMode, downMs })),
);

/** Returns bytes that start and end as a JPEG does. Parts in the wrong order change the pattern between. */
export function createPhotoBytes(byteCount) {
  const bytes = Buffer.alloc(byteCount, 'thirteen-long');
  bytes.write('ffd8ffe0', 'hex');
  bytes.write('ffd9', byteCount - 2, 'hex');
  return new Uint8Array(bytes.buffer, bytes.byteOffset, byteCount);
}

export function failUploads(phone) {
  phone.link.pickFault = (name) => (name === 'uploadMedia' ? 'failResponse' : undefined);
}

/** The server has a card of `crew`, a plan sheet and `toolCount` tools, each with a photo of `byteCount`. */
export async function createCacheScenario({ toolCount = 1, byteCount = 10 } = {}) {
  const records = [];
  const scenario = await createSyncScenario({
    arrangeCompany(company) {
      const { id } = addPlanSheet(company);
      const imageUrl = `${MEDIA_URL_PREFIX}planSheets/${id}/sheet-photo`;
      records.push(
        addCertification(company, 'crew'),
        company.updateRecord('planSheets', id, { imageUrl, pendingPhotos: [] }),
      );
      for (const index of range(toolCount))
        records.push(
          addTool(company, {
            id: `tool-${index}`,
            photoUrl: `${MEDIA_URL_PREFIX}tools/tool-${index}/photo-${index}`,
          }),
        );
    },
  });
  const { server, clock, phone } = scenario;
  const sources = records.flatMap(listPhotoSources);
  const bytes = createPhotoBytes(byteCount);
  for (const { url } of sources) server.mediaFilesByUrl.set(url, bytes);
  const [card, sheet, ...toolPhotos] = sources;
  return {
    ...scenario,
    bytes,
    card,
    sheet,
    toolPhotos,
    /** Advances the clock until the photo is on the phone, and returns its URI. */
    async openPhoto(source, request) {
      let uri;
      void phone.client.getPhotoUri(source, request).then((value) => (uri = value));
      await clock.advanceUntil(() => uri !== undefined);
      return uri;
    },
    isCached: ({ photoId }) => [...phone.disk.files.keys()].some((fileName) => fileName.endsWith(photoId)),
  };
}
