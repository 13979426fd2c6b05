import { Checkbox, Paper, Stack } from '@mantine/core';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import type { ImportRecordType } from '@/console/src/import/columns/columnNames';
import type { PlanChoices, PlannedRow } from '@/console/src/import/plan/importPlan';
import type { ImportPlan } from '@/console/src/import/plan/planImport';

/** Each choice, the name of its texts, and the rows that it decides. */
const ROW_SWITCHES = [
  ['rejectsAssumedMatches', 'rejectAssumed', (row: PlannedRow) => row.nearMatch?.type === 'assumed'],
  ['acceptsSuggestedMatches', 'acceptSuggested', (row: PlannedRow) => row.nearMatch?.type === 'suggested'],
  ['overwritesEdits', 'overwriteEdits', (row: PlannedRow) => !!row.hasLaterEdit],
] as const;

export interface PlanChoiceProps {
  recordType: ImportRecordType;
  plan: ImportPlan;
  choices: PlanChoices;
  onChange(choices: PlanChoices): void;
}

/** Offers to reverse a default for all the rows that it decides. */
export function PlanSwitches({ recordType, plan, choices, onChange }: PlanChoiceProps) {
  const { t } = useTranslation();
  const switches = compact([
    ...ROW_SWITCHES.map(([choice, textName, decidesRow]) => {
      const count = plan.rows.filter(decidesRow).length;
      const [label, description] = [
        t(`console.importPlan.${textName}`, { count }),
        t(`console.importPlan.${textName}Hint`),
      ];
      return count > 0 && { choice, label, description, checked: choices[choice] ?? false };
    }),
    recordType === 'users' && {
      choice: 'sendsInvites',
      label: t('console.import.sendInvites'),
      description: t('console.import.sendInvitesHint'),
      checked: choices.sendsInvites ?? true,
    },
  ]);
  if (switches.length === 0) return null;
  return (
    <Paper withBorder p="lg">
      <Stack gap="sm">
        {switches.map(({ choice, ...props }) => (
          <Checkbox
            key={choice}
            {...props}
            onChange={(event) => onChange({ ...choices, [choice]: event.currentTarget.checked })}
          />
        ))}
      </Stack>
    </Paper>
  );
}
