import type { PropsWithChildren } from 'react';

import { useHistoryLoad } from '@/hooks/data/useHistoryLoad';

import { RestorationState } from './RestorationState';

/** Renders `children`, such as an empty state, only once the records that load behind the screens are complete. */
export function HistoryGate({ children }: PropsWithChildren) {
  const historyLoad = useHistoryLoad();
  return historyLoad.isComplete ? children : <RestorationState {...historyLoad} />;
}
