import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ToolGroupRow } from '@/components/cards/ToolGroupRow';
import { EmptyState } from '@/components/feedback/EmptyState';
import { IconButton } from '@/components/forms/IconButton';
import { CardList } from '@/components/layout/CardList';
import { PreviewSection } from '@/components/layout/PreviewSection';
import { Screen } from '@/components/layout/Screen';
import { listLoans } from '@/domain/custody/dueTools';
import { groupUnits, type UnitGroup } from '@/domain/pools/unitGroups';
import { hasRole } from '@/domain/roles';
import { getResponsibleUserId } from '@/domain/tools/responsibility';
import { isAtRepairShop } from '@/domain/tools/toolStatus';
import type { Tool } from '@/domain/tools/types';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useCurrentUser, useRecordSelector } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';

import { useDueDateChange } from './useDueDateChange';

/** Lists the user's own tools that are due or overdue and then, except for crew, everyone else's. */
function useDueRows(): UnitGroup[] {
  const user = useCurrentUser();
  const today = useToday();
  return useRecordSelector(
    useCallback(
      (view) => {
        const [ownLoans, otherLoans] = partition(
          listLoans(view, today),
          ({ tool }) => getResponsibleUserId(view, tool) === user.id,
        );
        const loans = hasRole(user, 'foreman', 'warehouse', 'manager')
          ? [...ownLoans, ...otherLoans]
          : ownLoans;
        return groupUnits(loans.map(({ tool }) => tool));
      },
      [today, user],
    ),
  );
}

function DueToolCard({ row: { tool, tools }, onExtend }: { row: UnitGroup; onExtend(tool: Tool): void }) {
  const { t } = useTranslation();
  const canExtend = useCanSubmit('changeDueDate');
  const isAtShop = useRecordSelector((view) => isAtRepairShop(view, tool));
  const label = `${t('loans.extend')}: ${tool.name}`;
  return (
    <ToolGroupRow
      tool={tool}
      quantity={tools.length}
      testID={`due-${tool.assetNo}`}
      pills={isAtShop ? undefined : null}
      trailing={canExtend && <IconButton icon={CalendarPlus} label={label} onPress={() => onExtend(tool)} />}
    />
  );
}

export function DueToolsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rows = useDueRows();
  const { openDueDateSheet, dueDateSheet } = useDueDateChange();
  return (
    <PreviewSection
      title={t('loans.dueBack')}
      rows={rows}
      renderRow={(row) => <DueToolCard row={row} onExtend={openDueDateSheet} />}
      onSeeAll={() => navigation.navigate('DueTools')}
    >
      {dueDateSheet}
    </PreviewSection>
  );
}

export function DueToolsScreen() {
  const { t } = useTranslation();
  const rows = useDueRows();
  const { openDueDateSheet, dueDateSheet } = useDueDateChange();
  return (
    <Screen title={t('loans.dueBack')} isScrollable={false}>
      <CardList
        data={rows}
        renderItem={({ item }) => <DueToolCard row={item} onExtend={openDueDateSheet} />}
        ListEmptyComponent={
          <EmptyState
            icon={CalendarCheck}
            tone="success"
            title={t('loans.empty')}
            message={t('loans.emptyHint')}
          />
        }
      />
      {dueDateSheet}
    </Screen>
  );
}
