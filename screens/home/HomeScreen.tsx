import { sortBy } from 'es-toolkit';
import { Fragment, type ReactNode } from 'react';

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
        {SECTIONS.reduceRight<ReactNode>(
          (lowerSections, { Component, Gate = Fragment, ...conditions }) => (
            <Gate>
              {isDisplayed(conditions) && <Component />}
              {lowerSections}
            </Gate>
          ),
          null,
        )}
      </ScrollContent>
      <ScreenStatus bottomInset={spacing.sm} />
    </Column>
  );
}
