import { difference, without } from 'es-toolkit';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ToolListCard } from '@/components/cards/ToolListCard';
import { Button } from '@/components/forms/Button';
import { IconButton } from '@/components/forms/IconButton';
import { FormTextField } from '@/components/forms/TextField';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { Column } from '@/components/layout/Stack';
import { RecordScanner, type ScanOutcome } from '@/components/scanner/RecordScanner';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { ToolPickerSheet } from '@/components/sheets/ToolPickerSheet';
import { radii, spacing } from '@/components/theme/tokens';
import type { CodeMatch } from '@/domain/codes';
import { kitDetailsSchema, MAX_KIT_TOOL_COUNT } from '@/domain/tools/kits';
import { isUnretired } from '@/domain/tools/toolRecords';
import type { Tool } from '@/domain/tools/types';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecordSelector, useRecordView } from '@/hooks/data/useRecords';
import { useToaster } from '@/hooks/data/useToaster';
import { useValidatedForm } from '@/hooks/data/useValidatedForm';
import type { ScreenProps } from '@/screens/routes';
import { createLabelCode } from '@/services/labelCodes';

import { DemoNotice } from './form/DemoNotice';

export function EditKitScreen({ navigation, route }: ScreenProps<'EditKit'>) {
  const { t } = useTranslation();
  const view = useRecordView();
  const pushToast = useToaster();
  const kitId = route.params?.kitId;
  // Changes are measured against what the form first showed, so that a colleague's edit meanwhile survives.
  const [initialKit] = useState(() => ({
    ...(view.getRecord('kits', kitId) ?? { name: '', qrCode: createLabelCode() }),
    toolIds: kitId ? view.queryRecords('tools', 'kitId', kitId).map((tool) => tool.id) : [],
  }));
  const [toolIds, setToolIds] = useState(initialKit.toolIds);
  const [openSheet, setOpenSheet] = useState<'picker' | 'delete' | null>(null);
  const tools = useRecordSelector((records) =>
    toolIds.flatMap((toolId) => records.getRecord('tools', toolId) ?? []),
  );
  const { control, handleSubmit, formState } = useValidatedForm(kitDetailsSchema, { name: initialKit.name });
  const [createKit] = useOperation('createKit');
  const [updateKit] = useOperation('updateKit');
  const [deleteKit] = useOperation('deleteKit');
  const addedToolIds = difference(toolIds, initialKit.toolIds);
  const removedToolIds = difference(initialKit.toolIds, toolIds);
  const { discardSheet, allowLeaving } = useDiscardGuard(
    formState.isDirty || addedToolIds.length + removedToolIds.length > 0,
  );

  function refuseScan(text: string): ScanOutcome {
    pushToast({ tone: 'danger', text });
    return 'refused';
  }

  function addTool(tool: Tool): ScanOutcome {
    if (toolIds.includes(tool.id)) return 'duplicate';
    if (!isUnretired(tool)) return refuseScan(t('errors.tool_retired'));
    if (toolIds.length >= MAX_KIT_TOOL_COUNT)
      return refuseScan(t('errors.kit_full', { maximum: MAX_KIT_TOOL_COUNT }));
    const otherKit = tool.kitId !== kitId && view.getRecord('kits', tool.kitId);
    if (otherKit)
      pushToast({
        tone: 'warning',
        text: t('kits.leavesOtherKit', { toolName: tool.name, kitName: otherKit.name }),
      });
    setToolIds((currentIds) => [tool.id, ...without(currentIds, tool.id)]);
    return 'added';
  }

  function removeTool(tool: Tool): void {
    setToolIds((currentIds) => without(currentIds, tool.id));
  }

  function handleMatch({ type, id }: CodeMatch): ScanOutcome {
    const tool = type === 'tool' && view.getRecord('tools', id);
    return tool ? addTool(tool) : refuseScan(t('kits.toolsOnly'));
  }

  const submitForm = handleSubmit(async ({ name }) => {
    const options = { successText: t('kits.saved') };
    const submission = await (kitId
      ? updateKit(
          { kitId, name: name === initialKit.name ? undefined : name, addedToolIds, removedToolIds },
          options,
        )
      : createKit({ name, qrCode: initialKit.qrCode, toolIds }, options));
    const savedKit = submission?.listWrittenRecords('kits')[0];
    if (!savedKit) return;
    allowLeaving();
    if (kitId) navigation.goBack();
    else navigation.replace('Kit', { kitId: savedKit.id });
  });

  async function submitDeletion(deletedKitId: string): Promise<void> {
    if (!(await deleteKit({ kitId: deletedKitId }, { successText: t('kits.deleted') }))) return;
    allowLeaving();
    // The screen below shows the deleted kit.
    navigation.pop(2);
  }

  return (
    <Screen
      title={t(kitId ? 'operations.updateKit' : 'kits.new')}
      subtitle={t('tools.toolCount', { count: tools.length })}
      isScrollable={false}
      headerActions={
        !!kitId && (
          <IconButton
            variant="onBrand"
            icon={Trash}
            label={t('operations.deleteKit')}
            onPress={() => setOpenSheet('delete')}
          />
        )
      }
      footer={<Button label={t('kits.save')} isLoading={formState.isSubmitting} onPress={submitForm} />}
    >
      <CardList
        data={tools}
        renderItem={({ item }) => (
          <ToolListCard
            tool={item}
            onPress={undefined}
            trailing={
              <IconButton
                icon={X}
                label={`${t('common.remove')}: ${item.assetNo}`}
                onPress={() => removeTool(item)}
              />
            }
          />
        )}
        ListHeaderComponent={
          <Column gap="md">
            <DemoNotice />
            <FormTextField control={control} name="name" label={t('kits.name')} />
            <RecordScanner
              hint={t('kits.scanHint')}
              isPaused={openSheet !== null || !!discardSheet}
              style={styles.scanner}
              onMatch={handleMatch}
            />
          </Column>
        }
        ListFooterComponent={
          <Button
            variant="secondary"
            icon={ListPlus}
            label={t('kits.pick')}
            onPress={() => setOpenSheet('picker')}
          />
        }
        ListFooterComponentStyle={styles.listFooter}
      />
      {openSheet === 'picker' && (
        <ToolPickerSheet
          title={t('kits.pick')}
          isIncluded={isUnretired}
          selectedIds={toolIds}
          onSelect={(tool) => (toolIds.includes(tool.id) ? removeTool(tool) : addTool(tool))}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'delete' && !!kitId && (
        <ConfirmSheet
          title={t('operations.deleteKit')}
          subtitle={initialKit.name}
          message={t('kits.deleteMessage')}
          confirmLabel={t('operations.deleteKit')}
          isDestructive
          onConfirm={() => submitDeletion(kitId)}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {discardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scanner: { height: 240, borderRadius: radii.card, overflow: 'hidden' },
  listFooter: { paddingTop: spacing.cardGap },
});
