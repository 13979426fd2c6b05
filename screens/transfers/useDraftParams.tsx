import { isEqual } from 'es-toolkit';
import { useEffect, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';
import { AppText } from '@/components/layout/AppText';
import { Grid } from '@/components/layout/Stack';
import { Sheet } from '@/components/sheets/Sheet';
import { getDefaultWarehouse } from '@/domain/custody/destinations';
import type { Destination } from '@/domain/custody/types';
import { useCurrentUser, useRecordView } from '@/hooks/data/useRecords';
import { useAppDispatch, useAppSelector } from '@/hooks/useInterfaceStore';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { addDraftTools, EMPTY_DRAFT, updateDraft } from '@/redux/slices/transferDraftSlice';
import type { ScreenProps } from '@/screens/routes';

import { CUSTODY_ACTION_ICONS } from './custodyIcons';

const draftName = 'transfer';

/**
 * Moves the route's parameters into the draft. If the draft has other tools, returns a sheet that asks first:
 * merging silently would send them to someone else, and replacing silently would lose them.
 */
export function useDraftParams({ navigation, route }: ScreenProps<'Transfer'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const view = useRecordView();
  const user = useCurrentUser();
  const draftToolIds = useAppSelector((state) => state.transferDraft.transfer.toolIds);
  const prefilledToolIdsRef = useRef<string[]>([]);
  const { toolIds, toUserId, isReturn } = route.params ?? {};
  const hasParams = !!(toolIds ?? toUserId ?? isReturn);
  const needsConfirmation = hasParams && draftToolIds.some((toolId) => !toolIds?.includes(toolId));

  function clearParams(): void {
    navigation.replaceParams({});
  }

  const applyParams = useLatestCallback((mode: 'merge' | 'replace') => {
    const warehouse = isReturn ? getDefaultWarehouse(view, user) : null;
    const destination: Destination | null = toUserId ? { toType: 'person', toId: toUserId } : warehouse;
    if (mode === 'replace') dispatch(updateDraft({ draftName, ...EMPTY_DRAFT }));
    if (destination) dispatch(updateDraft({ draftName, destination }));
    if (toolIds && draftToolIds.length === 0) prefilledToolIdsRef.current = toolIds;
    if (toolIds) dispatch(addDraftTools({ draftName, toolIds }));
    clearParams();
  });

  // A draft to which the user added no tool has no work to keep, and would leak into the next transfer.
  const discardUneditedDraft = useLatestCallback(() => {
    if (isEqual(draftToolIds, prefilledToolIdsRef.current))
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
    <Sheet
      title={t('transfers.draft.unfinishedTitle')}
      icon={CUSTODY_ACTION_ICONS.transfer}
      tone="warning"
      onClose={clearParams}
    >
      <AppText>{t('transfers.draft.unfinishedMessage', { count: draftToolIds.length })}</AppText>
      <Grid>
        <Button
          variant="secondary"
          label={t('transfers.draft.replace')}
          onPress={() => applyParams('replace')}
        />
        <Button label={t('transfers.draft.merge')} onPress={() => applyParams('merge')} />
      </Grid>
    </Sheet>
  );
}
