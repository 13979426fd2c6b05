import { omit } from 'es-toolkit';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { Screen } from '@/components/layout/Screen';
import { Grid } from '@/components/layout/Stack';
import { suggestAssetNo } from '@/domain/tools/suggestions';
import type { ToolFormTexts } from '@/domain/tools/toolForm';
import type { Tool } from '@/domain/tools/types';
import { useRecord, useRecordView } from '@/hooks/data/useRecords';
import { getModelTexts } from '@/hooks/data/useToolForm';
import type { ScreenProps } from '@/screens/routes';

import { RegisterToolForm, type RegistrationDefaults } from './form/RegisterToolForm';
import { RecordLabel } from './RecordLabel';

/** The next unit of a delivery shares every other field. */
const UNIT_FIELDS = ['serialNumber', 'notes', 'unitCount'] as const;

/** Alternates between the form and the new tool's label, so that a delivery is registered in one visit. */
export function RegisterToolScreen({ navigation, route }: ScreenProps<'RegisterTool'>) {
  const { t } = useTranslation();
  const view = useRecordView();
  const [defaults, setDefaults] = useState<RegistrationDefaults>(() => {
    const modelTool = view.getRecord('tools', route.params?.modelToolId);
    const assetNo = suggestAssetNo(view.listRecords('tools'), modelTool?.assetNoKey);
    return {
      texts: { ...getModelTexts(t, view, modelTool), assetNo },
      scannedCode: route.params?.scannedCode,
      modelToolId: modelTool?.id,
    };
  });
  const [registration, setRegistration] = useState<{ tools: readonly Tool[]; texts: ToolFormTexts }>();
  const tool = registration?.tools[0];
  // The tool leaves the view when the server refuses it.
  const isRejected = !useRecord('tools', tool?.id);

  function startForm(previousTool: Tool, copiedTexts: Partial<ToolFormTexts>, scannedCode?: string): void {
    const assetNo = suggestAssetNo(view.listRecords('tools'), previousTool.assetNoKey);
    setDefaults({ texts: { ...copiedTexts, assetNo }, scannedCode });
    // An interrupted capture reopens the screen with its parameters.
    navigation.setParams({ scannedCode });
    setRegistration(undefined);
  }

  if (!tool)
    return (
      <RegisterToolForm {...defaults} onRegistered={(tools, texts) => setRegistration({ tools, texts })} />
    );
  const { tools, texts } = registration;
  if (isRejected) {
    return (
      <Screen
        title={t('operations.registerTool')}
        footer={
          <Button label={t('common.tryAgain')} onPress={() => startForm(tool, texts, defaults.scannedCode)} />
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
      title={
        tools.length > 1
          ? t('toolRecord.registeredSeveral', { total: tools.length })
          : t('toolForm.registered')
      }
      footer={
        <>
          <Grid>
            <Button
              variant="secondary"
              icon={CopyPlus}
              label={t('toolForm.registerSame')}
              onPress={() => startForm(tool, omit(texts, UNIT_FIELDS))}
            />
            <Button
              variant="secondary"
              icon={Plus}
              label={t('toolForm.registerNext')}
              onPress={() => startForm(tool, {})}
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
      <Notice
        tone="success"
        message={
          tools.length > 1
            ? t('toolRecord.printSeveralHint', { first: tool.assetNo, last: tools.at(-1)?.assetNo })
            : t('toolLabels.printHint')
        }
      />
    </Screen>
  );
}
