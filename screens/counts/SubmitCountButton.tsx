import { StackActions, useNavigation } from '@react-navigation/native';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { Grid } from '@/components/layout/Stack';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { Sheet } from '@/components/sheets/Sheet';
import { getSweepWarning } from '@/domain/counts/sweep';
import { toCountLists, type Tally } from '@/domain/counts/tally';
import { useAppDispatch } from '@/hooks/useInterfaceStore';
import { useBleStatus } from '@/hooks/useTagSweep';
import {
  discardCountDraft,
  restartSweep,
  updateCountDraft,
  type CountDraft,
} from '@/redux/slices/countDraftSlice';

import { useCountSubmission } from './useCountSubmission';

interface SubmitCountButtonProps {
  placeId: string;
  draft: CountDraft;
  tally: Tally;
}

/** Submits a count, after a warning when it may list tools as missing that are there. A failed sweep is refused. */
export function SubmitCountButton({ placeId, draft, tally }: SubmitCountButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { blocker, scanState } = useBleStatus();
  const [submitCount, isSubmitting] = useCountSubmission();
  const [isConfirming, setIsConfirming] = useState(false);

  const method = blocker && draft.sweep.durationMs === 0 ? 'scan' : draft.method;
  const hasSweepFailed = method === 'ble' && scanState === 'failed';
  const sweepWarning =
    method === 'ble' ? getSweepWarning(draft.sweep, tally.missingTools, scanState === 'scanning') : null;
  const unscannedCount = tally.missingTools.filter((tool) => method === 'scan' || !tool.bleTagId).length;
  const needsConfirmation = hasSweepFailed || sweepWarning !== null || unscannedCount > 0;

  async function submitDraft(): Promise<void> {
    setIsConfirming(false);
    const countId = await submitCount({ placeId, method, sweepWarning, ...toCountLists(tally) });
    if (!countId) return;
    if (navigation.isFocused()) navigation.dispatch(StackActions.replace('CountDetail', { countId }));
    dispatch(discardCountDraft(placeId));
  }

  function resumeCount(): void {
    setIsConfirming(false);
    if (sweepWarning === 'interrupted') dispatch(restartSweep({ placeId, now: Date.now() }));
  }

  return (
    <>
      <Button
        icon={ClipboardCheck}
        label={t('counts.submit')}
        isLoading={isSubmitting}
        onPress={needsConfirmation ? () => setIsConfirming(true) : submitDraft}
      />
      {isConfirming && hasSweepFailed && (
        <ConfirmSheet
          icon={BluetoothOff}
          tone="danger"
          title={t('counts.sweepFailed')}
          message={t('counts.sweepFailedMessage')}
          cancelLabel={t('counts.keepTrying')}
          confirmLabel={t('counts.finishByScanning')}
          onConfirm={() => dispatch(updateCountDraft({ placeId, now: Date.now(), method: 'scan' }))}
          onClose={() => setIsConfirming(false)}
        />
      )}
      {isConfirming && !hasSweepFailed && (
        <Sheet
          icon={ClipboardCheck}
          title={t('counts.submitQuestion', { count: tally.missingTools.length })}
          onClose={() => setIsConfirming(false)}
        >
          {sweepWarning && (
            <Notice
              tone="warning"
              icon={BluetoothSearching}
              title={t(`counts.sweepWarnings.${sweepWarning}.title`)}
              message={t(`counts.sweepWarnings.${sweepWarning}.message`)}
            />
          )}
          {unscannedCount > 0 && (
            <Notice tone="info" icon={ScanLine} message={t('counts.unscanned', { count: unscannedCount })} />
          )}
          <Grid>
            <Button variant="secondary" label={t('counts.submitAnyway')} onPress={submitDraft} />
            <Button label={t('counts.keepCounting')} onPress={resumeCount} />
          </Grid>
        </Sheet>
      )}
    </>
  );
}
