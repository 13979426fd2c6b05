import { pick } from 'es-toolkit';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { Screen } from '@/components/layout/Screen';
import { Grid } from '@/components/layout/Stack';
import { suggestAssetNo } from '@/domain/tools/suggestions';
import type { ToolDetails } from '@/domain/tools/toolDetails';
import type { Tool } from '@/domain/tools/types';
import { useRecord, useRecordView } from '@/hooks/data/useRecords';
import type { ScreenProps } from '@/screens/routes';

import { RegisterToolForm, type RegistrationDefaults } from './form/RegisterToolForm';
import { RecordLabel } from './RecordLabel';

const MODEL_FIELDS = ['name', 'category', 'barcode'] as const;

/** Alternates between the form and the new tool's label, so that a delivery is registered in one visit. */
export function RegisterToolScreen({ navigation, route }: ScreenProps<'RegisterTool'>) {
  const { t } = useTranslation();
  const view = useRecordView();
  const [defaults, setDefaults] = useState<RegistrationDefaults>(() => ({
    details: { assetNo: suggestAssetNo(view.listRecords('tools')) },
    scannedCode: route.params?.scannedCode,
  }));
  const [tool, setTool] = useState<Tool | null>(null);
  // The tool leaves the view when the server refuses it.
  const isRejected = !useRecord('tools', tool?.id);

  function startForm(
    previousTool: Tool,
    copiedFields: readonly (keyof ToolDetails)[],
    scannedCode?: string,
  ): void {
    const assetNo = suggestAssetNo(view.listRecords('tools'), previousTool.assetNoKey);
    setDefaults({ details: { ...pick(previousTool, copiedFields), assetNo }, scannedCode });
    // An interrupted capture reopens the screen with its parameters.
    navigation.setParams({ scannedCode });
    setTool(null);
  }

  if (!tool) return <RegisterToolForm {...defaults} onRegistered={setTool} />;
  if (isRejected) {
    return (
      <Screen
        title={t('operations.registerTool')}
        footer={
          <Button
            label={t('common.tryAgain')}
            onPress={() => startForm(tool, [...MODEL_FIELDS, 'serialNumber'], defaults.scannedCode)}
          />
        }
      >
        <Notice
          tone="danger"
          title={t('toolForm.rejected', { name: tool.name })}
          message={t('toolForm.rejectedHint', { assetNo: tool.assetNo })}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('toolForm.registered')}
      footer={
        <>
          <Grid>
            <Button
              variant="secondary"
              icon={CopyPlus}
              label={t('toolForm.registerSame')}
              onPress={() => startForm(tool, MODEL_FIELDS)}
            />
            <Button
              variant="secondary"
              icon={Plus}
              label={t('toolForm.registerNext')}
              onPress={() => startForm(tool, [])}
            />
          </Grid>
          <Button
            label={t('toolForm.openTool')}
            onPress={() => navigation.replace('Tool', { toolId: tool.id })}
          />
        </>
      }
    >
      <RecordLabel record={tool} />
      <Notice tone="success" message={t('toolLabels.printHint')} />
    </Screen>
  );
}
