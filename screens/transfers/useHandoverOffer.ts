import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { use } from 'react';
import { useTranslation } from 'react-i18next';

import { getDestinationName } from '@/domain/custody/destinations';
import { findSigner } from '@/domain/signatures/signers';
import { useCurrentUser, useRecordView } from '@/hooks/data/useRecords';
import { useSyncClient } from '@/hooks/data/useSyncClient';
import { useToaster } from '@/hooks/interface/useToaster';
import type { Submission } from '@/sync/Submitter';

/**
 * Returns a function that opens the code of a pending transfer unless the server confirms it in time. A user who has
 * gone to another screen meanwhile gets a button instead. It works after the calling screen has closed.
 * A receiver who has never signed in cannot scan a code, and signs in person.
 */
export function useHandoverOffer(): (submission: Submission) => Promise<void> {
  const { t } = useTranslation();
  const navigationContainer = use(NavigationContainerRefContext);
  const client = useSyncClient();
  const view = useRecordView();
  const user = useCurrentUser();
  const pushToast = useToaster();

  return async (submission) => {
    const [firstLine] = submission.listWrittenRecords('transferLines');
    const receiver = view.getRecord('users', firstLine?.receiverUserId);
    if (firstLine && receiver && !receiver.hasSignedIn) {
      const params = { userId: receiver.id, transferId: firstLine.transferId };
      if (findSigner(view, user, firstLine))
        navigationContainer?.dispatch(StackActions.push('SignInPerson', params));
      return;
    }
    const routeKey = navigationContainer?.getCurrentRoute()?.key;
    const { status } = await client.waitForConfirmation(submission);
    const line = submission
      .listWrittenRecords('transferLines')
      .find(({ id }) => view.getRecord('transferLines', id)?.state === 'pending');
    if (status !== 'unconfirmed' || !line) return;
    const openCode = () =>
      navigationContainer?.dispatch(StackActions.push('HandoverCode', { transferId: line.transferId }));
    if (navigationContainer?.getCurrentRoute()?.key === routeKey) return openCode();
    pushToast({
      tone: 'info',
      text: t('handover.unconfirmed', { name: getDestinationName(view, line) }),
      action: { label: t('handover.showCode'), onPress: openCode },
    });
  };
}
