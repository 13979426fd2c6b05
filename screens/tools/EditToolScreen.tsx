import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { Screen } from '@/components/layout/Screen';
import type { Tool } from '@/domain/tools/types';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecord } from '@/hooks/data/useRecords';
import { useToolForm } from '@/hooks/data/useToolForm';
import { usePurchaseLoad } from '@/hooks/usePurchaseLoad';
import type { ScreenProps } from '@/screens/routes';

import { ToolFields } from './form/ToolFields';
import { useToolFailure } from './form/useToolFailure';
import { useToolPhotos } from './form/useToolPhotos';

function EditToolForm({ tool }: { tool: Tool }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toolForm = useToolForm(tool);
  const purchaseStatus = usePurchaseLoad(tool.id);
  const toolPhotos = useToolPhotos(toolForm);
  const showFailure = useToolFailure(toolForm);
  const [updateTool, isSubmitting] = useOperation('updateTool');
  const isChanged = toolForm.form.formState.isDirty || toolPhotos.isChanged;
  const { discardSheet, allowLeaving } = useDiscardGuard(isChanged);

  const submitForm = toolForm.form.handleSubmit(async (values) => {
    const update = toolForm.prepareUpdate(values, showFailure);
    if (!update) return;
    const payload = {
      toolId: tool.id,
      ...update,
      ...toolPhotos.getPhotoEdit('tool'),
      purchase: { ...update.purchase, ...toolPhotos.getPhotoEdit('receipt') },
    };
    const options = {
      photos: toolPhotos.pickedPhotos,
      successText: t('toolForm.saved'),
      onFailure: showFailure,
    };
    if (isChanged && !(await updateTool(payload, options))) return;
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      title={t('operations.updateTool')}
      subtitle={tool.assetNo}
      footer={<Button label={t('common.save')} isLoading={isSubmitting} onPress={submitForm} />}
    >
      <ToolFields toolForm={toolForm} toolPhotos={toolPhotos} purchaseStatus={purchaseStatus} />
      {discardSheet}
    </Screen>
  );
}

export function EditToolScreen({ route }: ScreenProps<'EditTool'>) {
  const { t } = useTranslation();
  const tool = useRecord('tools', route.params.toolId);
  return tool ? (
    <EditToolForm key={tool.id} tool={tool} />
  ) : (
    <MissingRecordScreen title={t('operations.updateTool')} />
  );
}
