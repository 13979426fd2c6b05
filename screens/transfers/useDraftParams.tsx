import { difference, isEqual } from 'es-toolkit';
import { useEffect, useLayoutEffect, useRef } from 'react';

import { getDefaultWarehouse } from '@/domain/custody/destinations';
import type { Destination } from '@/domain/custody/types';
import { toToolKeys } from '@/domain/pools/toolKeys';
import { useCurrentUser, useRecordView } from '@/hooks/data/useRecords';
import { useAppDispatch, useAppSelector } from '@/hooks/useInterfaceStore';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { addDraftTools, EMPTY_DRAFT, updateDraft } from '@/redux/slices/transferDraftSlice';
import type { ScreenProps } from '@/screens/routes';

import { UnfinishedDraftSheet } from './UnfinishedDraftSheet';

const draftName = 'transfer';

/** Moves the route's parameters into the draft. If the draft has other tools, returns a sheet that asks first. */
export function useDraftParams({ navigation, route }: ScreenProps<'Transfer'>) {
  const dispatch = useAppDispatch();
  const view = useRecordView();
  const user = useCurrentUser();
  const draft = useAppSelector((state) => state.transferDraft.transfer);
  const prefilledToolIdsRef = useRef<string[]>([]);
  const { toUserId, isReturn, equipmentRequestId } = route.params ?? {};
  const toolIds = route.params?.toolIds && toToolKeys(view, route.params.toolIds);
  const hasParams = !!(toolIds ?? toUserId ?? isReturn);
  const earlierToolIds = difference(draft.toolIds, toolIds ?? []);
  const needsConfirmation = hasParams && earlierToolIds.length > 0;
  const warehouse = isReturn ? getDefaultWarehouse(view, user) : null;
  const destination: Destination | null = toUserId ? { toType: 'person', toId: toUserId } : warehouse;

  function clearParams(): void {
    navigation.replaceParams({});
  }

  const applyParams = useLatestCallback((mode: 'merge' | 'replace') => {
    if (mode === 'replace') dispatch(updateDraft({ draftName, ...EMPTY_DRAFT }));
    if (destination) dispatch(updateDraft({ draftName, destination, equipmentRequestId }));
    if (toolIds && draft.toolIds.length === 0) prefilledToolIdsRef.current = toolIds;
    if (toolIds) dispatch(addDraftTools({ draftName, toolIds }));
    clearParams();
  });

  // A draft to which the user added no tool has no work to keep, and would leak into the next transfer.
  const discardUneditedDraft = useLatestCallback(() => {
    if (isEqual(draft.toolIds, prefilledToolIdsRef.current))
      dispatch(updateDraft({ draftName, ...EMPTY_DRAFT }));
  });
  useLayoutEffect(() => {
    discardUneditedDraft();
    return navigation.addListener('beforeRemove', discardUneditedDraft);
  }, [discardUneditedDraft, navigation]);

  useEffect(() => {
    if (hasParams && !needsConfirmation) applyParams('replace');
  }, [applyParams, hasParams, needsConfirmation]);

  if (!needsConfirmation) return null;
  return (
    <UnfinishedDraftSheet
      toolIds={earlierToolIds}
      destination={draft.destination}
      nextDestination={destination}
      onKeepTools={() => applyParams('merge')}
      onRemoveTools={() => applyParams('replace')}
      onClose={clearParams}
    />
  );
}
