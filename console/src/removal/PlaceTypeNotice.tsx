import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/console/src/components/Notice';
import { listPlaceTools } from '@/domain/company/placeContents';
import { getRootPlace } from '@/domain/places/placeTree';
import type { Place } from '@/domain/places/types';
import type { RecordReader } from '@/domain/records/types';
import { useRecordSelector } from '@/hooks/data/useRecords';

type PlacePosition = Pick<Place, 'type' | 'parentPlaceId'>;

/** Returns whether `position` puts the tools of `place` in another type of place. */
export function changesRootType(
  reader: RecordReader,
  place: Place,
  { type, parentPlaceId }: PlacePosition,
): boolean {
  const rootType = type === 'area' ? getRootPlace(reader, parentPlaceId)?.type : type;
  return !!rootType && rootType !== getRootPlace(reader, place.id)?.type;
}

/** Names what else happens when `place` gets another type or parent. */
export function PlaceTypeNotice({ place, ...position }: PlacePosition & { place: Place }) {
  const { t } = useTranslation();
  const count = useRecordSelector((view) =>
    changesRootType(view, place, position) ? listPlaceTools(view, place.id).length : 0,
  );
  const [wasJob, isJob] = [place.type === 'jobsite', position.type === 'jobsite'];
  const text = compact([
    count > 0 && t('console.placeType.tools', { count }),
    wasJob !== isJob && t(isJob ? 'console.placeType.becomesJob' : 'console.placeType.endsJob'),
  ]).join('\n');
  return text && <Notice tone="warning" text={text} />;
}
