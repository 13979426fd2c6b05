import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';

import { getDueTone } from '@/components/theme/dueTones';
import { getDueDate } from '@/domain/custody/loanTerms';
import type { CalendarDate } from '@/domain/records/types';
import type { Tool } from '@/domain/tools/types';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';
import { formatDueStatus } from '@/lib/formatLoanTerms';

import { StatusPill } from './StatusPill';

export function DuePill({ dueDate }: { dueDate: CalendarDate }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <StatusPill
      label={formatDueStatus(t, dueDate, today)}
      tone={getDueTone(dueDate, today)}
      icon={dueDate < today ? AlarmClock : CalendarClock}
    />
  );
}

export function ToolDuePill({ tool }: { tool: Tool }) {
  const dueDate = useRecordSelector((view) => getDueDate(view, tool));
  return dueDate ? <DuePill dueDate={dueDate} /> : null;
}
