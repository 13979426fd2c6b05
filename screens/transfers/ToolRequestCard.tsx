import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/components/cards/StatusPill';
import { ToolListCard } from '@/components/cards/ToolListCard';
import { Notice } from '@/components/feedback/Notice';
import { AppText } from '@/components/layout/AppText';
import { Column, Grid } from '@/components/layout/Stack';
import { canMoveTool } from '@/domain/custody/custodyChecks';
import { getDefaultJobsiteId } from '@/domain/custody/loanTerms';
import { toRequestEnding } from '@/domain/custody/requestTool';
import { findRequestRecipient, listRequestsForTool } from '@/domain/custody/toolRequests';
import type { ToolRequest } from '@/domain/custody/types';
import type { Tool } from '@/domain/tools/types';
import { useOperation } from '@/hooks/data/useOperation';
import { useCurrentUser, useRecord, useRecordSelector } from '@/hooks/data/useRecords';
import { formatDateTime } from '@/lib/formatTime';
import { useWarningConfirmation } from '@/screens/warnings/useWarningConfirmation';

import { CustodyButton } from './CustodyButton';
import { CUSTODY_ACTION_ICONS } from './custodyIcons';
import { useToolMoves } from './useToolMoves';

interface RequestProps {
  request: ToolRequest;
  tool: Tool;
}

/** Returns the texts and buttons of a pending request: Withdraw for its requester, else Decline and Send. */
function useRequestContent({ request, tool }: RequestProps) {
  const { t } = useTranslation();
  const { requesterId } = request;
  const isOwn = useCurrentUser().id === requesterId;
  const requesterName = useRecord('users', requesterId)?.displayName ?? '';
  const recipientName = useRecordSelector((view) => findRequestRecipient(view, tool)?.displayName);
  const jobsite = useRecordSelector((view) =>
    view.getRecord('places', getDefaultJobsiteId(view, requesterId)),
  );
  const { sendTools } = useToolMoves();
  const { confirmWarnings, warningSheet } = useWarningConfirmation('send');
  const [declineRequest] = useOperation('declineToolRequest');
  const [withdrawRequest] = useOperation('withdrawToolRequest');
  const time = formatDateTime(t, request.createdAt);
  if (isOwn)
    return {
      isOwn,
      title: recipientName
        ? t('toolRequests.askedPerson', { name: recipientName })
        : t('toolRequests.askedStaff'),
      detail: time,
      buttons: (
        <CustodyButton
          action="cancel"
          variant="secondary"
          isCompact
          label={t('toolRequests.withdraw')}
          subjectName={tool.name}
          onPress={() =>
            withdrawRequest(toRequestEnding(request), { successText: t('toolRequests.withdrawn') })
          }
        />
      ),
    };

  function sendTool() {
    const destination = { toType: 'person' as const, toId: requesterId };
    const terms = { jobsitePlaceId: jobsite?.id, isRequested: true };
    // The request is for this very tool, even if it is a unit of a pool.
    const sentTool = { ...tool, poolId: null };
    return confirmWarnings([{ tool, destination }], () =>
      sendTools([sentTool], { ...destination, ...terms }),
    );
  }

  const buttonProps = { isCompact: true, subjectName: `${tool.name}, ${requesterName}` };
  return {
    isOwn,
    title: t('toolRequests.requestedBy', { name: requesterName }),
    detail: jobsite ? `${t('loans.forJob', { name: jobsite.name })} · ${time}` : time,
    buttons: (
      <>
        <Grid>
          <CustodyButton
            {...buttonProps}
            action="reject"
            variant="secondary"
            label={t('toolRequests.decline')}
            onPress={() =>
              declineRequest(toRequestEnding(request), { successText: t('toolRequests.declined') })
            }
          />
          <CustodyButton
            {...buttonProps}
            action="transfer"
            label={t('toolRequests.send')}
            onPress={sendTool}
          />
        </Grid>
        {warningSheet}
      </>
    ),
  };
}

/** A pending request in the Inbox. */
export function ToolRequestCard(props: RequestProps) {
  const { t } = useTranslation();
  const { isOwn, title, detail, buttons } = useRequestContent(props);
  return (
    <ToolListCard
      tool={props.tool}
      pills={isOwn && <StatusPill tone="warning" icon={Clock} label={t('transfers.lineStates.pending')} />}
      footer={
        <>
          <Column gap="none">
            <AppText>{title}</AppText>
            <AppText variant="caption">{detail}</AppText>
          </Column>
          {buttons}
        </>
      }
    />
  );
}

function ToolRequestNotice(props: RequestProps) {
  const { isOwn, title, detail, buttons } = useRequestContent(props);
  return (
    <Notice tone="info" icon={isOwn ? Clock : CUSTODY_ACTION_ICONS.request} title={title} message={detail}>
      {buttons}
    </Notice>
  );
}

/** On a Tool card: the user's own request, and those that they can answer. */
export function ToolRequestNotices({ tool }: { tool: Tool }) {
  const user = useCurrentUser();
  const requests = useRecordSelector((view) =>
    listRequestsForTool(view, tool.id).filter(
      (request) => request.requesterId === user.id || canMoveTool(view, user, tool),
    ),
  );
  return requests.map((request) => <ToolRequestNotice key={request.id} request={request} tool={tool} />);
}
