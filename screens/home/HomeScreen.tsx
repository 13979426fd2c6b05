import { sortBy } from 'es-toolkit';

import { SyncBanner } from '@/components/feedback/SyncBanner';
import { ScrollContent } from '@/components/layout/Screen';
import { Column } from '@/components/layout/Stack';
import { AREAS } from '@/screens/areas';

import { HomeHeader } from './HomeHeader';
import { useDisplayFilter } from './useDisplayFilter';

const SECTIONS = sortBy(
  AREAS.flatMap((area) => area.homeSections ?? []),
  ['order'],
);

export function HomeScreen() {
  const isDisplayed = useDisplayFilter();
  return (
    <Column gap="none" isFlexible>
      <HomeHeader />
      <ScrollContent>
        <SyncBanner isRounded />
        {SECTIONS.map(
          ({ Component, ...conditions }, index) => isDisplayed(conditions) && <Component key={index} />,
        )}
      </ScrollContent>
    </Column>
  );
}
