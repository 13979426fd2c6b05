import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/console/src/components/StatusPill';
import { ToolTable } from '@/console/src/pages/tools/ToolTable';
import { SECTION_ICONS } from '@/console/src/shell/sections';
import { getDueDate } from '@/domain/custody/loanTerms';
import type { TransferLine } from '@/domain/custody/types';
import type { Tool } from '@/domain/tools/types';
import { sumToolValueCents } from '@/domain/valuation/toolValues';
import { useHistoryLoad, usePendingText } from '@/hooks/data/useHistoryLoad';
import { useCompany, useRecordSelector } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';
import { formatMoney } from '@/lib/formatMoney';

import type { RecordFact } from './RecordPage';
import type { RecordTab } from './RecordTabs';

const NO_INCOMING_LINES: readonly TransferLine[] = [];

/** Returns the facts and tabs about the `tools` of a person, place or pool. Both lists must keep their identity. */
export function useHoldings(subjectName: string, tools: readonly Tool[], incomingLines = NO_INCOMING_LINES) {
  const { t } = useTranslation();
  const { currency } = useCompany();
  const today = useToday();
  const overdueTools = useRecordSelector(
    useCallback((view) => tools.filter((tool) => (getDueDate(view, tool) ?? today) < today), [today, tools]),
  );
  const incomingTools = useRecordSelector(
    useCallback(
      (view) => incomingLines.flatMap((line) => view.getRecord('tools', line.toolId) ?? []),
      [incomingLines],
    ),
  );
  const pendingText = usePendingText(useHistoryLoad().status);
  const valueCents = useRecordSelector(useCallback((view) => sumToolValueCents(view, tools), [tools]));

  function createAlertFact(label: string, count: number): RecordFact {
    return {
      label,
      value: count > 0 && <StatusPill tone="danger" label={t('tools.toolCount', { count })} />,
    };
  }

  function createTab(name: 'tools' | 'overdue' | 'incoming', tabTools: readonly Tool[]): RecordTab {
    const label = t(`console.recordPage.tabs.${name}`);
    const emptyState = {
      icon: SECTION_ICONS.tools,
      title: t('tools.emptyList'),
      hint: t('console.recordPage.noToolsHint'),
    };
    return {
      name,
      label,
      count: tabTools.length,
      isOptional: name !== 'tools',
      content: <ToolTable label={`${label} · ${subjectName}`} tools={tabTools} emptyState={emptyState} />,
    };
  }

  const facts: RecordFact[] = [
    { label: t('console.sections.tools'), value: t('console.common.number', { value: tools.length }) },
    {
      label: t('console.recordPage.toolValue'),
      value: valueCents !== null && (pendingText ?? formatMoney(t, valueCents, currency)),
    },
    createAlertFact(t('console.recordPage.tabs.overdue'), overdueTools.length),
    createAlertFact(t('toolStatuses.damaged'), tools.filter((tool) => tool.isDamaged).length),
    createAlertFact(t('toolStatuses.missing'), tools.filter((tool) => tool.status === 'missing').length),
  ];
  return {
    facts,
    tabs: [
      createTab('tools', tools),
      createTab('overdue', overdueTools),
      createTab('incoming', incomingTools),
    ],
  };
}
