import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';
import { getUnusableToolError } from '@/domain/custody/custodyChecks';
import { getDefaultWarehouse } from '@/domain/custody/destinations';
import { useCurrentUser, useRecordSelector } from '@/hooks/data/useRecords';
import { useAppDispatch, useAppSelector } from '@/hooks/useInterfaceStore';
import { useLastChoice } from '@/hooks/useLastChoice';
import { EMPTY_DRAFT, updateDraft } from '@/redux/slices/transferDraftSlice';
import type { ScreenProps } from '@/screens/routes';

import { DestinationBar } from './DestinationBar';
import { ToolDraftScreen } from './ToolDraftScreen';
import { useToolMoves } from './useToolMoves';
import { WarehousePickerSheet } from './WarehousePickerSheet';

export function CheckInScreen({ navigation }: ScreenProps<'CheckIn'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const draftToolCount = useAppSelector((state) => state.transferDraft.checkIn.toolIds.length);
  const { checkInTools, isSubmitting } = useToolMoves({ listedCount: draftToolCount, onStored: closeDraft });
  const [lastPlaceId, setLastPlaceId] = useLastChoice('checkInPlace', 'places');
  const placeId = useRecordSelector((view) => lastPlaceId ?? getDefaultWarehouse(view, user)?.toId);
  const [isChoosing, setIsChoosing] = useState(false);

  function closeDraft(): void {
    dispatch(updateDraft({ draftName: 'checkIn', ...EMPTY_DRAFT }));
    navigation.goBack();
  }

  return (
    <ToolDraftScreen
      draftName="checkIn"
      title={t('transfers.checkInTitle')}
      isPaused={isChoosing}
      destinationBar={
        !!placeId && (
          <DestinationBar
            destination={{ toType: 'warehouse', toId: placeId }}
            onPress={() => setIsChoosing(true)}
          />
        )
      }
      getToolError={getUnusableToolError}
      renderFooter={(tools) => (
        <Button
          icon={Check}
          label={t('transfers.draft.confirmCheckIn')}
          isDisabled={tools.length === 0}
          isLoading={isSubmitting}
          onPress={() => (placeId ? checkInTools(tools, placeId) : setIsChoosing(true))}
        />
      )}
    >
      {isChoosing && (
        <WarehousePickerSheet
          selectedId={placeId}
          onSelect={setLastPlaceId}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </ToolDraftScreen>
  );
}
