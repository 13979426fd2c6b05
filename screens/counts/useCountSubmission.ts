import { useEffect } from 'react';

import { listCountPagePayloads, listCountPages } from '@/domain/counts/countPages';
import { isToolCount } from '@/domain/counts/types';
import type { OperationPayload } from '@/domain/registry/operations';
import { useOperation } from '@/hooks/data/useOperation';
import { useSharedReporter } from '@/hooks/useDetectionReporter';
import { useServices } from '@/hooks/useServices';

/**
 * Returns a function that submits a count and resolves to its ID. Detections wait for it, so that each tool is
 * written once. They are submitted by themselves when the user leaves the count or the app.
 */
export function useCountSubmission() {
  const reporter = useSharedReporter();
  const { foregroundSignal } = useServices();
  const [submitCount, isSubmittingCount] = useOperation('submitCount');
  const [applyCountPage, isSubmittingPage] = useOperation('applyCountPage');

  useEffect(() => {
    let releaseBatches = reporter.holdBatches();
    const unsubscribe = foregroundSignal.subscribeToPause(() => {
      releaseBatches();
      releaseBatches = reporter.holdBatches();
    });
    return () => {
      unsubscribe();
      releaseBatches();
    };
  }, [foregroundSignal, reporter]);

  async function submitWithPages(payload: OperationPayload<'submitCount'>): Promise<string | null> {
    const submission = await submitCount({ ...payload, defersFirstPage: true });
    const count = submission?.listWrittenRecords('counts').find(isToolCount);
    if (!count) return null;
    const detections = reporter.takeHeldDetections(new Set(listCountPages(count.results).flat()));
    for (const page of listCountPagePayloads(count, detections)) await applyCountPage(page);
    return count.id;
  }

  return [submitWithPages, isSubmittingCount || isSubmittingPage] as const;
}
