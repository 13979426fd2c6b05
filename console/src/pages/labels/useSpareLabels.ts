import { useState } from 'react';

import { useServices } from '@/console/src/hooks/useServices';
import { MAX_LABEL_COUNT } from '@/console/src/labels/labelContents';
import { createSpareLabels } from '@/console/src/labels/spareLabels';

/** One sheet of the default paper. */
const DEFAULT_SPARE_COUNT = 30;

/** Returns spare labels, and a function that replaces them. Call it after a download, so that no code prints twice. */
export function useSpareLabels() {
  const { linkHost } = useServices();
  const [labels, setLabels] = useState(() => createSpareLabels(DEFAULT_SPARE_COUNT, linkHost));

  function replaceLabels(labelCount = labels.length): void {
    setLabels(createSpareLabels(Math.min(labelCount, MAX_LABEL_COUNT), linkHost));
  }

  return [labels, replaceLabels] as const;
}
