import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListCard } from '@/components/cards/ListCard';
import { Notice } from '@/components/feedback/Notice';
import { ChoiceGroup } from '@/components/forms/Choice';
import { AppText } from '@/components/layout/AppText';
import { Screen } from '@/components/layout/Screen';
import { SearchableList } from '@/components/layout/SearchableList';
import { Column } from '@/components/layout/Stack';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { ToolPicker } from '@/components/sheets/ToolPickerSheet';
import { spacing } from '@/components/theme/tokens';
import { listKitLocationNames } from '@/domain/kits/operations';
import { sortByText } from '@/domain/text';
import {
  classifyScannedCode,
  scannedCodeSchema,
  toAliasCode,
  type NumberKind,
} from '@/domain/tools/toolCodes';
import { isUnretired } from '@/domain/tools/toolRecords';
import type { Kit, Tool } from '@/domain/tools/types';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecordSelector, useRecordView } from '@/hooks/data/useRecords';
import type { ScreenProps } from '@/screens/routes';

import { CodeKindChoice } from './CodeKindChoice';

const TARGET_TYPES = ['tool', 'kit'] as const;

function ToolTargets({ navigation, route }: ScreenProps<'LinkLabel'>) {
  const { t } = useTranslation();
  const { scannedCode } = route.params;
  const [linkLabel] = useOperation('linkToolLabel');
  const [selectedTool, setSelectedTool] = useState<Tool | null>(null);
  const [numberKind, setNumberKind] = useState<NumberKind | null>(null);
  const scanned = classifyScannedCode(scannedCode, numberKind);

  async function submitLink(toolId: string): Promise<void> {
    const successText = t(scanned.kind === 'barcode' ? 'labelLinks.barcodeSaved' : 'toolLabels.linkSaved');
    if (await linkLabel({ toolId, scannedCode, numberKind }, { successText }))
      navigation.replace('Tool', { toolId });
  }

  return (
    <>
      <ToolPicker isIncluded={isUnretired} onSelect={setSelectedTool} />
      {selectedTool && (
        <ConfirmSheet
          icon={Link}
          title={selectedTool.name}
          subtitle={[selectedTool.assetNo, selectedTool.serialNumber].filter(Boolean).join(' · ')}
          message={scanned.isAmbiguous ? undefined : t('toolLabels.linkMessage')}
          confirmLabel={t(scanned.kind === 'barcode' ? 'labelLinks.saveBarcode' : 'operations.linkToolLabel')}
          onConfirm={() => submitLink(selectedTool.id)}
          onClose={() => setSelectedTool(null)}
        >
          <CodeKindChoice scanned={scanned} onChange={setNumberKind} />
        </ConfirmSheet>
      )}
    </>
  );
}

function getKitName(kit: Kit): string {
  return kit.name;
}

function KitTargets({ navigation, route, kits }: ScreenProps<'LinkLabel'> & { kits: readonly Kit[] }) {
  const { t } = useTranslation();
  const view = useRecordView();
  const { scannedCode } = route.params;
  const [linkLabel] = useOperation('linkKitLabel');
  const [selectedKit, setSelectedKit] = useState<Kit | null>(null);

  async function submitLink(kitId: string): Promise<void> {
    if (await linkLabel({ kitId, scannedCode }, { successText: t('toolLabels.linkSaved') }))
      navigation.replace('Kit', { kitId });
  }

  return (
    <>
      <SearchableList
        rows={kits}
        hasTopPadding={false}
        getSearchText={getKitName}
        renderRow={(kit) => (
          <ListCard
            icon={BriefcaseBusiness}
            title={kit.name}
            subtitle={listKitLocationNames(view, kit.id).join(' · ')}
            onPress={() => setSelectedKit(kit)}
          />
        )}
      />
      {selectedKit && (
        <ConfirmSheet
          icon={Link}
          title={selectedKit.name}
          message={t('labelLinks.kitMessage')}
          confirmLabel={t('operations.linkKitLabel')}
          onConfirm={() => submitLink(selectedKit.id)}
          onClose={() => setSelectedKit(null)}
        />
      )}
    </>
  );
}

export function LinkLabelScreen(screenProps: ScreenProps<'LinkLabel'>) {
  const { t } = useTranslation();
  const { scannedCode } = screenProps.route.params;
  const kits = useRecordSelector((view) => sortByText(view.listRecords('kits'), getKitName));
  const [chosenType, setChosenType] = useState<(typeof TARGET_TYPES)[number]>('tool');
  const isKit = chosenType === 'kit' && kits.length > 0;
  const title = t('operations.linkToolLabel');

  if (!scannedCodeSchema.safeParse(scannedCode).success) {
    return (
      <Screen title={title}>
        <Notice tone="warning" message={t('toolLabels.unusable')} />
      </Screen>
    );
  }
  return (
    <Screen title={title} subtitle={toAliasCode(scannedCode)} isScrollable={false}>
      <Column gap="md" style={styles.prompt}>
        {kits.length > 0 && (
          <ChoiceGroup
            layout="chip"
            label={t('labelLinks.target')}
            options={TARGET_TYPES.map((id) => ({ id, label: t(`labelLinks.targets.${id}`) }))}
            value={chosenType}
            onChange={(type) => setChosenType(type)}
          />
        )}
        <AppText variant="label">{t(isKit ? 'labelLinks.kitPrompt' : 'toolLabels.linkPrompt')}</AppText>
      </Column>
      {isKit ? <KitTargets {...screenProps} kits={kits} /> : <ToolTargets {...screenProps} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  prompt: { flexShrink: 0, padding: spacing.gutter, paddingBottom: spacing.sm },
});
