import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ToolListCard } from '@/components/cards/ToolListCard';
import { EmptyState } from '@/components/feedback/EmptyState';
import { IconButton } from '@/components/forms/IconButton';
import { CardList } from '@/components/layout/CardList';
import { PreviewSection } from '@/components/layout/PreviewSection';
import { Screen } from '@/components/layout/Screen';
import { listLoans, type Loan } from '@/domain/custody/dueTools';
import { hasRole } from '@/domain/roles';
import { getResponsibleUserId } from '@/domain/tools/responsibility';
import type { Tool } from '@/domain/tools/types';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useCurrentUser, useRecordSelector } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';

import { useDueDateChange } from './useDueDateChange';

/** Lists the user's own tools that are due or overdue and then, except for crew, everyone else's. */
function useDueLoans(): Loan[] {
  const user = useCurrentUser();
  const today = useToday();
  return useRecordSelector(
    useCallback(
      (view) => {
        const [ownLoans, otherLoans] = partition(
          listLoans(view).filter(({ dueDate }) => dueDate <= today),
          ({ tool }) => getResponsibleUserId(view, tool) === user.id,
        );
        return hasRole(user, 'foreman', 'warehouse', 'manager') ? [...ownLoans, ...otherLoans] : ownLoans;
      },
      [today, user],
    ),
  );
}

function DueToolCard({ tool, onExtend }: { tool: Tool; onExtend(tool: Tool): void }) {
  const { t } = useTranslation();
  const canExtend = useCanSubmit('changeDueDate');
  const label = `${t('loans.extend')}: ${tool.name}`;
  return (
    <ToolListCard
      tool={tool}
      testID={`due-${tool.assetNo}`}
      pills={null}
      trailing={canExtend && <IconButton icon={CalendarPlus} label={label} onPress={() => onExtend(tool)} />}
    />
  );
}

export function DueToolsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const loans = useDueLoans();
  const { openDueDateSheet, dueDateSheet } = useDueDateChange();
  if (loans.length === 0) return null;
  return (
    <PreviewSection
      title={t('loans.dueBack')}
      rows={loans}
      emptyText={t('loans.empty')}
      renderRow={({ tool }) => <DueToolCard tool={tool} onExtend={openDueDateSheet} />}
      onSeeAll={() => navigation.navigate('DueTools')}
    >
      {dueDateSheet}
    </PreviewSection>
  );
}

export function DueToolsScreen() {
  const { t } = useTranslation();
  const loans = useDueLoans();
  const { openDueDateSheet, dueDateSheet } = useDueDateChange();
  return (
    <Screen title={t('loans.dueBack')} isScrollable={false}>
      <CardList
        data={loans}
        renderItem={({ item }) => <DueToolCard tool={item.tool} onExtend={openDueDateSheet} />}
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
