import { Group } from '@mantine/core';
import { compact, unionBy } from 'es-toolkit';
import { FileSignature, UserRound } from 'lucide-react';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';

import { IconTile } from '@/console/src/components/IconTile';
import { RecordLink } from '@/console/src/components/RecordLink';
import { StatusPill } from '@/console/src/components/StatusPill';
import { MoveEverythingButton } from '@/console/src/custody/MoveEverythingButton';
import { CustodyHistoryTable } from '@/console/src/history/CustodyHistoryTable';
import { useDialog } from '@/console/src/hooks/useDialog';
import { PersonCardsPanel } from '@/console/src/pages/cards/PersonCardsPanel';
import { RecordPage } from '@/console/src/records/RecordPage';
import { RecordRoute } from '@/console/src/records/RecordRoute';
import { RecordTabs } from '@/console/src/records/RecordTabs';
import { useHoldings } from '@/console/src/records/useHoldings';
import { listPersonCards } from '@/domain/certifications/personCards';
import { formatAddress } from '@/domain/people/addresses';
import { getResponsibilities, listToolsToRecover } from '@/domain/people/recovery';
import type { User } from '@/domain/people/types';
import { listUserTools } from '@/domain/tools/toolScope';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { useCurrentMinute } from '@/hooks/interface/useToday';

import { listPeople, PERSON_STATE_TONES } from './people';
import { UndeliveredInviteNotice } from './UndeliveredInviteNotice';
import { usePersonActions } from './usePersonActions';

function PersonContent({ user }: { user: User }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const now = useCurrentMinute();
  const [dialog, openDialog] = useDialog();
  const listPersonActions = usePersonActions(openDialog);
  // The warehouse sees what a person holds, but cannot read their addresses, invite or cards.
  const canManagePeople = useCanSubmit('invitePerson');
  const canManageCards = useCanSubmit('addCertification');
  const { id, displayName: name } = user;
  const person = useRecordSelector((view) => listPeople(view, now).find((candidate) => candidate.id === id));
  const { places, incomingLines } = useRecordSelector(
    useCallback((view) => getResponsibilities(view, id), [id]),
  );
  const cardCount = useRecordSelector((view) => listPersonCards(view, id).length);
  const tools = useRecordSelector(
    useCallback(
      (view) => unionBy(listUserTools(view, user.id), listToolsToRecover(view, user), (tool) => tool.id),
      [user],
    ),
  );
  const holdings = useHoldings(name, tools, incomingLines);
  if (!person) return null;
  const { state, email, phone } = person;
  const placeLinks = places.map((place) => (
    <RecordLink key={place.id} collection="places" id={place.id}>
      {place.name}
    </RecordLink>
  ));
  return (
    <RecordPage
      title={name}
      description={compact([t(`roles.${user.role}`), user.isAdmin && t('console.people.admin')]).join(' · ')}
      notices={canManagePeople && <UndeliveredInviteNotice userId={id} />}
      parentSection={canManagePeople ? 'people' : 'tools'}
      mainButton={<MoveEverythingButton tools={tools} />}
      actions={[
        ...(canManagePeople ? listPersonActions(person) : []),
        tools.length > 0 && {
          label: t('console.recordPage.printHoldings'),
          icon: FileSignature,
          onSelect: () => navigate(`/reports/holdings?person=${id}`),
        },
      ]}
      picture={<IconTile icon={UserRound} />}
      facts={[
        {
          label: t('console.fields.status'),
          value: (canManagePeople || user.status !== 'active') && (
            <StatusPill tone={PERSON_STATE_TONES[state]} label={t(`console.people.states.${state}`)} />
          ),
        },
        { label: t('console.fields.email'), value: email },
        { label: t('console.fields.phone'), value: phone && formatAddress(phone) },
        { label: t('tools.heldTools'), value: places.length > 0 && <Group gap="0 16px">{placeLinks}</Group> },
        ...holdings.facts,
      ]}
    >
      <RecordTabs
        tabs={[
          ...holdings.tabs,
          canManageCards && {
            name: 'cards',
            label: t('console.sections.cards'),
            count: cardCount,
            content: <PersonCardsPanel userId={id} />,
          },
          {
            name: 'history',
            label: t('toolCard.history'),
            content: <CustodyHistoryTable type="person" id={id} name={name} />,
          },
        ]}
      />
      {dialog}
    </RecordPage>
  );
}

export function PersonPage() {
  return (
    <RecordRoute collection="users" parentSection="people">
      {(user) => <PersonContent user={user} />}
    </RecordRoute>
  );
}
