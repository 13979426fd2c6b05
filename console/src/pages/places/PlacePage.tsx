import { Navigate } from 'react-router';

import { CustodyHistoryTable } from '@/console/src/history/CustodyHistoryTable';
import { RecordRoute } from '@/console/src/records/RecordRoute';

import { PlaceContent } from './PlaceContent';

export function PlacePage() {
  return (
    <RecordRoute
      collection="places"
      parentSection="places"
      renderRemoved={(id, name) => <CustodyHistoryTable type="place" id={id} name={name} />}
    >
      {(place) =>
        place.type === 'jobsite' ? (
          <Navigate to={`/jobs/${place.id}`} replace />
        ) : (
          <PlaceContent place={place} />
        )
      }
    </RecordRoute>
  );
}
