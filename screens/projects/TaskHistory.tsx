import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/cards/Card';
import { DetailRow } from '@/components/cards/DetailRow';
import { Notice } from '@/components/feedback/Notice';
import { Section } from '@/components/layout/Section';
import type { Icon } from '@/components/theme/icons';
import type { Task, TaskEvent } from '@/domain/projects/types';
import { useRecord } from '@/hooks/data/useRecords';
import { formatReason } from '@/lib/formatMessages';
import { formatDateTime } from '@/lib/formatTime';

import { getShownTaskStatus, TASK_APPEARANCES } from './taskAppearance';

const TASK_EVENT_ICONS: Record<TaskEvent['type'], Icon> = {
  blocked: TASK_APPEARANCES.blocked.icon,
  resumed: TASK_APPEARANCES.in_progress.icon,
  completed: TASK_APPEARANCES.done.icon,
  reopened: Undo2,
  deleted: TASK_APPEARANCES.deleted.icon,
  restored: Undo2,
};

const EVENT_TYPES_BY_STATUS: Partial<Record<string, TaskEvent['type']>> = {
  blocked: 'blocked',
  done: 'completed',
  deleted: 'deleted',
};

/** Returns the event that explains the present status. Release 1.0.0 recorded none. */
function findStatusEvent(task: Task): TaskEvent | undefined {
  return task.events.filter(({ type }) => type === EVENT_TYPES_BY_STATUS[getShownTaskStatus(task)]).at(-1);
}

function formatTaskEvent(t: TFunction, { type }: TaskEvent, name = ''): string {
  return t(`tasks.events.${type}`, { name });
}

/** Says who blocked, completed or deleted the task, when and why. */
export function TaskStatusNotice({ task }: { task: Task }) {
  const { t } = useTranslation();
  const status = getShownTaskStatus(task);
  const event = findStatusEvent(task);
  const actor = useRecord('users', event?.userId);
  const [title, ...details] = compact([
    status === 'blocked' && formatReason(t, task.blockReasonCode, task.blockReason),
    event && formatTaskEvent(t, event, actor?.displayName),
    event && formatDateTime(t, event.occurredAt),
  ]);
  return title ? <Notice {...TASK_APPEARANCES[status]} title={title} message={details.join('\n')} /> : null;
}

function TaskEventRow({ event }: { event: TaskEvent }) {
  const { t } = useTranslation();
  const actor = useRecord('users', event.userId);
  const texts = [
    formatTaskEvent(t, event, actor?.displayName),
    formatReason(t, event.reasonCode, event.note),
  ];
  return (
    <DetailRow
      icon={TASK_EVENT_ICONS[event.type]}
      label={formatDateTime(t, event.occurredAt)}
      value={compact(texts).join('\n')}
    />
  );
}

/** Lists the task's events, latest first, unless `TaskStatusNotice` already shows the only one. */
export function TaskHistory({ task }: { task: Task }) {
  const { t } = useTranslation();
  const statusEvent = findStatusEvent(task);
  if (task.events.every((event) => event === statusEvent)) return null;
  return (
    <Section title={t('tasks.history')}>
      <RowGroup>
        {task.events.map((event, index) => <TaskEventRow key={index} event={event} />).reverse()}
      </RowGroup>
    </Section>
  );
}
