import { difference } from 'es-toolkit';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RemovableToolCard } from '@/components/cards/RemovableToolCard';
import { Button } from '@/components/forms/Button';
import { IconButton } from '@/components/forms/IconButton';
import { FormTextField } from '@/components/forms/TextField';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { Column } from '@/components/layout/Stack';
import { RecordScanner } from '@/components/scanner/RecordScanner';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { ToolPickerSheet } from '@/components/sheets/ToolPickerSheet';
import { radii, spacing } from '@/components/theme/tokens';
import { getSeenKitIds, kitDetailsSchema } from '@/domain/kits/operations';
import { isUnretired } from '@/domain/tools/toolRecords';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecordEdit } from '@/hooks/data/useRecordEdit';
import { useRecordSelector, useRecordView } from '@/hooks/data/useRecords';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';
import type { ScreenProps } from '@/screens/routes';
import { createLabelCode } from '@/services/labelCodes';

import { useKitTools } from './form/useKitTools';

export function EditKitScreen({ navigation, route }: ScreenProps<'EditKit'>) {
  const { t } = useTranslation();
  const view = useRecordView();
  const kitId = route.params?.kitId;
  // Changes are measured against what the form first showed, so that a colleague's edit meanwhile survives.
  const [initialKit] = useState(() => ({
    ...(view.getRecord('kits', kitId) ?? { name: '', qrCode: createLabelCode() }),
    toolIds: kitId ? view.queryRecords('tools', 'kitId', kitId).map((tool) => tool.id) : [],
  }));
  const { toolIds, scanMessage, addScannedTool, toggleTool } = useKitTools(kitId, initialKit.toolIds);
  const [openSheet, setOpenSheet] = useState<'picker' | 'delete' | null>(null);
  const tools = useRecordSelector((records) =>
    toolIds.flatMap((toolId) => records.getRecord('tools', toolId) ?? []),
  );
  const { control, handleSubmit, formState } = useValidatedForm(kitDetailsSchema, { name: initialKit.name });
  const prepareEdit = useRecordEdit('kits', initialKit);
  const [createKit] = useOperation('createKit');
  const [updateKit] = useOperation('updateKit');
  const [deleteKit] = useOperation('deleteKit');
  const addedToolIds = difference(toolIds, initialKit.toolIds);
  const removedToolIds = difference(initialKit.toolIds, toolIds);
  const { discardSheet, allowLeaving } = useDiscardGuard(
    formState.isDirty || addedToolIds.length + removedToolIds.length > 0,
  );

  const submitForm = handleSubmit(async ({ name }) => {
    const edit = prepareEdit({ name });
    if (!edit) return;
    const seenKitIds = getSeenKitIds(view, addedToolIds);
    const options = { successText: t('kits.saved') };
    const submission = await (kitId
      ? updateKit({ kitId, ...edit, addedToolIds, removedToolIds, seenKitIds }, options)
      : createKit({ name, qrCode: initialKit.qrCode, toolIds, seenKitIds }, options));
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
        renderItem={({ item }) => <RemovableToolCard tool={item} onRemove={toggleTool} />}
        ListHeaderComponent={
          <Column gap="md">
            <FormTextField control={control} name="name" label={t('kits.name')} />
            <RecordScanner
              hint={t('kits.scanHint')}
              isPaused={openSheet !== null || !!discardSheet}
              style={styles.scanner}
              message={scanMessage}
              onMatch={addScannedTool}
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
          onSelect={toggleTool}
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
