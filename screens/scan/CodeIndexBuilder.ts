import { useEffect } from 'react';

import { useRecordView } from '@/hooks/data/useRecords';
import { advanceCodeIndexBuild } from '@/sync/view/codeIndexCache';

/** Builds the code index between frames after start-up, so that the first scan finds it complete. */
export function CodeIndexBuilder() {
  const view = useRecordView();
  useEffect(() => {
    let timer = setTimeout(function runStep() {
      if (advanceCodeIndexBuild(view)) timer = setTimeout(runStep);
    });
    return () => clearTimeout(timer);
  }, [view]);
  return null;
}
