import { compact } from 'es-toolkit';
import Ban from 'lucide-react-native/icons/ban';
import Calendar from 'lucide-react-native/icons/calendar';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Pencil from 'lucide-react-native/icons/pencil';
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
import { Column, Grid, Row } from '@/components/layout/Stack';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import {
  canAnswerRequest,
  canCancelRequest,
  canChangeAnswer,
  canChangeRequest,
  canFulfillRequest,
  isRequestApproved,
} from '@/domain/requests/requestRules';
import type { EquipmentRequest } from '@/domain/requests/types';
import { useAcceptsUserContent } from '@/hooks/data/useCanSubmit';
import { useOperation } from '@/hooks/data/useOperation';
import { useCurrentUser, useHistoricalRecord, useRecord } from '@/hooks/data/useRecords';
import { useSheetSubject } from '@/hooks/data/useSheetSubject';
import { formatCalendarDate } from '@/lib/formatTime';
import type { ScreenProps } from '@/screens/routes';
import { CUSTODY_ACTION_ICONS } from '@/screens/transfers/custodyIcons';

import { AnswerSheet } from './AnswerSheet';
import { RequestLines } from './RequestLines';
import { getRequestAppearance, RequestPills } from './RequestListCard';

const REQUEST_SHEET_CONDITIONS = {
  answer: canAnswerRequest,
  fulfill: canFulfillRequest,
  changeAnswer: canChangeAnswer,
  cancel: canCancelRequest,
};

type RequestSheetName = keyof typeof REQUEST_SHEET_CONDITIONS;

export function RequestScreen({ navigation, route }: ScreenProps<'Request'>) {
  const { t } = useTranslation();
  const { requestId } = route.params;
  const user = useCurrentUser();
  const request = useRecord('equipmentRequests', requestId);
  const project = useHistoricalRecord('projects', request?.projectId);
  const requester = useRecord('users', request?.requesterId);
  const answerer = useRecord('users', request?.answeredByUserId);
  const acceptsUserContent = useAcceptsUserContent();
  // An edit or an answer closes the sheet, so that nobody acts on what they have not read.
  const [sheet, setSheet] = useSheetSubject<{ name: RequestSheetName; seenRequest: EquipmentRequest }>(
    ({ name, seenRequest: { editCount, state } }) =>
      request?.editCount === editCount &&
      request.state === state &&
      REQUEST_SHEET_CONDITIONS[name](user, request),
  );
  const [cancelRequest] = useOperation('cancelRequest');
  const [fulfillRequest] = useOperation('fulfillRequest');
  if (!request) return <MissingRecordScreen title={t('requests.request')} />;
  const openSheet = (name: RequestSheetName) => setSheet({ name, seenRequest: request });
  const closeSheet = () => setSheet(null);
  const replacesApproval = isRequestApproved(request);
  const changeActions = compact([
    canCancelRequest(user, request) && {
      icon: Ban,
      label: t('operations.cancelRequest'),
      onPress: () => openSheet('cancel'),
    },
    canChangeRequest(user, request) && {
      icon: Pencil,
      label: t('operations.updateRequest'),
      onPress: () => navigation.navigate('EditRequest', { requestId }),
    },
    acceptsUserContent &&
      canChangeAnswer(user, request) && {
        icon: Pencil,
        label: t('requests.changeAnswer'),
        onPress: () => openSheet('changeAnswer'),
      },
  ]);
  const answerButton = canAnswerRequest(user, request) && (
    <Button label={t('requests.answerRequest')} onPress={() => openSheet('answer')} />
  );
  const fulfillButtons = canFulfillRequest(user, request) && (
    <>
      {request.lines.some((line) => line.category) && (
        <Button
          variant="secondary"
          isCompact
          icon={CUSTODY_ACTION_ICONS.transfer}
          label={t('operations.transferTools')}
          onPress={() =>
            navigation.navigate('Transfer', { toUserId: request.requesterId, equipmentRequestId: requestId })
          }
        />
      )}
      <Button icon={PackageCheck} label={t('requests.markFulfilled')} onPress={() => openSheet('fulfill')} />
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
          {...getRequestAppearance(request.state)}
          title={t('requests.answerFrom', { name: answerer?.displayName })}
          message={request.answer}
        />
      )}
      <RequestLines request={request} />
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
      {changeActions.length > 0 && (
        <Grid>
          {changeActions.map((action) => (
            <Button key={action.label} variant="secondary" isCompact {...action} />
          ))}
        </Grid>
      )}
      <AnswerSheet
        key={requestId}
        requestId={requestId}
        seenEditCount={request.editCount}
        replacesApproval={replacesApproval}
        isOpen={sheet?.name === 'answer' || sheet?.name === 'changeAnswer'}
        onClose={closeSheet}
      />
      {sheet?.name === 'fulfill' && (
        <ConfirmSheet
          icon={PackageCheck}
          title={t('requests.fulfillTitle')}
          message={t('requests.fulfillHint', { name: requester?.displayName })}
          confirmLabel={t('requests.states.fulfilled')}
          onConfirm={() => fulfillRequest({ requestId })}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'cancel' && (
        <ConfirmSheet
          icon={Ban}
          tone="danger"
          isDestructive
          title={t('requests.cancelTitle')}
          message={t('requests.cancelHint')}
          cancelLabel={t('requests.keep')}
          confirmLabel={t('requests.confirmCancel')}
          onConfirm={() => cancelRequest({ requestId, replacesApproval })}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
