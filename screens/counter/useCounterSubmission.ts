import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { listCounterEntries, selectReadyTools } from '@/domain/counter/counterList';
import { toToolLines } from '@/domain/custody/custodyState';
import { getDefaultJobsiteId } from '@/domain/custody/loanTerms';
import { findSigner } from '@/domain/signatures/signers';
import { useOperation } from '@/hooks/data/useOperation';
import { useCurrentUser, useRecordView } from '@/hooks/data/useRecords';
import { useResultToaster } from '@/hooks/data/useResultToaster';
import { useToaster } from '@/hooks/interface/useToaster';
import { useAppStore } from '@/hooks/useInterfaceStore';
import { EMPTY_COUNTER_DRAFT, updateCounterDraft } from '@/redux/slices/counterSlice';

import { formatTotals } from './formatTotals';
import { useCounterUndo } from './useCounterUndo';

export interface ConfirmationOptions {
  /** The person whose list starts next. */
  nextUserId?: string | null;
  /** Opens the signing screen also for someone who has the app. */
  opensSigning?: boolean;
}

/** Returns a function that confirms the list as a check-in at `placeId` and a transfer. */
export function useCounterSubmission(placeId: string): (options?: ConfirmationOptions) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const view = useRecordView();
  const user = useCurrentUser();
  const pushToast = useToaster();
  const pushResultToast = useResultToaster();
  const undoSubmissions = useCounterUndo();
  const [submitCheckIn] = useOperation('checkInTools');
  const [submitTransfer] = useOperation('transferTools');

  return async ({ nextUserId = null, opensSigning = false } = {}) => {
    const draft = store.getState().counter;
    const { userId } = draft;
    const entries = listCounterEntries(view, user, draft);
    const tools = selectReadyTools(entries, userId);
    const waitingIds = userId ? [] : draft.out;
    // A handheld scanner can deliver the next person's first tool before these operations are stored.
    store.dispatch(updateCounterDraft({ ...EMPTY_COUNTER_DRAFT, userId: nextUserId, out: waitingIds }));
    const [checkIn, transfer] = await Promise.all([
      tools.in.length > 0 && submitCheckIn({ placeId, lines: toToolLines(tools.in) }),
      !!userId &&
        tools.out.length > 0 &&
        submitTransfer({
          toType: 'person',
          toId: userId,
          jobsitePlaceId: getDefaultJobsiteId(view, userId),
          ...draft.terms,
          lines: toToolLines(tools.out),
        }),
    ]);
    if (checkIn === null || transfer === null) {
      store.dispatch(
        updateCounterDraft({ ...draft, in: checkIn ? [] : draft.in, out: transfer ? [] : draft.out }),
      );
      return;
    }

    const submissions = compact([checkIn, transfer]);
    const skippedCount =
      draft.in.length + draft.out.length - waitingIds.length - tools.in.length - tools.out.length;
    const text = compact([
      view.getRecord('users', userId)?.displayName,
      formatTotals(t, tools),
      skippedCount > 0 && t('transfers.batch.refused', { count: skippedCount }),
    ]).join(' · ');
    const tone = skippedCount > 0 ? 'warning' : 'success';
    const action = { label: t('common.undo'), onPress: () => undoSubmissions(submissions) };
    if (submissions.length > 0) pushResultToast(submissions, { tone, text, localText: text, action });
    else if (skippedCount > 0) pushToast({ tone, text });

    const [line] = transfer ? transfer.listWrittenRecords('transferLines') : [];
    const signer = line && findSigner(view, user, line);
    if (signer && (opensSigning || !signer.hasSignedIn))
      navigation.navigate('SignInPerson', { userId: signer.id, transferId: line.transferId });
  };
}
