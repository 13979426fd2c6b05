import Clock from 'lucide-react-native/icons/clock';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/components/cards/StatusPill';
import { ToolGroupRow } from '@/components/cards/ToolGroupRow';
import { EmptyState } from '@/components/feedback/EmptyState';
import { IconButton } from '@/components/forms/IconButton';
import { CardList } from '@/components/layout/CardList';
import { Section } from '@/components/layout/Section';
import type { CounterDirection } from '@/domain/counter/counterList';
import type { Tool } from '@/domain/tools/types';
import { SignerCard } from '@/screens/signatures/SignerCard';

import { CounterEntryCard } from './CounterEntryCard';
import type { CounterRow } from './counterSections';
import { DIRECTION_APPEARANCES } from './directionAppearances';

interface CounterRowsProps {
  rows: CounterRow[];
  /** The person at the counter. */
  userId: string | null;
  onDirectionChange(ids: string[], direction: CounterDirection | null): void;
  onSelectHeldTool(tool: Tool): void;
  onReportFound(toolId: string): void;
}

export function CounterRows({
  rows,
  userId,
  onDirectionChange,
  onSelectHeldTool,
  onReportFound,
}: CounterRowsProps) {
  const { t } = useTranslation();

  function renderRow(row: CounterRow) {
    switch (row.type) {
      case 'hint':
        return (
          <EmptyState
            icon={ScanLine}
            title={t(userId ? 'counter.listTitle' : 'counter.emptyTitle')}
            message={t(userId ? 'counter.listHint' : 'counter.emptyHint')}
          />
        );
      case 'heading':
        return <Section title={t(`counter.sections.${row.id}`)} count={row.count} />;
      case 'entry':
        return (
          <CounterEntryCard
            entry={row}
            userId={userId}
            onDirectionChange={(direction) => onDirectionChange(row.keys, direction)}
            onReportFound={() => onReportFound(row.tool.id)}
          />
        );
      case 'held':
        return (
          <ToolGroupRow
            tool={row.tool}
            quantity={row.tools.length}
            pills={
              !!row.tool.pendingLineId && (
                <StatusPill tone="warning" icon={Clock} label={t('counter.notAccepted')} />
              )
            }
            trailing={
              <IconButton
                icon={DIRECTION_APPEARANCES.in.icon}
                label={`${t('transfers.actions.checkIn')}: ${row.tool.name}`}
                onPress={() => onSelectHeldTool(row.tool)}
              />
            }
          />
        );
      case 'signer':
        return <SignerCard signer={row.signer} />;
    }
  }

  // The key scrolls each person's list back to its top.
  return (
    <CardList
      key={userId}
      data={rows}
      getItemType={(row) => row.type}
      renderItem={({ item }) => renderRow(item)}
    />
  );
}
