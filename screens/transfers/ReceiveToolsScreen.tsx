import { difference, partition, union, xor } from 'es-toolkit';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Inbox from 'lucide-react-native/icons/inbox';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/components/cards/StatusPill';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ProgressMeter } from '@/components/feedback/ProgressMeter';
import { IconButton } from '@/components/forms/IconButton';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { Column } from '@/components/layout/Stack';
import { RecordScanner } from '@/components/scanner/RecordScanner';
import { listInboxLines } from '@/domain/custody/inbox';
import type { TransferLine } from '@/domain/custody/types';
import { assignToolKeys, groupKeyedTools } from '@/domain/pools/toolKeys';
import type { Tool } from '@/domain/tools/types';
import { useCurrentUser, useRecordSelector } from '@/hooks/data/useRecords';
import type { ScreenProps } from '@/screens/routes';
import { WarnedToolRow } from '@/screens/warnings/WarnedToolRow';

import { CustodyButton } from './CustodyButton';
import { SkippedToolsNotice } from './SkippedToolsNotice';
import { useLineActions } from './useLineActions';
import { useToolScanning } from './useToolScanning';

/** A tool with an unreadable label is checked off by a tap. */
function ChecklistCard({
  tool,
  line,
  quantity,
  isChecked,
  onToggle,
}: {
  tool: Tool;
  line?: TransferLine;
  quantity: number;
  isChecked: boolean;
  onToggle(): void;
}) {
  const { t } = useTranslation();
  return (
    <WarnedToolRow
      destination={line}
      tool={tool}
      quantity={quantity}
      tone={isChecked ? 'success' : 'neutral'}
      subtitle={tool.poolId ? '' : tool.assetNo}
      pills={isChecked && <StatusPill tone="success" label={t('inbox.receive.checked')} />}
      isSelected={isChecked}
      trailing={
        <IconButton
          variant={isChecked ? 'accent' : 'neutral'}
          icon={isChecked ? CircleCheck : Circle}
          label={t(isChecked ? 'inbox.receive.uncheck' : 'inbox.receive.check', { name: tool.name })}
          onPress={onToggle}
        />
      }
      onPress={onToggle}
    />
  );
}

/** Checks off what arrived against the inbox. Tools that are not checked stay pending. */
export function ReceiveToolsScreen({ navigation }: ScreenProps<'ReceiveTools'>) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { acceptLines, warningSheet } = useLineActions();
  const [checkedToolIds, setCheckedToolIds] = useState<string[]>([]);
  const lines = useRecordSelector((view) => listInboxLines(view, user));
  const rows = useRecordSelector((view) =>
    assignToolKeys(lines.flatMap((line) => view.getRecord('tools', line.toolId) ?? [])),
  );
  const findLine = (tool: Tool) => lines.find((line) => line.toolId === tool.id);
  const [checkedRows, uncheckedRows] = partition(rows, (row) => checkedToolIds.includes(row.id));
  const { discardSheet, allowLeaving } = useDiscardGuard(checkedRows.length > 0);
  const { scannerProps, noticeProps, poolSheet, askForUnits } = useToolScanning({
    toolIds: checkedRows.map((row) => row.id),
    isIncoming: true,
    stringPrefix: 'inbox.receive',
    getToolError: (tool) => (rows.some((row) => row.tool.id === tool.id) ? null : 'not_in_inbox'),
    listAddressedTools: (tools) => tools.map((tool) => ({ tool, destination: findLine(tool) ?? null })),
    onAdd: (toolIds) => setCheckedToolIds((previous) => union(previous, toolIds)),
    onRemove: (toolIds) => setCheckedToolIds((previous) => difference(previous, toolIds)),
  });
  const progressText = t('inbox.receive.progress', { checkedCount: checkedRows.length, total: rows.length });

  function acceptCheckedTools() {
    const checkedLines = lines.filter((line) => checkedRows.some((row) => row.tool.id === line.toolId));
    return acceptLines(checkedLines, () => {
      allowLeaving();
      navigation.goBack();
    });
  }

  return (
    <Screen
      title={t('inbox.scanToCheck')}
      subtitle={progressText}
      footer={
        <CustodyButton
          action="accept"
          label={t('inbox.receive.acceptChecked')}
          isDisabled={checkedRows.length === 0}
          onPress={acceptCheckedTools}
        />
      }
      isScrollable={false}
    >
      <RecordScanner
        {...scannerProps}
        hint={t('inbox.receive.hint')}
        isPaused={!!discardSheet || !!poolSheet || !!warningSheet}
      />
      <CardList
        data={[uncheckedRows, checkedRows]
          .flatMap(groupKeyedTools)
          .map((row) => ({ ...row, id: row.keys[0] ?? row.id }))}
        ListHeaderComponent={
          <Column>
            <ProgressMeter label={progressText} fraction={checkedRows.length / Math.max(1, rows.length)} />
            <SkippedToolsNotice {...noticeProps} />
          </Column>
        }
        renderItem={({ item: { id, tool, keys } }) => (
          <ChecklistCard
            tool={tool}
            line={findLine(tool)}
            quantity={keys.length}
            isChecked={checkedToolIds.includes(id)}
            onToggle={() =>
              tool.poolId ? askForUnits(tool) : setCheckedToolIds((previous) => xor(previous, [id]))
            }
          />
        )}
        ListEmptyComponent={
          <EmptyState icon={Inbox} title={t('inbox.emptyTitle')} message={t('inbox.emptyHint')} />
        }
      />
      {poolSheet}
      {discardSheet}
      {warningSheet}
    </Screen>
  );
}
