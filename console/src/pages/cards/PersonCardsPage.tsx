import { Navigate, useParams } from 'react-router';

import { Page } from '@/console/src/components/Page';
import { useRecord } from '@/hooks/data/useRecords';

import { PersonCardsPanel } from './PersonCardsPanel';

export function PersonCardsPage() {
  const user = useRecord('users', useParams().userId);
  if (!user) return <Navigate to="/cards" replace />;
  return (
    <Page title={user.displayName} parentSection="cards">
      <PersonCardsPanel userId={user.id} />
    </Page>
  );
}
