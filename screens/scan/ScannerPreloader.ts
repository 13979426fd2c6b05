import { useEffect } from 'react';

import { CodeIndex } from '@/domain/codes';
import { useIndexBuild } from '@/hooks/data/useIndexBuild';
import { loadSoundPlayers } from '@/services/feedback/playFeedback';

const CODE_SLICE_RECORD_COUNT = 1000;

/** Builds the code index between frames and then loads the sounds, so that the first scan waits for neither. */
export function ScannerPreloader() {
  const isIndexBuilt = useIndexBuild(CodeIndex, CODE_SLICE_RECORD_COUNT);
  useEffect(() => {
    if (isIndexBuilt) loadSoundPlayers();
  }, [isIndexBuilt]);
  return null;
}
