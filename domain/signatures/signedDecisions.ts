import { groupPoolLines, toLineSelection } from '@/domain/custody/lineSelection';
import type { RejectReason, TransferLine } from '@/domain/custody/types';

/** Returns pending `lines` as a signature would leave them. A line without a reason is accepted. */
export function previewDecisions(
  lines: readonly TransferLine[],
  reasonsByLineId: Record<string, RejectReason>,
): TransferLine[] {
  return lines.map((line) => {
    const reason = reasonsByLineId[line.id];
    return reason
      ? { ...line, state: 'rejected', reasonCode: reason.reasonCode, reason: reason.note }
      : { ...line, state: 'accepted' };
  });
}

/** Converts the result of `previewDecisions` to the decisions of a `signTransferLines` payload. */
export function toSignedDecisions(lines: readonly TransferLine[]) {
  const acceptedLines = lines.filter((line) => line.state === 'accepted');
  return {
    acceptance: acceptedLines.length > 0 ? toLineSelection(acceptedLines) : null,
    rejections: groupPoolLines(lines).flatMap(({ line: { reasonCode, reason }, lines: groupLines }) =>
      reasonCode ? { ...toLineSelection(groupLines), reasonCode, note: reason } : [],
    ),
  };
}
