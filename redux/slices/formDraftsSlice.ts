import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** An open form that takes photos. Android can end the app while its camera or photo picker is open. */
export interface FormDraft {
  routeName: string;
  routeParams?: object;
  values: unknown;
  /** The photos that `writeDraftPhoto` has stored for the form. */
  photoIds: string[];
  /** True once a start of the app has reopened the screen. If no form takes the draft, the next start drops it. */
  isReopened: boolean;
}

function omitDraft(drafts: FormDraft[], routeName: string): FormDraft[] {
  return drafts.filter((draft) => draft.routeName !== routeName);
}

/** At most one draft for each route name, the most recently saved last. */
export const formDraftsSlice = createSlice({
  name: 'formDrafts',
  initialState: [] as FormDraft[],
  reducers: {
    saveFormDraft: (drafts, { payload }: PayloadAction<Omit<FormDraft, 'isReopened'>>) => [
      ...omitDraft(drafts, payload.routeName),
      { ...payload, isReopened: false },
    ],
    deleteFormDraft: (drafts, { payload: routeName }: PayloadAction<string>) => omitDraft(drafts, routeName),
    reopenFormDrafts: (drafts) =>
      drafts.filter((draft) => !draft.isReopened).map((draft) => ({ ...draft, isReopened: true })),
  },
});

export const { saveFormDraft, deleteFormDraft, reopenFormDrafts } = formDraftsSlice.actions;
