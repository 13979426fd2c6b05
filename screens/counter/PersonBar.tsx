import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import IdCard from 'lucide-react-native/icons/id-card';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/cards/Avatar';
import { IconTile } from '@/components/cards/IconTile';
import { StatusPill } from '@/components/cards/StatusPill';
import { AppText } from '@/components/layout/AppText';
import { Row } from '@/components/layout/Stack';
import { getDueDate } from '@/domain/custody/loanTerms';
import type { User } from '@/domain/people/types';
import type { Tool } from '@/domain/tools/types';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';
import { SelectionBar } from '@/screens/transfers/SelectionBar';

interface PersonBarProps {
  person?: User;
  /** What the person has. */
  tools: readonly Tool[];
  onPress(): void;
}

/** Names who is at the counter, in type that they can read from their side of it. */
export function PersonBar({ person, tools, onPress, children }: PropsWithChildren<PersonBarProps>) {
  const { t } = useTranslation();
  const today = useToday();
  const overdueCount = useRecordSelector(
    (view) => tools.filter((tool) => (getDueDate(view, tool) ?? today) < today).length,
  );
  return (
    <SelectionBar
      isSelected={!!person}
      leading={person ? <Avatar name={person.displayName} /> : <IconTile icon={IdCard} tone="neutral" />}
      footer={children}
      onPress={onPress}
    >
      <AppText variant="title" numberOfLines={2}>
        {person?.displayName ?? t('counter.choosePerson')}
      </AppText>
      <Row gap="sm" isWrapping>
        <AppText variant="caption">
          {person ? t('counter.heldCount', { count: tools.length }) : t('transfers.draft.destinationPrompt')}
        </AppText>
        {overdueCount > 0 && (
          <StatusPill
            tone="danger"
            icon={AlarmClock}
            label={t('counter.overdueCount', { count: overdueCount })}
          />
        )}
      </Row>
    </SelectionBar>
  );
}
