import { useState } from 'react';

import type { PlannedRow, RowChoice } from '@/console/src/import/plan/importPlan';

import { PlanQuestions } from './PlanQuestions';
import { PlanSwitches, type PlanChoiceProps } from './PlanSwitches';
import { PlanTable } from './PlanTable';
import { RowChoiceDialog } from './RowChoiceDialog';

/** The part of the preview in which the user decides what the rows mean. */
export function PlanReview(props: PlanChoiceProps) {
  const { recordType, plan, choices, onChange } = props;
  const [openRow, setOpenRow] = useState<PlannedRow | null>(null);
  const rowNumber = openRow?.rowNumber ?? 0;

  function setRowChoice(choice: RowChoice | undefined): void {
    const rowChoices = new Map(choices.rowChoices);
    if (choice) rowChoices.set(rowNumber, choice);
    else rowChoices.delete(rowNumber);
    onChange({ ...choices, rowChoices });
  }

  return (
    <>
      <PlanQuestions {...props} />
      <PlanSwitches {...props} />
      <PlanTable
        recordType={recordType}
        rows={plan.rows}
        absentRows={plan.absentRows}
        phase="planned"
        onChangeRow={setOpenRow}
      />
      {openRow && (
        <RowChoiceDialog
          recordType={recordType}
          row={openRow}
          choice={choices.rowChoices?.get(rowNumber)}
          onChoose={setRowChoice}
          onClose={() => setOpenRow(null)}
        />
      )}
    </>
  );
}
