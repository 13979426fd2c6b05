import { useIsFocused } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { IconButton } from '@/components/forms/IconButton';
import { AppText } from '@/components/layout/AppText';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { Column, Row } from '@/components/layout/Stack';
import { RecordScanner } from '@/components/scanner/RecordScanner';
import { ToolPickerSheet } from '@/components/sheets/ToolPickerSheet';
import { colors } from '@/components/theme/tokens';
import type { Destination } from '@/domain/custody/types';
import { createFailure } from '@/domain/operations/errors';
import { isSingleTool } from '@/domain/pools/poolRecords';
import { groupKeyedTools, listGroupKeys, resolveToolKeys } from '@/domain/pools/toolKeys';
import type { Tool } from '@/domain/tools/types';
import { addressTools } from '@/domain/warnings/handoverWarnings';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { useToaster } from '@/hooks/interface/useToaster';
import { useAppDispatch, useAppSelector } from '@/hooks/useInterfaceStore';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { formatFailure } from '@/lib/formatMessages';
import {
  addDraftTools,
  EMPTY_DRAFT,
  removeDraftTools,
  updateDraft,
  type DraftName,
} from '@/redux/slices/transferDraftSlice';
import { NfcReadButton } from '@/screens/tags/NfcReadSheet';
import { useTagTaps } from '@/screens/tags/useLinks';
import { useAudibleWarnings } from '@/screens/warnings/useWarnings';
import { WarnedToolRow } from '@/screens/warnings/WarnedToolRow';

import { SkippedToolsNotice } from './SkippedToolsNotice';
import { useToolScanning, type ToolScanningOptions } from './useToolScanning';

interface ToolDraftScreenProps extends Pick<ToolScanningOptions, 'getToolError' | 'onBadge'> {
  draftName: DraftName;
  title: string;
  /** Set while a sheet among the children is open. */
  isPaused: boolean;
  /** Of a transfer, which warns; null until it is chosen. */
  destination?: Destination | null;
  destinationBar: ReactNode;
  listHeader?: ReactNode;
  /** Gets the draft's tools that can still go, in the order of scanning. */
  renderFooter(readyTools: Tool[]): ReactNode;
}

/** The scanner above the running list of a transfer or a check-in. */
export function ToolDraftScreen({
  draftName,
  title,
  isPaused,
  destination,
  destinationBar,
  listHeader,
  getToolError,
  onBadge,
  renderFooter,
  children,
}: PropsWithChildren<ToolDraftScreenProps>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const pushToast = useToaster();
  const draft = useAppSelector((state) => state.transferDraft[draftName]);
  const [isPicking, setIsPicking] = useState(false);
  const isPickable = useLatestCallback((tool: Tool) => !getToolError(tool));

  // The destination or the tool can change after the scan, so every row is checked again.
  const keyedTools = useRecordSelector((view) => resolveToolKeys(view, draft.toolIds));
  const rows = useRecordSelector(() =>
    groupKeyedTools(keyedTools).map((row) => ({ ...row, errorCode: getToolError(row.tool) })),
  );
  const [readyRows, blockedRows] = partition(rows, (row) => !row.errorCode);
  const readyTools = readyRows.flatMap((row) => row.tools);
  const listAddressedTools = (tools: Tool[]) =>
    destination === undefined ? [] : addressTools(tools, destination);
  useAudibleWarnings(() => listAddressedTools(readyTools));

  function removeTools(toolIds: string[]): void {
    dispatch(removeDraftTools({ draftName, toolIds }));
  }

  const { scannerProps, noticeProps, foundSheet, poolSheet, askForUnits } = useToolScanning({
    toolIds: draft.toolIds,
    isIncoming: draftName === 'checkIn',
    stringPrefix: 'transfers.batch',
    getToolError,
    listAddressedTools,
    onBadge,
    onAdd: (toolIds) => dispatch(addDraftTools({ draftName, toolIds })),
    onRemove: removeTools,
  });
  const addTappedLink = useTagTaps(useIsFocused() && !isPaused, scannerProps.onMatch);

  function togglePickedTool({ id, poolId }: Tool): void {
    if (draft.toolIds.includes(id)) removeTools([id]);
    // Closing the sheet uncovers the reason, or the question of how many.
    else if (scannerProps.onMatch({ type: 'tool', id }) === 'refused' || poolId) setIsPicking(false);
  }

  function clearDraft(): void {
    dispatch(updateDraft({ draftName, ...EMPTY_DRAFT }));
    pushToast({
      tone: 'info',
      text: t('transfers.batch.cleared'),
      action: { label: t('common.undo'), onPress: () => dispatch(updateDraft({ draftName, ...draft })) },
    });
  }

  const skippedNotice = noticeProps.skippedTools.length > 0 && <SkippedToolsNotice {...noticeProps} />;
  const pickProps = { icon: ListPlus, label: t('transfers.batch.pick'), onPress: () => setIsPicking(true) };
  return (
    <Screen
      title={title}
      subtitle={rows.length > 0 ? t('transfers.toolCount', { count: keyedTools.length }) : undefined}
      headerActions={<NfcReadButton onLink={addTappedLink} />}
      footer={
        <Row style={styles.footer}>
          {rows.length > 0 && <IconButton {...pickProps} />}
          <Column isFlexible>{renderFooter(readyTools)}</Column>
        </Row>
      }
      isScrollable={false}
    >
      <RecordScanner
        {...scannerProps}
        hint={t(onBadge ? 'transfers.batch.hint' : 'transfers.batch.toolHint')}
        isPaused={isPaused || isPicking || !!foundSheet || !!poolSheet}
      />
      {destinationBar}
      <CardList
        data={[...readyRows, ...blockedRows].reverse()}
        ListHeaderComponent={
          skippedNotice || listHeader ? (
            <Column>
              {skippedNotice}
              {listHeader}
            </Column>
          ) : null
        }
        renderItem={({ item: { id, tool, keys, errorCode } }) => (
          <WarnedToolRow
            destination={errorCode ? undefined : destination}
            tool={tool}
            quantity={keys.length}
            {...(!isSingleTool(tool) && !errorCode && { onPress: () => askForUnits(tool) })}
            pills={null}
            footer={
              errorCode && <Notice tone="danger" message={formatFailure(t, createFailure(errorCode))} />
            }
            trailing={
              <IconButton
                variant="plain"
                icon={X}
                label={t('transfers.batch.remove', { name: tool.name })}
                onPress={() => removeTools([...keys, ...listGroupKeys(draft.toolIds, id)])}
              />
            }
          />
        )}
        ListFooterComponent={
          rows.length > 1 ? (
            <Button variant="text" icon={Trash} label={t('transfers.batch.clear')} onPress={clearDraft} />
          ) : null
        }
        ListEmptyComponent={
          <Column>
            <AppText color={colors.secondaryText} isCentered>
              {t('transfers.batch.emptyHint')}
            </AppText>
            <Button variant="secondary" isCompact {...pickProps} />
          </Column>
        }
      />
      {isPicking && (
        <ToolPickerSheet
          title={t('transfers.batch.pick')}
          isIncluded={isPickable}
          selectedIds={keyedTools.map(({ tool }) => tool.id)}
          onSelect={togglePickedTool}
          onClose={() => setIsPicking(false)}
        />
      )}
      {foundSheet}
      {poolSheet}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { alignItems: 'stretch' } });
