import { useEffect } from 'react';

import { useRecordView } from '@/hooks/data/useRecords';
import { loadSoundPlayers } from '@/services/feedback/playFeedback';
import { advanceCodeIndexBuild } from '@/sync/view/codeIndexCache';

/** Builds the code index between frames and then loads the sounds, so that the first scan waits for neither. */
export function ScannerPreloader() {
  const view = useRecordView();
  useEffect(() => {
    let timer = setTimeout(function runStep() {
      if (advanceCodeIndexBuild(view)) timer = setTimeout(runStep);
      else loadSoundPlayers();
    });
    return () => clearTimeout(timer);
  }, [view]);
  return null;
}
