import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import Clock from 'lucide-react-native/icons/clock';
import PackageCheck from 'lucide-react-native/icons/package-check';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/cards/ListCard';
import { StatusPill } from '@/components/cards/StatusPill';
import { UnsyncedMark } from '@/components/feedback/UnsyncedMark';
import type { Icon } from '@/components/theme/icons';
import { REQUEST_STATE_TONES } from '@/components/theme/requestStateTones';
import { formatNumber } from '@/domain/numberFormat';
import { getRequestLineName } from '@/domain/requests/requestRules';
import type { EquipmentRequest, RequestState } from '@/domain/requests/types';
import { useHistoricalRecord, useRecordSelector } from '@/hooks/data/useRecords';
import { formatCalendarDate } from '@/lib/formatTime';

const REQUEST_STATE_ICONS: Record<RequestState, Icon> = {
  submitted: Clock,
  approved: CircleCheck,
  partly: CircleDashed,
  declined: CircleX,
  fulfilled: PackageCheck,
  cancelled: Ban,
};

export function getRequestAppearance(state: RequestState) {
  return { icon: REQUEST_STATE_ICONS[state], tone: REQUEST_STATE_TONES[state] };
}

export function RequestPills({ request: { id, state } }: { request: EquipmentRequest }) {
  const { t } = useTranslation();
  return (
    <>
      <StatusPill {...getRequestAppearance(state)} label={t(`requests.states.${state}`)} />
      <UnsyncedMark collection="equipmentRequests" id={id} />
    </>
  );
}

export function RequestListCard({ request }: { request: EquipmentRequest }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const project = useHistoricalRecord('projects', request.projectId);
  const lineTexts = useRecordSelector((view) =>
    request.lines.map((line) => `${getRequestLineName(view, line)} (${formatNumber(line.qty)})`),
  );
  const dateText = t('requests.neededByDate', { date: formatCalendarDate(t, request.neededBy) });
  return (
    <ListCard
      icon={ClipboardPen}
      tone={REQUEST_STATE_TONES[request.state]}
      title={lineTexts.join(', ')}
      subtitle={[dateText, project?.name].filter(Boolean).join('\n')}
      pills={<RequestPills request={request} />}
      onPress={() => navigation.navigate('Request', { requestId: request.id })}
    />
  );
}
