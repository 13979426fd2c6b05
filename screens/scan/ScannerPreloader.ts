import { useEffect } from 'react';

import { CodeIndex } from '@/domain/codes';
import { useIndexBuild } from '@/hooks/data/useIndexBuild';
import { loadSoundPlayers } from '@/services/feedback/playFeedback';

/** Builds the code index between frames and then loads the sounds, so that the first scan waits for neither. */
export function ScannerPreloader() {
  const isIndexBuilt = useIndexBuild(CodeIndex);
  useEffect(() => {
    if (isIndexBuilt) loadSoundPlayers();
  }, [isIndexBuilt]);
  return null;
}
