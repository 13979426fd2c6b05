import Drill from 'lucide-react-native/icons/drill';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useTranslation } from 'react-i18next';

import { ToolListCard } from '@/components/cards/ToolListCard';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Column } from '@/components/layout/Stack';
import { listToolsToRecover } from '@/domain/people/recovery';
import type { User } from '@/domain/people/types';
import { sortByText } from '@/domain/text';
import { listUserTools } from '@/domain/tools/toolScope';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useCurrentUser, useRecord, useRecordSelector } from '@/hooks/data/useRecords';
import type { ScreenProps } from '@/screens/routes';

function PersonTools({ person }: { person: User }) {
  const { t } = useTranslation();
  const isDisabled = person.status === 'disabled';
  const tools = useRecordSelector((view) =>
    isDisabled ? listToolsToRecover(view, person) : listUserTools(view, person.id),
  );
  return (
    <CardList
      data={sortByText(tools, (tool) => tool.name)}
      renderItem={({ item }) => <ToolListCard tool={item} />}
      ListHeaderComponent={
        <Column>
          {isDisabled && <Notice tone="warning" icon={Lock} title={t('person.disabled')} />}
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
    <Screen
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
      <PersonTools person={person} />
    </Screen>
  );
}
