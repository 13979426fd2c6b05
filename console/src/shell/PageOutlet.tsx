import { Suspense } from 'react';
import { Outlet, useLocation } from 'react-router';

import { LoadingState } from '@/console/src/components/LoadingState';

import { PageGate } from './PageGate';
import { getSectionConditions } from './sections';

export function PageOutlet() {
  const [, currentSection = '', recordId] = useLocation().pathname.split('/');
  return (
    <Suspense key={currentSection} fallback={<LoadingState />}>
      {/* The warehouse cannot manage people, but opens a person's page for their tools. */}
      <PageGate
        conditions={currentSection === 'people' && recordId ? {} : getSectionConditions(currentSection)}
      >
        <Outlet />
      </PageGate>
    </Suspense>
  );
}
