import { useNavigation } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { useEffect } from 'react';

import { useAppStore } from '@/hooks/useInterfaceStore';
import { useServices } from '@/hooks/useServices';
import { setReportDraft } from '@/redux/slices/reportDraftSlice';
import { deleteDraftPhotos } from '@/services/media/draftPhotos';

/**
 * Reopens the report that was open when the app ended, and deletes the draft once its screen leaves the stack.
 * The screen's own unmounting cannot do that, because a destroyed activity unmounts it too.
 */
export function ReportDraftLifecycle(): null {
  const navigation = useNavigation();
  const store = useAppStore();
  const { fileStore } = useServices();

  useEffect(() => {
    function deleteDraft(): void {
      store.dispatch(setReportDraft(null));
      // The next start deletes any file that remains.
      deleteDraftPhotos(fileStore).catch(noop);
    }

    let wasOpen = false;
    const unsubscribe = navigation.addListener('state', ({ data: { state } }) => {
      const isOpen = state?.routes.some((route) => route.name === 'ReportTool') ?? wasOpen;
      if (wasOpen && !isOpen) deleteDraft();
      wasOpen = isOpen;
    });
    const draft = store.getState().reportDraft;
    if (draft) navigation.navigate('ReportTool', { toolId: draft.toolId, status: draft.status });
    else deleteDraft();
    return unsubscribe;
  }, [fileStore, navigation, store]);

  return null;
}
