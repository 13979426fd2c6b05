import { chunk } from 'es-toolkit';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import SearchCheck from 'lucide-react-native/icons/search-check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { isCheckIn, listOtherHolderNames, type ReviewAction } from '@/domain/counts/review';
import type { ToolCount } from '@/domain/counts/types';
import { MAX_TRANSFER_LINE_COUNT, toToolLines } from '@/domain/custody/custodyState';
import { getPlaceDestination } from '@/domain/custody/destinations';
import { getPlaceLabel } from '@/domain/places/placeTree';
import type { Tool } from '@/domain/tools/types';
import { addressTools } from '@/domain/warnings/handoverWarnings';
import { useOperation } from '@/hooks/data/useOperation';
import { useCurrentUser, useRecordView } from '@/hooks/data/useRecords';
import { useResultToaster } from '@/hooks/data/useResultToaster';
import { useSheetSubject } from '@/hooks/data/useSheetSubject';
import { useToaster } from '@/hooks/interface/useToaster';
import { formatFailure } from '@/lib/formatMessages';
import { useMoveSubmission } from '@/screens/transfers/useMoveSubmission';
import { useWarningConfirmation } from '@/screens/warnings/useWarningConfirmation';
import type { Submission } from '@/sync/Submitter';

export const REVIEW_ACTION_ICONS = {
  report_missing: SearchX,
  report_found: SearchCheck,
  move_here: ArrowDownToLine,
};

/** Acts on the differences of `count`. Render `confirmationSheet`, which asks before anyone loses a tool. */
export function useReviewActions(count: ToolCount) {
  const { t } = useTranslation();
  const view = useRecordView();
  const user = useCurrentUser();
  const pushToast = useToaster();
  const pushResultToast = useResultToaster();
  const [, , reportMissing] = useOperation('reportMissing');
  const [, , reportFound] = useOperation('reportFound');
  const { submitCheckIn, submitTransfer } = useMoveSubmission();
  const { confirmWarnings, warningSheet } = useWarningConfirmation('send');
  const [pendingAction, setPendingAction] = useSheetSubject<{
    action: 'report_missing' | 'move_here';
    tools: Tool[];
  }>(({ tools }, currentView) =>
    tools.every(
      (tool) => currentView.getRecord('tools', tool.id)?.custodyOperationId === tool.custodyOperationId,
    ),
  );
  const { placeId } = count;

  async function submitAction(action: ReviewAction, tools: Tool[]): Promise<Submission[]> {
    const parts = chunk(tools, MAX_TRANSFER_LINE_COUNT).map(toToolLines);
    if (action === 'report_missing')
      return reportMissing(parts.map((lines) => ({ lines, photoIds: [], countId: count.id })));
    if (action === 'report_found') return reportFound(parts.map((lines) => ({ lines, placeId })));
    const destination = getPlaceDestination(view, placeId);
    if (!destination) return [];
    return isCheckIn(user, destination) ? submitCheckIn(tools, placeId) : submitTransfer(tools, destination);
  }

  async function applyAction(action: ReviewAction, tools: Tool[]): Promise<void> {
    const submissions = await submitAction(action, tools);
    const rejectedLines = submissions.flatMap(({ outcome }) => outcome.rejectedLines);
    if (rejectedLines[0]) pushToast({ tone: 'danger', text: formatFailure(t, rejectedLines[0].error) });
    else if (submissions.length * MAX_TRANSFER_LINE_COUNT >= tools.length)
      pushResultToast(submissions, {
        tone: 'success',
        text: t(`counts.review.${action}.done`, { count: tools.length }),
      });
  }

  function confirmAction(action: ReviewAction, tools: Tool[]): void {
    const movedTools = action === 'move_here' ? addressTools(tools, getPlaceDestination(view, placeId)) : [];
    confirmWarnings(movedTools, () => applyAction(action, tools));
  }

  function requestAction(action: ReviewAction, tools: Tool[]): void {
    const takesFromHolder = action === 'move_here' && listOtherHolderNames(view, user, tools).length > 0;
    if (action === 'report_missing' || takesFromHolder) setPendingAction({ action, tools });
    else confirmAction(action, tools);
  }

  const messageParams = pendingAction && {
    count: pendingAction.tools.length,
    toolName: pendingAction.tools[0]?.name,
    names: listOtherHolderNames(view, user, pendingAction.tools).join(', '),
    placeName: getPlaceLabel(view, placeId),
  };
  const confirmationSheet = pendingAction && messageParams && (
    <ConfirmSheet
      icon={REVIEW_ACTION_ICONS[pendingAction.action]}
      tone="warning"
      title={t(`counts.review.${pendingAction.action}.question`, messageParams)}
      message={t(`counts.review.${pendingAction.action}.consequence`, messageParams)}
      confirmLabel={t(`counts.review.${pendingAction.action}.label`)}
      isDestructive={pendingAction.action === 'report_missing'}
      onConfirm={() => confirmAction(pendingAction.action, pendingAction.tools)}
      onClose={() => setPendingAction(null)}
    />
  );
  return { requestAction, confirmationSheet: confirmationSheet ?? warningSheet };
}
