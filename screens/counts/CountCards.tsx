import { useNavigation } from '@react-navigation/native';
import { sum } from 'es-toolkit';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Clock from 'lucide-react-native/icons/clock';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/cards/ListCard';
import { StatusPill } from '@/components/cards/StatusPill';
import { UnsyncedMark } from '@/components/feedback/UnsyncedMark';
import { IconButton } from '@/components/forms/IconButton';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { PLACE_ICONS } from '@/components/theme/icons';
import type { ToolCount } from '@/domain/counts/types';
import { getPlaceLabel } from '@/domain/places/placeTree';
import { useHistoricalRecord, useRecord, useRecordSelector } from '@/hooks/data/useRecords';
import { useAppDispatch } from '@/hooks/useInterfaceStore';
import { formatDateTime } from '@/lib/formatTime';
import { discardCountDraft, type CountDraft } from '@/redux/slices/countDraftSlice';

import { TALLY_GROUP_NAMES, TALLY_GROUPS } from './TallyList';

export function DraftCountCard({ placeId, draft }: { placeId: string; draft: CountDraft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const placeLabel = useRecordSelector((view) => getPlaceLabel(view, placeId)) || t('counts.title');
  const { toolIds, poolQuantities = {} } = draft.sightings;
  const [isDiscarding, setIsDiscarding] = useState(false);
  return (
    <>
      <ListCard
        icon={Clock}
        tone="warning"
        title={placeLabel}
        subtitle={`${t('counts.countedSoFar', { count: toolIds.length + sum(Object.values(poolQuantities)) })} · ${formatDateTime(t, draft.updatedAt)}`}
        trailing={
          <IconButton
            icon={Trash}
            label={`${t('common.discard')}: ${placeLabel}`}
            onPress={() => setIsDiscarding(true)}
          />
        }
        onPress={() => navigation.navigate('Count', { placeId, method: draft.method })}
      />
      {isDiscarding && (
        <ConfirmSheet
          title={t('counts.discardTitle')}
          subtitle={placeLabel}
          message={t('counts.startOverMessage')}
          confirmLabel={t('common.discard')}
          isDestructive
          onConfirm={() => dispatch(discardCountDraft(placeId))}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </>
  );
}

export function PastCountCard({ count }: { count: ToolCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const place = useHistoricalRecord('places', count.placeId);
  const placeLabel = useRecordSelector((view) => getPlaceLabel(view, count.placeId));
  const counter = useRecord('users', count.userId);
  const { foundToolIds, missingToolIds, unexpectedToolIds, unknownTagIds } = count.results;
  const groupSizes = {
    found: foundToolIds.length,
    missing: missingToolIds.length,
    held: count.heldToolIds.length,
    unexpected: unexpectedToolIds.length + unknownTagIds.length,
  };
  return (
    <ListCard
      icon={place ? PLACE_ICONS[place.type] : ClipboardCheck}
      title={placeLabel || t('counts.title')}
      subtitle={[counter?.displayName, formatDateTime(t, count.occurredAt)].filter(Boolean).join(' · ')}
      pills={
        <>
          {TALLY_GROUP_NAMES.filter((group) => group === 'found' || groupSizes[group] > 0).map((group) => (
            <StatusPill
              key={group}
              {...TALLY_GROUPS[group]}
              label={t(`counts.groups.${group}.size`, { count: groupSizes[group] })}
            />
          ))}
          <UnsyncedMark collection="counts" id={count.id} />
        </>
      }
      onPress={() => navigation.navigate('CountDetail', { countId: count.id })}
    />
  );
}
