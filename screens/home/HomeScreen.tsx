import { sortBy } from 'es-toolkit';

import { ScreenStatus, ScrollContent } from '@/components/layout/Screen';
import { Column } from '@/components/layout/Stack';
import { spacing } from '@/components/theme/tokens';
import { useDisplayFilter } from '@/hooks/data/useDisplayFilter';
import { AREAS } from '@/screens/areas';

import { HomeHeader } from './HomeHeader';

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
        {SECTIONS.map(
          ({ Component, ...conditions }, index) => isDisplayed(conditions) && <Component key={index} />,
        )}
      </ScrollContent>
      <ScreenStatus bottomInset={spacing.sm} />
    </Column>
  );
}
