import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Drill from 'lucide-react-native/icons/drill';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/components/cards/StatusPill';
import { ToolGroupRow } from '@/components/cards/ToolGroupRow';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Column } from '@/components/layout/Stack';
import { isPossiblyWithUser, listOpenTasks, listToolsToRecover } from '@/domain/people/recovery';
import type { User } from '@/domain/people/types';
import { groupUnits } from '@/domain/pools/unitGroups';
import { canWorkOnTasks } from '@/domain/roles';
import { sortByText } from '@/domain/text';
import { listUserTools } from '@/domain/tools/toolScope';
import type { Tool } from '@/domain/tools/types';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useCurrentUser, useRecord, useRecordSelector } from '@/hooks/data/useRecords';
import { TaskListCard } from '@/screens/projects/TaskListCard';
import type { ScreenProps } from '@/screens/routes';
import {
  describeLoadedList,
  SelectableToolsScreen,
} from '@/screens/transfers/selection/SelectableToolsScreen';

function TasksToReassign({ person }: { person: User }) {
  const { t } = useTranslation();
  const tasks = useRecordSelector((view) => listOpenTasks(view, person.id));
  if (tasks.length === 0) return null;
  return (
    <Section title={t('person.tasksToReassign')} count={tasks.length}>
      {tasks.map((task) => (
        <TaskListCard key={task.id} task={task} detail="project" />
      ))}
    </Section>
  );
}

function PersonTools({ person, tools }: { person: User; tools: Tool[] }) {
  const { t } = useTranslation();
  const isDisabled = person.status === 'disabled';
  const uncertaintyPill = (
    <StatusPill
      tone="warning"
      icon={CircleQuestionMark}
      label={t('person.possiblyWith', { name: person.displayName })}
    />
  );
  return (
    <CardList
      data={groupUnits(sortByText(tools, (tool) => tool.name))}
      renderItem={({ item }) => (
        <ToolGroupRow
          tool={item.tool}
          quantity={item.tools.length}
          scope={{ holderUserId: person.id }}
          usualStatus="in_use"
          pills={isPossiblyWithUser(item.tool, person) ? uncertaintyPill : undefined}
        />
      )}
      ListHeaderComponent={
        <Column>
          {isDisabled && <Notice tone="warning" icon={Lock} title={t('person.disabled')} />}
          {!canWorkOnTasks(person) && <TasksToReassign person={person} />}
          <Section
            title={t(isDisabled ? 'person.toolsToRecover' : 'person.heldTools')}
            count={tools.length}
          />
        </Column>
      }
      ListEmptyComponent={<EmptyState icon={Drill} title={t('person.noTools')} />}
    />
  );
}

/** The record behind a notification about a person: a join request, an approval or tools to recover. */
export function PersonScreen({ route, navigation }: ScreenProps<'Person'>) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const canSendMessage = useCanSubmit('sendMessage');
  const person = useRecord('users', route.params.userId);
  const tools = useRecordSelector((view) =>
    person?.status === 'disabled'
      ? listToolsToRecover(view, person)
      : listUserTools(view, route.params.userId),
  );
  if (!person || person.status === 'pending') {
    return (
      <Screen title={person?.displayName ?? t('person.title')}>
        <EmptyState
          icon={person ? Hourglass : Lock}
          title={t(person ? 'person.pending' : 'person.declined')}
          message={person && t('person.pendingHint')}
        />
      </Screen>
    );
  }
  const canMessage = canSendMessage && person.status === 'active' && person.id !== user.id;
  return (
    <SelectableToolsScreen
      {...describeLoadedList(tools)}
      title={person.displayName}
      subtitle={t(`roles.${person.role}`)}
      isScrollable={false}
      footer={
        canMessage && (
          <Button
            icon={MessageSquare}
            label={t('person.sendMessage')}
            onPress={() => navigation.navigate('Conversation', { userId: person.id })}
          />
        )
      }
    >
      <PersonTools person={person} tools={tools} />
    </SelectableToolsScreen>
  );
}
