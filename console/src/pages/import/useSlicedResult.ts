import { useEffect, useState } from 'react';

import { completeStepsInSlices, type Steps } from '@/console/src/import/plan/steps';

/**
 * Completes the steps of the memoised `createSteps` without blocking the page. The previous result stays, as stale,
 * until the next one is ready. Null starts nothing and has no result.
 */
export function useSlicedResult<Result>(createSteps: (() => Steps<Result>) | null) {
  const [state, setState] = useState<{ createSteps: unknown; result?: Result; error?: unknown }>();
  useEffect(() => {
    if (!createSteps) return;
    const controller = new AbortController();
    completeStepsInSlices(createSteps(), controller.signal).then(
      (result) => setState({ createSteps, result }),
      (error: unknown) => controller.signal.aborted || setState({ createSteps, error }),
    );
    return () => controller.abort();
  }, [createSteps]);
  if (state?.error) throw state.error;
  return { result: createSteps ? state?.result : undefined, isStale: state?.createSteps !== createSteps };
}
