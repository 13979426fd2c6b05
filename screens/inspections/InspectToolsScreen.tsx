import { useIsFocused } from '@react-navigation/native';
import { unionBy } from 'es-toolkit';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';
import { ChoiceGroup } from '@/components/forms/Choice';
import { IconButton } from '@/components/forms/IconButton';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { AppText } from '@/components/layout/AppText';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { Column } from '@/components/layout/Stack';
import { RecordScanner } from '@/components/scanner/RecordScanner';
import { ToolPickerSheet } from '@/components/sheets/ToolPickerSheet';
import { colors } from '@/components/theme/tokens';
import { getInspectionError, planInspectionBatch } from '@/domain/inspections/inspectionBatch';
import { InspectionDueIndex } from '@/domain/inspections/InspectionDueIndex';
import type { Tool } from '@/domain/tools/types';
import { useRecordSelector, useRecordView } from '@/hooks/data/useRecords';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import type { ScreenProps } from '@/screens/routes';
import { NfcReadButton } from '@/screens/tags/NfcReadSheet';
import { useTagTaps } from '@/screens/tags/useLinks';
import { SkippedToolsNotice } from '@/screens/transfers/SkippedToolsNotice';
import { useToolScanning } from '@/screens/transfers/useToolScanning';

import { InspectionLineCard } from './InspectionLineCard';
import { SaveResultsSheet } from './SaveResultsSheet';
import { createFormLine, useInspectionForm, type InspectionFormLine } from './useInspectionForm';

/** The scanner above a batch of tools, each of which passes unless the user fails it. */
export function InspectToolsScreen({ navigation, route }: ScreenProps<'InspectTools'>) {
  const { t } = useTranslation();
  const view = useRecordView();
  const draft = useInspectionForm(route.params ? [route.params.toolId] : []);
  const { control, formState, getValues, setValue } = draft.form;
  const [lines, chosenKey] = useWatch({ control, name: ['lines', 'scheduleKey'] });
  const toolIds = lines.map((line) => line.toolId);
  const { rows, scheduleOptions, scheduleKey } = useRecordSelector((reader) =>
    planInspectionBatch(reader, toolIds, chosenKey),
  );
  const [openSheet, setOpenSheet] = useState<'picker' | 'save' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { discardSheet, allowLeaving } = useDiscardGuard(formState.isDirty || draft.photos.length > 0);
  const isPickable = useLatestCallback((tool: Tool) => view.getIndex(InspectionDueIndex).hasTool(tool.id));

  function updateLines(getLines: (previousLines: InspectionFormLine[]) => InspectionFormLine[]): void {
    setValue('lines', getLines(getValues('lines')), { shouldDirty: true });
  }

  function removeTools(removedIds: string[]): void {
    updateLines((previousLines) => previousLines.filter((line) => !removedIds.includes(line.toolId)));
  }

  function setOutcome(toolId: string, outcome: InspectionFormLine['outcome']): void {
    updateLines((previousLines) =>
      previousLines.map((line) => (line.toolId === toolId ? { ...line, outcome } : line)),
    );
  }

  const { scannerProps, noticeProps, foundSheet } = useToolScanning({
    toolIds,
    isIncoming: false,
    stringPrefix: 'transfers.batch',
    getToolError: (tool) => getInspectionError(view, tool, lines.length),
    onAdd: (addedIds) =>
      updateLines((previousLines) =>
        unionBy(previousLines, addedIds.map(createFormLine), (line) => line.toolId),
      ),
    onRemove: removeTools,
  });
  const isPaused = !!(openSheet ?? foundSheet ?? discardSheet);
  const addTappedLink = useTagTaps(useIsFocused() && !isPaused, scannerProps.onMatch);

  function togglePickedTool({ id }: Tool): void {
    if (toolIds.includes(id)) removeTools([id]);
    // Closing the sheet uncovers the reason.
    else if (scannerProps.onMatch({ type: 'tool', id }) === 'refused') closeSheet();
  }

  const readyCount = rows.filter((row) => row.inspection).length;
  const pickProps = {
    icon: ListPlus,
    label: t('transfers.batch.pick'),
    onPress: () => setOpenSheet('picker'),
  };
  const hasListHeader = scheduleOptions.length + noticeProps.skippedTools.length > 0;
  return (
    <Screen
      title={t('inspections.inspectTools')}
      subtitle={rows.length > 0 ? t('transfers.toolCount', { count: rows.length }) : undefined}
      headerActions={
        <>
          {rows.length > 0 && <IconButton variant="onBrand" {...pickProps} />}
          <NfcReadButton onLink={addTappedLink} />
        </>
      }
      footer={
        <Button
          label={t('inspections.review')}
          isDisabled={readyCount === 0}
          onPress={() => setOpenSheet('save')}
        />
      }
      isScrollable={false}
    >
      <RecordScanner {...scannerProps} hint={t('transfers.batch.toolHint')} isPaused={isPaused} />
      <CardList
        data={[...rows].reverse()}
        ListHeaderComponent={
          hasListHeader ? (
            <Column>
              {scheduleOptions.length > 0 && (
                <ChoiceGroup
                  layout="chip"
                  label={t('inspections.schedule')}
                  options={scheduleOptions}
                  value={scheduleKey}
                  onChange={(key) => setValue('scheduleKey', key)}
                />
              )}
              <SkippedToolsNotice {...noticeProps} />
            </Column>
          ) : null
        }
        renderItem={({ item }) => (
          <InspectionLineCard
            row={item}
            outcome={lines[item.index]?.outcome}
            onChange={(outcome) => setOutcome(item.id, outcome)}
            onRemove={() => removeTools([item.id])}
          />
        )}
        ListEmptyComponent={
          <Column>
            <AppText color={colors.secondaryText} isCentered>
              {t('inspections.emptyBatchHint')}
            </AppText>
            <Button variant="secondary" isCompact {...pickProps} />
          </Column>
        }
      />
      {openSheet === 'picker' && (
        <ToolPickerSheet
          title={pickProps.label}
          isIncluded={isPickable}
          selectedIds={toolIds}
          onSelect={togglePickedTool}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'save' && (
        <SaveResultsSheet
          {...draft}
          rows={rows}
          onSaved={() => {
            allowLeaving();
            closeSheet();
            navigation.goBack();
          }}
          onClose={closeSheet}
        />
      )}
      {foundSheet}
      {discardSheet}
    </Screen>
  );
}
