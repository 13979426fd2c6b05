import { useNavigation } from '@react-navigation/native';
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
import type { Tone } from '@/components/theme/tokens';
import type { EquipmentRequest, RequestState } from '@/domain/requests/types';
import { getCategoryName } from '@/domain/tools/categories';
import { useRecord, useRecordSelector } from '@/hooks/data/useRecords';
import { formatCalendarDate } from '@/lib/formatTime';

export const REQUEST_APPEARANCES: Record<RequestState, { icon: Icon; tone: Tone }> = {
  submitted: { icon: Clock, tone: 'info' },
  approved: { icon: CircleCheck, tone: 'success' },
  partly: { icon: CircleDashed, tone: 'warning' },
  declined: { icon: CircleX, tone: 'danger' },
  fulfilled: { icon: PackageCheck, tone: 'neutral' },
};

export function RequestPills({ request: { id, state } }: { request: EquipmentRequest }) {
  const { t } = useTranslation();
  return (
    <>
      <StatusPill {...REQUEST_APPEARANCES[state]} label={t(`requests.states.${state}`)} />
      <UnsyncedMark collection="equipmentRequests" id={id} />
    </>
  );
}

export function RequestListCard({ request }: { request: EquipmentRequest }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const project = useRecord('projects', request.projectId);
  const lineTexts = useRecordSelector((view) =>
    request.lines.map(
      ({ itemId, category, qty }) =>
        `${category ? getCategoryName(view, category) : view.getRecord('items', itemId)?.name} (${qty})`,
    ),
  );
  const dateText = t('requests.neededByDate', { date: formatCalendarDate(t, request.neededBy) });
  return (
    <ListCard
      icon={ClipboardPen}
      tone={REQUEST_APPEARANCES[request.state].tone}
      title={lineTexts.join(', ')}
      subtitle={[dateText, project?.name].filter(Boolean).join('\n')}
      pills={<RequestPills request={request} />}
      onPress={() => navigation.navigate('Request', { requestId: request.id })}
    />
  );
}
