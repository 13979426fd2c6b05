import { Button, Radio, Stack } from '@mantine/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/console/src/components/Dialog';
import { DialogFooter } from '@/console/src/components/DialogFooter';
import { Notice } from '@/console/src/components/Notice';
import { SearchSelect } from '@/console/src/forms/SearchSelect';
import type { DialogProps } from '@/console/src/hooks/useDialog';
import { useRecordOptions } from '@/console/src/hooks/useRecordOptions';
import { getToolLocationName } from '@/domain/custody/destinations';
import { getMergeFailure } from '@/domain/merging/mergedFields';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecord, useRecordView } from '@/hooks/data/useRecords';
import { formatFailure } from '@/lib/formatMessages';

import { getHistoricalTitle } from './archiveRows';
import { MergePreview } from './MergePreview';

export function MergeDialog({
  toolId,
  otherToolId,
  onClose,
}: DialogProps & { toolId: string; otherToolId?: string }) {
  const { t } = useTranslation();
  const view = useRecordView();
  const [mergeTools, isSubmitting] = useOperation('mergeTools');
  const [otherId, setOtherId] = useState(otherToolId ?? null);
  const [survivorId, setSurvivorId] = useState(toolId);
  const allOptions = useRecordOptions('tools');
  const options = useMemo(() => allOptions.filter(({ value }) => value !== toolId), [allOptions, toolId]);
  const [tool, otherTool] = [useRecord('tools', toolId), useRecord('tools', otherId)];
  const [survivor, duplicate] = survivorId === otherId ? [otherTool, tool] : [tool, otherTool];
  const pair = survivor && duplicate && { survivor, duplicate };
  const failure = pair && getMergeFailure(view, pair.survivor, pair.duplicate);

  async function submitMerge(): Promise<void> {
    const payload = pair && { toolId: pair.survivor.id, duplicateToolId: pair.duplicate.id };
    if (payload && (await mergeTools(payload, { successText: t('console.merge.done') }))) onClose();
  }

  return (
    <Dialog title={t('operations.mergeTools')} size="lg" onClose={onClose}>
      <SearchSelect
        label={t('console.merge.other', { name: getHistoricalTitle(view, 'tools', toolId) })}
        data={options}
        value={otherId}
        onChange={setOtherId}
      />
      {tool && otherTool && (
        <Radio.Group label={t('console.merge.survivor')} value={survivor?.id} onChange={setSurvivorId}>
          <Stack gap="xs" mt="xs">
            {[tool, otherTool].map((choice) => (
              <Radio
                key={choice.id}
                value={choice.id}
                label={getHistoricalTitle(view, 'tools', choice.id)}
                description={[t(`toolStatuses.${choice.status}`), getToolLocationName(view, choice)]
                  .filter(Boolean)
                  .join(' · ')}
              />
            ))}
          </Stack>
        </Radio.Group>
      )}
      {failure ? (
        <Notice tone="warning" text={formatFailure(t, failure)} />
      ) : (
        pair && <MergePreview {...pair} />
      )}
      <DialogFooter>
        <Button variant="default" onClick={onClose}>
          {t('common.cancel')}
        </Button>
        <Button disabled={!pair || !!failure} loading={isSubmitting} onClick={submitMerge}>
          {t('operations.mergeTools')}
        </Button>
      </DialogFooter>
    </Dialog>
  );
}
