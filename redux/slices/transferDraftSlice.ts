import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { difference, union } from 'es-toolkit';

import { MAX_MOVED_TOOL_COUNT } from '@/domain/custody/transferParts';
import type { Destination, LoanTerms } from '@/domain/custody/types';

export type DraftName = 'transfer' | 'checkIn';

interface ToolDraft {
  /** In the order of scanning. */
  toolIds: string[];
  destination: Destination | null;
  /** Only what the user chose for this destination. */
  terms?: Partial<LoanTerms>;
  equipmentRequestId?: string;
}

type DraftAction<Fields> = PayloadAction<{ draftName: DraftName } & Fields>;

export const EMPTY_DRAFT: ToolDraft = { toolIds: [], destination: null, equipmentRequestId: undefined };

const initialState: Record<DraftName, ToolDraft> = { transfer: EMPTY_DRAFT, checkIn: EMPTY_DRAFT };

/** The unconfirmed transfer and check-in. Like every slice, they survive a restart of the app. */
export const transferDraftSlice = createSlice({
  name: 'transferDraft',
  initialState,
  reducers: {
    addDraftTools(state, { payload }: DraftAction<{ toolIds: readonly string[] }>) {
      const draft = state[payload.draftName];
      draft.toolIds = union(draft.toolIds, payload.toolIds).slice(0, MAX_MOVED_TOOL_COUNT);
    },
    removeDraftTools(state, { payload }: DraftAction<{ toolIds: readonly string[] }>) {
      const draft = state[payload.draftName];
      draft.toolIds = difference(draft.toolIds, payload.toolIds);
    },
    updateDraft(state, { payload: { draftName, ...changes } }: DraftAction<Partial<ToolDraft>>) {
      const draft = state[draftName];
      if ('destination' in changes && changes.destination?.toId !== draft.destination?.toId)
        delete draft.terms;
      Object.assign(draft, changes);
    },
  },
});

export const { addDraftTools, removeDraftTools, updateDraft } = transferDraftSlice.actions;
