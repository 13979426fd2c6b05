import { useKeepAwake } from 'expo-keep-awake';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { QrLabel } from '@/components/cards/QrLabel';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { Screen } from '@/components/layout/Screen';
import { Grid } from '@/components/layout/Stack';
import { spacing } from '@/components/theme/tokens';
import { getDestinationName } from '@/domain/custody/destinations';
import { formatHandoverCodes } from '@/domain/custody/handoverCode';
import { groupInOrder } from '@/domain/pools/unitGroups';
import { useRecordView } from '@/hooks/data/useRecords';
import type { ScreenProps } from '@/screens/routes';
import { SignInPersonButton } from '@/screens/signatures/SignInPersonButton';

import { useTransferGroup } from './useTransferGroup';

const MAX_CODE_SIZE = 340;
/** The page gutter, the card's padding and the quiet zone, on both sides. */
const HORIZONTAL_MARGIN = 6 * spacing.gutter;

/** Shows the pending lines of a transfer as QR codes, for a receiver whose phone has no signal. */
export function HandoverCodeScreen({ navigation, route }: ScreenProps<'HandoverCode'>) {
  const { t } = useTranslation();
  const view = useRecordView();
  const { width } = useWindowDimensions();
  const { transferId } = route.params;
  const group = useTransferGroup(transferId);
  const [advanceCount, setAdvanceCount] = useState(0);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  if (!group) {
    return (
      <Screen title={t('handover.title')}>
        <EmptyState icon={CircleX} tone="danger" title={t('handover.failedTitle')}>
          <Button
            variant="secondary"
            label={t('handover.seeCause')}
            onPress={() => navigation.replace('SyncQueue')}
          />
        </EmptyState>
      </Screen>
    );
  }

  const pendingLines = group.lines.filter((line) => line.state === 'pending');
  const codes = groupInOrder(pendingLines, (line) => line.transferId).flatMap(([, lines]) =>
    formatHandoverCodes(view, lines),
  );
  const codeIndex = advanceCount % codes.length;
  const code = codes[codeIndex];
  const hasPages = codes.length > 1;
  const subtitle = hasPages
    ? t('handover.page', { number: codeIndex + 1, total: codes.length })
    : t('transfers.toolCount', { count: pendingLines.length });
  return (
    <Screen
      title={t('handover.title')}
      subtitle={code && subtitle}
      footer={
        <Grid>
          <Button
            variant={hasPages ? 'secondary' : 'primary'}
            label={t('common.done')}
            onPress={navigation.goBack}
          />
          {hasPages && (
            <Button label={t('handover.nextCode')} onPress={() => setAdvanceCount(advanceCount + 1)} />
          )}
        </Grid>
      }
    >
      {code ? (
        <QrLabel
          text={code}
          title={t('transfers.toName', { name: getDestinationName(view, group) })}
          subtitle={t('handover.instructions')}
          size={Math.min(MAX_CODE_SIZE, width - HORIZONTAL_MARGIN)}
        />
      ) : (
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title={t('handover.answeredTitle')}
          message={t('handover.answeredHint')}
        >
          <Button
            variant="secondary"
            label={t('inbox.review')}
            onPress={() => navigation.replace('TransferDetail', { transferId })}
          />
        </EmptyState>
      )}
      <SignInPersonButton transferId={transferId} />
      {!!pendingLines[0]?.sequenceNumber && <Notice tone="success" message={t('handover.confirmed')} />}
    </Screen>
  );
}
