import { difference, union, xor } from 'es-toolkit';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RemovableToolCard } from '@/components/cards/RemovableToolCard';
import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { FormTextField } from '@/components/forms/TextField';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { Column, Grid } from '@/components/layout/Stack';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { ToolPickerSheet } from '@/components/sheets/ToolPickerSheet';
import { POOL_ICON } from '@/components/theme/icons';
import { listToolIds, listTools } from '@/domain/counts/tally';
import { listToolInspections } from '@/domain/inspections/dueInspections';
import { poolDetailsSchema } from '@/domain/pools/operations';
import { getPoolJoinError, listPoolUnits, MAX_POOL_UNIT_COUNT } from '@/domain/pools/poolRecords';
import type { RecordSource } from '@/domain/records/RecordStore';
import { sortByText } from '@/domain/text';
import type { Tool } from '@/domain/tools/types';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecordEdit } from '@/hooks/data/useRecordEdit';
import { useRecordSelector, useRecordView } from '@/hooks/data/useRecords';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';
import type { ScreenProps } from '@/screens/routes';
import { createLabelCode } from '@/services/labelCodes';

import type { PoolRoutes } from './routes';

function canJoinPool(tool: Tool): boolean {
  return !getPoolJoinError(tool, null);
}

function listNamesakeIds(source: RecordSource, name: string): string[] {
  return listToolIds(source.queryRecords('tools', 'name', name).filter(canJoinPool));
}

/** A tool starts a pool with all tools of its name, or joins with them the pool that has that name. */
function getInitialValues(source: RecordSource, params: PoolRoutes['EditPool']) {
  const toolName = 'toolId' in params ? source.getRecord('tools', params.toolId)?.name : undefined;
  const pool = source
    .listRecords('pools')
    .find(({ id, name }) => ('poolId' in params ? id === params.poolId : name === toolName));
  const unitIds = pool ? listToolIds(listPoolUnits(source, pool.id)) : [];
  return {
    pool,
    name: pool?.name ?? toolName ?? '',
    qrCode: createLabelCode(),
    savedIds: pool?.isDissolved ? [] : unitIds,
    toolIds: union(unitIds, toolName ? listNamesakeIds(source, toolName) : []).slice(0, MAX_POOL_UNIT_COUNT),
  };
}

export function EditPoolScreen({ navigation, route }: ScreenProps<'EditPool'>) {
  const { t } = useTranslation();
  const view = useRecordView();
  const [{ pool, qrCode, savedIds, ...initial }] = useState(() => getInitialValues(view, route.params));
  const [toolIds, setToolIds] = useState(initial.toolIds);
  const [openSheet, setOpenSheet] = useState<'picker' | 'dissolve' | null>(null);
  const tools = useRecordSelector(
    useCallback((source) => sortByText(listTools(source, toolIds), (tool) => tool.assetNo), [toolIds]),
  );
  const hasScheduledTool = useRecordSelector(
    useCallback((source) => tools.some((tool) => listToolInspections(source, tool).length > 0), [tools]),
  );
  const namesakeIds = useRecordSelector((source) =>
    difference(listNamesakeIds(source, initial.name), toolIds),
  );
  const { control, handleSubmit, formState } = useValidatedForm(poolDetailsSchema, { name: initial.name });
  const prepareEdit = useRecordEdit('pools', pool);
  const [createPool] = useOperation('createPool');
  const [updatePool] = useOperation('updatePool');
  const [dissolvePool] = useOperation('dissolvePool');
  const { discardSheet, allowLeaving } = useDiscardGuard(
    formState.isDirty || xor(toolIds, initial.toolIds).length > 0,
  );
  const isOverLimit = toolIds.length > MAX_POOL_UNIT_COUNT;
  const toggleTool = ({ id }: Tool) => setToolIds((previous) => xor(previous, [id]));

  function closeForm(): void {
    allowLeaving();
    navigation.goBack();
  }

  const submitForm = handleSubmit(async ({ name }) => {
    const edit = prepareEdit({ name });
    if (!edit) return;
    const options = { successText: t('pools.form.saved') };
    const changes = {
      addedToolIds: difference(toolIds, savedIds),
      removedToolIds: difference(savedIds, toolIds),
    };
    if (
      await (pool
        ? updatePool({ poolId: pool.id, ...edit, ...changes }, options)
        : createPool({ name, qrCode, toolIds }, options))
    )
      closeForm();
  });

  async function submitDissolution(poolId: string): Promise<void> {
    if (await dissolvePool({ poolId }, { successText: t('pools.form.dissolveSaved') })) closeForm();
  }

  return (
    <Screen
      title={t(savedIds.length > 0 ? 'operations.updatePool' : 'operations.createPool')}
      subtitle={t('tools.toolCount', { count: tools.length })}
      isScrollable={false}
      footer={
        <Button
          label={t('pools.form.save')}
          isDisabled={toolIds.length === 0 || isOverLimit}
          isLoading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <CardList
        data={tools}
        renderItem={({ item }) => <RemovableToolCard tool={item} onRemove={toggleTool} />}
        ListHeaderComponent={
          <Column gap="md">
            <Notice tone="info" icon={POOL_ICON} message={t('pools.form.explanation')} />
            {hasScheduledTool && <Notice tone="warning" message={t('inspections.endsInPool')} />}
            {isOverLimit && (
              <Notice tone="danger" message={t('errors.pool_full', { maximum: MAX_POOL_UNIT_COUNT })} />
            )}
            <FormTextField control={control} name="name" label={t('pools.form.name')} />
            {namesakeIds.length > 0 && (
              <Button
                variant="accent"
                label={t('pools.form.addNamesakes', { quantity: namesakeIds.length })}
                onPress={() => setToolIds(union(toolIds, namesakeIds))}
              />
            )}
            <Grid>
              <Button
                variant="secondary"
                isCompact
                icon={ListPlus}
                label={t('pools.form.pick')}
                onPress={() => setOpenSheet('picker')}
              />
              {pool && !pool.isDissolved && (
                <Button
                  variant="secondary"
                  isCompact
                  label={t('operations.dissolvePool')}
                  onPress={() => setOpenSheet('dissolve')}
                />
              )}
            </Grid>
          </Column>
        }
      />
      {openSheet === 'picker' && (
        <ToolPickerSheet
          title={t('pools.form.pick')}
          isIncluded={canJoinPool}
          selectedIds={toolIds}
          onSelect={toggleTool}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'dissolve' && pool && (
        <ConfirmSheet
          title={t('operations.dissolvePool')}
          subtitle={pool.name}
          message={t('pools.form.dissolveMessage')}
          confirmLabel={t('operations.dissolvePool')}
          isDestructive
          onConfirm={() => submitDissolution(pool.id)}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {discardSheet}
    </Screen>
  );
}
