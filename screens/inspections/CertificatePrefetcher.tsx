import { uniqBy } from 'es-toolkit';
import { useCallback } from 'react';

import { PhotoPrefetcher } from '@/components/cards/PhotoPrefetcher';
import { hasInspectionSchedules } from '@/domain/inspections/dueInspections';
import { getCertificateRecord, sortInspections } from '@/domain/inspections/inspectionResults';
import { listPhotoSources, type PhotoSource } from '@/domain/photos/photos';
import type { RecordSource } from '@/domain/records/RecordStore';
import { listUserTools } from '@/domain/tools/toolScope';
import { useCurrentUser, useRecordSelector } from '@/hooks/data/useRecords';

const MAX_PREFETCHED_CERTIFICATE_COUNT = 50;

function listCertificateSources(source: RecordSource, userId: string): PhotoSource[] {
  if (!hasInspectionSchedules(source)) return [];
  const sources = listUserTools(source, userId)
    .filter((tool) => tool.inspectionStates.length > 0)
    .flatMap(({ id }) =>
      uniqBy(
        sortInspections(source.queryRecords('inspections', 'latestOfToolId', id)),
        (result) => result.scheduleId,
      ),
    )
    .flatMap((result) => listPhotoSources(getCertificateRecord(source, result)));
  return uniqBy(sources, ({ photoId }) => photoId).slice(0, MAX_PREFETCHED_CERTIFICATE_COUNT);
}

/** Keeps the latest certificates of the user's tools on the phone, so that they open without a connection. */
export function CertificatePrefetcher() {
  const user = useCurrentUser();
  const sources = useRecordSelector(useCallback((view) => listCertificateSources(view, user.id), [user.id]));
  return <PhotoPrefetcher sources={sources} />;
}
