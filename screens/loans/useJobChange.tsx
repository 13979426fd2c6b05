import { useTranslation } from 'react-i18next';

import { isCustodyCurrent } from '@/domain/custody/custodyChecks';
import { isPoolLine, toToolLines } from '@/domain/custody/custodyState';
import { getToolLocationName } from '@/domain/custody/destinations';
import { getJobChangeError } from '@/domain/custody/loanEdits';
import { toJobsiteId } from '@/domain/custody/loanTerms';
import type { Tool } from '@/domain/tools/types';
import { useOperation } from '@/hooks/data/useOperation';
import { useCurrentUser, useRecordView } from '@/hooks/data/useRecords';
import { useResultToaster } from '@/hooks/data/useResultToaster';
import { useSheetSubject } from '@/hooks/data/useSheetSubject';
import { formatJob } from '@/lib/formatLoanTerms';

import { JobSheet } from './JobSheet';
import { useScopeQuestion } from './useScopeQuestion';

function createPayload(tools: Tool[], seenPlaceId: string | null, jobsitePlaceId: string | null) {
  const lines = toToolLines(tools.map((tool) => ({ ...tool, expectedPlaceId: seenPlaceId })));
  return { jobsitePlaceId, lines: lines.map((line) => (isPoolLine(line) ? line : { ...line, seenPlaceId })) };
}

/** Changes the job of a held tool, and of its holder's other tools on that job, with Undo. */
export function useJobChange() {
  const { t } = useTranslation();
  const view = useRecordView();
  const user = useCurrentUser();
  const pushResultToast = useResultToaster();
  const [changeToolJob] = useOperation('changeToolJob');
  const { askForScope, scopeSheet } = useScopeQuestion();
  const [seenTool, setSeenTool] = useSheetSubject<Tool>(({ id, custodyOperationId }, reader) => {
    const tool = reader.getRecord('tools', id);
    return !!tool && isCustodyCurrent(tool, custodyOperationId);
  });

  function selectJob(tool: Tool, jobsitePlaceId: string | null): void {
    const seenPlaceId = tool.expectedPlaceId;
    if (jobsitePlaceId === seenPlaceId) return;
    askForScope({
      tool,
      similarTools: view
        .queryRecords('tools', 'holderUserId', tool.holderUserId ?? '')
        .filter((other) => other.expectedPlaceId === seenPlaceId && !getJobChangeError(view, user, other)),
      subtitle: getToolLocationName(view, tool),
      async applyChange(tools) {
        const submission = await changeToolJob(createPayload(tools, seenPlaceId, jobsitePlaceId));
        if (!submission) return;
        const undoChange = () =>
          changeToolJob(createPayload(tools, jobsitePlaceId, seenPlaceId), {
            successText: t('transfers.results.undone'),
          });
        // An import can give a held tool an expected place that is not a job.
        const canUndo = toJobsiteId(view, seenPlaceId) === seenPlaceId;
        pushResultToast(submission, {
          tone: 'success',
          text: formatJob(t, view.getRecord('places', jobsitePlaceId)?.name ?? ''),
          action: canUndo ? { label: t('common.undo'), onPress: undoChange } : undefined,
        });
      },
    });
  }

  const jobSheet = seenTool && (
    <JobSheet
      jobsitePlaceId={seenTool.expectedPlaceId}
      onSelect={(jobsitePlaceId) => selectJob(seenTool, jobsitePlaceId)}
      onClose={() => setSeenTool(null)}
    />
  );
  return { openJobSheet: setSeenTool, jobSheet: jobSheet ?? scopeSheet };
}
