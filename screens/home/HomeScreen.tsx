import { sortBy } from 'es-toolkit';

import { SyncBanner } from '@/components/feedback/SyncBanner';
import { ScrollContent } from '@/components/layout/Screen';
import { Column } from '@/components/layout/Stack';
import { hasRole } from '@/domain/roles';
import { useCurrentUser } from '@/hooks/data/useRecords';
import { AREAS } from '@/screens/areas';

import { HomeHeader } from './HomeHeader';

const SECTIONS = sortBy(
  AREAS.flatMap((area) => area.homeSections ?? []),
  ['order'],
);

export function HomeScreen() {
  const user = useCurrentUser();
  return (
    <Column gap="none" isFlexible>
      <HomeHeader />
      <ScrollContent>
        <SyncBanner isRounded />
        {SECTIONS.map(
          ({ Component, roles }, index) => (!roles || hasRole(user, ...roles)) && <Component key={index} />,
        )}
      </ScrollContent>
    </Column>
  );
}
