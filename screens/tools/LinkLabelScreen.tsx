import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { AppText } from '@/components/layout/AppText';
import { Screen } from '@/components/layout/Screen';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { ToolPicker } from '@/components/sheets/ToolPickerSheet';
import { spacing } from '@/components/theme/tokens';
import { classifyScannedCode, scannedCodeSchema } from '@/domain/tools/toolCodes';
import { isUnretired } from '@/domain/tools/toolRecords';
import type { Tool } from '@/domain/tools/types';
import { useOperation } from '@/hooks/data/useOperation';
import type { ScreenProps } from '@/screens/routes';

export function LinkLabelScreen({ navigation, route }: ScreenProps<'LinkLabel'>) {
  const { t } = useTranslation();
  const { scannedCode } = route.params;
  const [linkLabel] = useOperation('linkToolLabel');
  const [selectedTool, setSelectedTool] = useState<Tool | null>(null);

  async function submitLink(toolId: string): Promise<void> {
    if (await linkLabel({ toolId, scannedCode }, { successText: t('toolLabels.linkSaved') }))
      navigation.replace('Tool', { toolId });
  }

  if (!scannedCodeSchema.safeParse(scannedCode).success) {
    return (
      <Screen title={t('toolLabels.linkTitle')}>
        <Notice tone="warning" message={t('toolLabels.unusable')} />
      </Screen>
    );
  }
  return (
    <Screen title={t('toolLabels.linkTitle')} subtitle={scannedCode} isScrollable={false}>
      <AppText variant="label" style={styles.prompt}>
        {t('toolLabels.linkPrompt')}
      </AppText>
      <ToolPicker isIncluded={isUnretired} onSelect={setSelectedTool} />
      {selectedTool && (
        <ConfirmSheet
          icon={Link}
          title={selectedTool.name}
          subtitle={[selectedTool.assetNo, selectedTool.serialNumber].filter(Boolean).join(' · ')}
          message={t(
            classifyScannedCode(scannedCode).kind === 'barcode'
              ? 'toolLabels.linkBarcodeMessage'
              : 'toolLabels.linkMessage',
          )}
          confirmLabel={t('operations.linkToolLabel')}
          onConfirm={() => submitLink(selectedTool.id)}
          onClose={() => setSelectedTool(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  prompt: { flexShrink: 0, padding: spacing.gutter, paddingBottom: spacing.sm },
});
