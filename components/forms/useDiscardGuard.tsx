import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';

import { useIsPhotoLoading } from './photoLoading';

/**
 * Asks before a screen with unsaved input is left. Render `discardSheet`, and call `allowLeaving` before
 * navigating away after a save.
 */
export function useDiscardGuard(hasUnsavedInput: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPhotoLoading = useIsPhotoLoading();
  const isLeavingAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput || isPhotoLoading, ({ data }) => {
    if (isLeavingAllowedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function allowLeaving(): void {
    isLeavingAllowedRef.current = true;
  }

  const discardSheet = blockedAction && (
    <ConfirmSheet
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
  return { discardSheet, allowLeaving };
}
