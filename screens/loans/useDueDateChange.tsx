import { useTranslation } from 'react-i18next';

import { isPoolLine, toToolLines } from '@/domain/custody/custodyState';
import { getToolLocationName } from '@/domain/custody/destinations';
import { listLoans } from '@/domain/custody/dueTools';
import { getDueDateChangeError } from '@/domain/custody/loanEdits';
import { getDueDate } from '@/domain/custody/loanTerms';
import type { CalendarDate } from '@/domain/records/types';
import type { Tool } from '@/domain/tools/types';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecordView } from '@/hooks/data/useRecords';
import { useResultToaster } from '@/hooks/data/useResultToaster';
import { useSheetSubject } from '@/hooks/data/useSheetSubject';
import { formatDueDate } from '@/lib/formatLoanTerms';

import { DueDateSheet } from './DueDateSheet';
import { useScopeQuestion } from './useScopeQuestion';

interface SeenLoan {
  tool: Tool;
  seenDueDate: CalendarDate | null;
}

function createPayload(tools: Tool[], seenDueDate: CalendarDate | null, dueDate: CalendarDate | null) {
  const lines = toToolLines(tools.map((tool) => ({ ...tool, dueDate: seenDueDate })));
  return {
    dueDate,
    lines: lines.map((line) => (isPoolLine(line) ? line : { toolId: line.toolId, seenDueDate })),
  };
}

/** Sets, extends or removes the due date of a tool, and of those lent with it, with Undo. */
export function useDueDateChange() {
  const { t } = useTranslation();
  const view = useRecordView();
  const pushResultToast = useResultToaster();
  const [changeDueDate] = useOperation('changeDueDate');
  const { askForScope, scopeSheet } = useScopeQuestion();
  const [loan, setLoan] = useSheetSubject<SeenLoan>(({ tool: { id } }, reader) => {
    const tool = reader.getRecord('tools', id);
    return !!tool && !getDueDateChangeError(reader, tool);
  });

  function selectDate({ tool, seenDueDate }: SeenLoan, dueDate: CalendarDate | null): void {
    if (dueDate === seenDueDate) return;
    const locationName = getToolLocationName(view, tool);
    askForScope({
      tool,
      similarTools: listLoans(view)
        .filter(
          (other) => other.dueDate === seenDueDate && getToolLocationName(view, other.tool) === locationName,
        )
        .map((other) => other.tool),
      subtitle: `${locationName} · ${formatDueDate(t, seenDueDate)}`,
      async applyChange(tools) {
        const submission = await changeDueDate(createPayload(tools, seenDueDate, dueDate));
        if (!submission) return;
        const undoChange = () =>
          changeDueDate(createPayload(tools, dueDate, seenDueDate), {
            successText: t('transfers.results.undone'),
          });
        const text = formatDueDate(t, dueDate);
        pushResultToast(submission, {
          tone: 'success',
          text,
          action: { label: t('common.undo'), onPress: undoChange },
        });
      },
    });
  }

  const dueDateSheet = loan && (
    <DueDateSheet
      dueDate={loan.seenDueDate}
      subtitle={loan.tool.name}
      onSelect={(dueDate) => selectDate(loan, dueDate)}
      onClose={() => setLoan(null)}
    />
  );
  return {
    openDueDateSheet: (tool: Tool) => setLoan({ tool, seenDueDate: getDueDate(view, tool) }),
    dueDateSheet: dueDateSheet ?? scopeSheet,
  };
}
