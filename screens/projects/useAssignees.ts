import type { TFunction } from 'i18next';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserIcon from 'lucide-react-native/icons/user';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChoiceOption } from '@/components/forms/Choice';
import { listTaskCardGaps } from '@/domain/projects/taskRules';
import type { Task } from '@/domain/projects/types';
import { getReadScope } from '@/domain/registry/visibility';
import { canWorkOnTasks } from '@/domain/roles';
import { useCurrentUser, useRecord, useRecordQuery } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';
import { useCardHolders } from '@/screens/certifications/useCardHolders';

type CardRequirement = Pick<Task, 'requiredCertTypes' | 'dueDate'>;

function formatGaps(t: TFunction, gaps: ReturnType<typeof listTaskCardGaps>): string {
  return gaps
    .map(({ type, cause, isValidToday }) =>
      t(isValidToday ? 'tasks.expiresBeforeDue' : `certifications.gaps.${cause}`, { type }),
    )
    .join('\n');
}

/** Returns the texts that warn of the assignee's missing cards. Null also when the user cannot read those cards. */
export function useCertificationWarning(task: (CardRequirement & Pick<Task, 'assigneeId'>) | undefined) {
  const { t } = useTranslation();
  const today = useToday();
  const user = useCurrentUser();
  const assignee = useRecord('users', task?.assigneeId);
  const cards = useRecordQuery('certifications', 'userId', assignee?.id ?? '');
  const gaps = task ? listTaskCardGaps(cards, task, today) : [];
  const canReadCards = user.id === assignee?.id || getReadScope(user, 'certifications') === 'all';
  if (!assignee || !canReadCards || gaps.length === 0) return null;
  return {
    title: t('tasks.certificationWarning', { name: assignee.displayName }),
    message: formatGaps(t, gaps),
  };
}

/** Returns the people who can be assigned, each with the cards that are required and lacking, or expired. */
export function useAssigneeOptions({
  requiredCertTypes: requiredTypes,
  dueDate,
}: CardRequirement): ChoiceOption[] {
  const { t } = useTranslation();
  const today = useToday();
  const holders = useCardHolders();
  return useMemo(
    () =>
      holders
        .filter(({ user }) => canWorkOnTasks(user))
        .map(({ user, cards, alerts }) => {
          const types = new Set([...requiredTypes, ...alerts.map(({ card }) => card.type)]);
          const gaps = listTaskCardGaps(cards, { requiredCertTypes: Array.from(types), dueDate }, today);
          const option = { id: user.id, label: user.displayName };
          if (gaps.length > 0) return { ...option, icon: TriangleAlert, detail: formatGaps(t, gaps) };
          const detailKey =
            requiredTypes.length > 0 ? 'tasks.certificationsValid' : (`roles.${user.role}` as const);
          return { ...option, icon: UserIcon, detail: t(detailKey) };
        }),
    [dueDate, holders, requiredTypes, t, today],
  );
}
