import { mapValues } from 'es-toolkit';

import type { FormDraft } from './slices/formDraftsSlice';
import type { InterfaceState } from './store';

/** Release 1.0.0 stored `reportDraft` and `pendingCapture` in place of `formDrafts`. */
interface StoredInterfaceState extends Partial<InterfaceState> {
  reportDraft?: { toolId: string; status: string; photoIds: string[] } | null;
  pendingCapture?: Omit<FormDraft, 'photoIds'> | null;
}

/** Converts the slices of earlier releases. A stored current slice takes precedence over those it replaces. */
export function migrateInterfaceState({
  reportDraft,
  pendingCapture,
  signedOutDrafts,
  ...slices
}: StoredInterfaceState): Partial<InterfaceState> {
  const formDrafts: FormDraft[] = [];
  if (reportDraft) {
    const { toolId, ...values } = reportDraft;
    const routeParams = { toolId, status: values.status };
    formDrafts.push({
      routeName: 'ReportTool',
      routeParams,
      values,
      photoIds: values.photoIds,
      isReopened: false,
    });
  }
  if (pendingCapture) formDrafts.push({ ...pendingCapture, photoIds: [] });
  return {
    formDrafts,
    ...slices,
    ...(signedOutDrafts && { signedOutDrafts: mapValues(signedOutDrafts, migrateInterfaceState) }),
  };
}
