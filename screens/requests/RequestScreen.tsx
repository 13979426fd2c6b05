import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import Drill from 'lucide-react-native/icons/drill';
import Package from 'lucide-react-native/icons/package';
import PackageCheck from 'lucide-react-native/icons/package-check';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import UserIcon from 'lucide-react-native/icons/user';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/cards/Card';
import { DetailRow } from '@/components/cards/DetailRow';
import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { AppText } from '@/components/layout/AppText';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Column, Row } from '@/components/layout/Stack';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { formatAmount } from '@/domain/materials/formatAmount';
import { canAnswerRequest, canFulfillRequest } from '@/domain/requests/requestRules';
import type { RequestLine } from '@/domain/requests/types';
import { getCategoryName } from '@/domain/tools/categories';
import { useOperation } from '@/hooks/data/useOperation';
import { useCurrentUser, useRecord, useRecordSelector } from '@/hooks/data/useRecords';
import { useSheetSubject } from '@/hooks/data/useSheetSubject';
import { formatCalendarDate } from '@/lib/formatTime';
import type { ScreenProps } from '@/screens/routes';
import { CUSTODY_ACTION_ICONS } from '@/screens/transfers/custodyIcons';

import { AnswerSheet } from './AnswerSheet';
import { REQUEST_APPEARANCES, RequestPills } from './RequestListCard';

function RequestLineRow({ line }: { line: RequestLine }) {
  const navigation = useNavigation();
  const item = useRecord('items', line.itemId);
  const categoryName = useRecordSelector((view) => line.category && getCategoryName(view, line.category));
  return (
    <DetailRow
      icon={line.category ? Drill : Package}
      label={categoryName ?? `${item?.name} · ${item?.sku}`}
      value={formatAmount(line.qty, item)}
      onPress={item && (() => navigation.navigate('Item', { itemId: item.id }))}
    />
  );
}

export function RequestScreen({ navigation, route }: ScreenProps<'Request'>) {
  const { t } = useTranslation();
  const { requestId } = route.params;
  const user = useCurrentUser();
  const request = useRecord('equipmentRequests', requestId);
  const project = useRecord('projects', request?.projectId);
  const requester = useRecord('users', request?.requesterId);
  const answerer = useRecord('users', request?.answeredByUserId);
  const [openSheet, setOpenSheet] = useSheetSubject<'answer' | 'fulfill'>(
    (sheet) => !!request && (sheet === 'answer' ? canAnswerRequest : canFulfillRequest)(user, request),
  );
  const [fulfillRequest] = useOperation('fulfillRequest');
  if (!request) return <MissingRecordScreen title={t('requests.request')} />;
  const closeSheet = () => setOpenSheet(null);
  const answerButton = canAnswerRequest(user, request) && (
    <Button label={t('requests.answerRequest')} onPress={() => setOpenSheet('answer')} />
  );
  const fulfillButtons = canFulfillRequest(user, request) && (
    <>
      {request.lines.some((line) => line.category) && (
        <Button
          variant="secondary"
          isCompact
          icon={CUSTODY_ACTION_ICONS.transfer}
          label={t('operations.transferTools')}
          onPress={() => navigation.navigate('Transfer', { toUserId: request.requesterId })}
        />
      )}
      <Button
        icon={PackageCheck}
        label={t('requests.markFulfilled')}
        onPress={() => setOpenSheet('fulfill')}
      />
    </>
  );
  return (
    <Screen title={t('requests.request')} footer={answerButton || fulfillButtons}>
      <Column gap="sm">
        <AppText variant="headline">{project?.name}</AppText>
        <Row gap="xs" isWrapping>
          <RequestPills request={request} />
        </Row>
      </Column>
      {!!request.answer && (
        <Notice
          {...REQUEST_APPEARANCES[request.state]}
          title={t('requests.answerFrom', { name: answerer?.displayName })}
          message={request.answer}
        />
      )}
      <Section title={t('requests.lines')}>
        <RowGroup>
          {request.lines.map((line, index) => (
            <RequestLineRow key={index} line={line} />
          ))}
        </RowGroup>
      </Section>
      <RowGroup>
        <DetailRow
          icon={Calendar}
          label={t('requests.neededBy')}
          value={formatCalendarDate(t, request.neededBy)}
        />
        <DetailRow icon={UserIcon} label={t('requests.requestedBy')} value={requester?.displayName ?? ''} />
        {answerer && !request.answer && (
          <DetailRow icon={UserCheck} label={t('requests.approvedBy')} value={answerer.displayName} />
        )}
        {!!request.note && <DetailRow icon={StickyNote} label={t('common.note')} value={request.note} />}
      </RowGroup>
      <AnswerSheet
        key={requestId}
        requestId={requestId}
        isOpen={openSheet === 'answer'}
        onClose={closeSheet}
      />
      {openSheet === 'fulfill' && (
        <ConfirmSheet
          icon={PackageCheck}
          title={t('requests.fulfillTitle')}
          message={t('requests.fulfillHint', { name: requester?.displayName })}
          confirmLabel={t('requests.states.fulfilled')}
          onConfirm={() => fulfillRequest({ requestId })}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
