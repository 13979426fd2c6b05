import { Button, Radio, Stack } from '@mantine/core';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/console/src/components/Dialog';
import { DialogFooter } from '@/console/src/components/DialogFooter';
import { SearchSelect } from '@/console/src/forms/SearchSelect';
import type { DialogProps } from '@/console/src/hooks/useDialog';
import { useRecordOptions } from '@/console/src/hooks/useRecordOptions';
import type { ImportRecordType } from '@/console/src/import/columns/columnNames';
import type { PlannedRow, RowChoice } from '@/console/src/import/plan/importPlan';

const CHOICE_TYPES = ['automatic', 'match', 'new', 'skip'] as const;
/** A card's row is matched with a person, which decides whether the card is new. */
const MATCH_OPTION_KINDS = {
  tools: 'tools',
  items: 'items',
  users: 'holders',
  certifications: 'activeUsers',
} as const;

interface RowChoiceDialogProps extends DialogProps {
  recordType: ImportRecordType;
  row: PlannedRow;
  choice: RowChoice | undefined;
  onChoose(choice: RowChoice | undefined): void;
}

/** Lets the user skip a row, or say which record it is. */
export function RowChoiceDialog({ recordType, row, choice, onChoose, onClose }: RowChoiceDialogProps) {
  const { t } = useTranslation();
  const options = useRecordOptions(MATCH_OPTION_KINDS[recordType]);
  const isCard = recordType === 'certifications';
  const [type, setType] = useState<(typeof CHOICE_TYPES)[number]>(choice?.type ?? 'automatic');
  const [recordId, setRecordId] = useState(
    choice?.type === 'match' ? choice.recordId : row.nearMatch?.recordId,
  );

  function saveChoice(): void {
    if (type !== 'match') onChoose(type === 'automatic' ? undefined : { type });
    else if (recordId) onChoose({ type, recordId });
    onClose();
  }

  return (
    <Dialog title={t('console.importPlan.changeRow', { rowNumber: row.rowNumber })} onClose={onClose}>
      <Radio.Group
        label={compact([row.identifier, row.name]).join(' · ')}
        value={type}
        onChange={(value) => setType(value as typeof type)}
      >
        <Stack gap="sm" mt="sm">
          {CHOICE_TYPES.filter((value) => !isCard || value !== 'new').map((value) => (
            <Radio
              key={value}
              value={value}
              label={t(`console.importPlan.rowChoices.${isCard && value === 'match' ? 'person' : value}`)}
            />
          ))}
        </Stack>
      </Radio.Group>
      {type === 'match' && (
        <SearchSelect
          label={t('console.importPlan.sameAs')}
          placeholder={t('common.choose')}
          data={options}
          value={recordId ?? null}
          onChange={(value) => setRecordId(value ?? undefined)}
        />
      )}
      <DialogFooter>
        <Button variant="default" onClick={onClose}>
          {t('common.cancel')}
        </Button>
        <Button disabled={type === 'match' && !recordId} onClick={saveChoice}>
          {t('common.done')}
        </Button>
      </DialogFooter>
    </Dialog>
  );
}
