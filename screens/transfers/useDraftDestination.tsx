import { intersection, isEqual } from 'es-toolkit';
import { useState } from 'react';

import type { Destination } from '@/domain/custody/types';
import { useAppDispatch, useAppSelector } from '@/hooks/useInterfaceStore';
import { removeDraftTools, updateDraft } from '@/redux/slices/transferDraftSlice';

import { UnfinishedDraftSheet } from './UnfinishedDraftSheet';

const draftName = 'transfer';

/** Sets the draft's destination. `readdressSheet` asks first about tools that an earlier visit addressed elsewhere. */
export function useDraftDestination() {
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => state.transferDraft.transfer);
  const [initialDraft] = useState(draft);
  const [nextDestination, setNextDestination] = useState<Destination | null>(null);
  const hasInitialDestination = !!draft.destination && isEqual(draft.destination, initialDraft.destination);
  const earlierToolIds = hasInitialDestination ? intersection(draft.toolIds, initialDraft.toolIds) : [];

  function applyDestination(destination: Destination, removedToolIds: string[]): void {
    dispatch(removeDraftTools({ draftName, toolIds: removedToolIds }));
    dispatch(updateDraft({ draftName, destination }));
    setNextDestination(null);
  }

  /** Returns whether `destination` was set without a question. */
  function requestDestination(destination: Destination): boolean {
    const needsConfirmation = earlierToolIds.length > 0 && destination.toId !== draft.destination?.toId;
    if (needsConfirmation) setNextDestination(destination);
    else applyDestination(destination, []);
    return !needsConfirmation;
  }

  const readdressSheet = nextDestination && (
    <UnfinishedDraftSheet
      toolIds={earlierToolIds}
      destination={draft.destination}
      nextDestination={nextDestination}
      onKeepTools={() => applyDestination(nextDestination, [])}
      onRemoveTools={() => applyDestination(nextDestination, earlierToolIds)}
      onClose={() => setNextDestination(null)}
    />
  );
  return { requestDestination, readdressSheet };
}
