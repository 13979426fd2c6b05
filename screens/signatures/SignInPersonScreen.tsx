import { omit } from 'es-toolkit';
import { useKeepAwake } from 'expo-keep-awake';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Button } from '@/components/forms/Button';
import { AppText } from '@/components/layout/AppText';
import { CardList } from '@/components/layout/CardList';
import { LocaleProvider } from '@/components/layout/LocaleProvider';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { Screen } from '@/components/layout/Screen';
import { Column } from '@/components/layout/Stack';
import { MAX_TRANSFER_LINE_COUNT } from '@/domain/custody/custodyState';
import { groupPoolLines } from '@/domain/custody/lineSelection';
import type { RejectReason, TransferLine } from '@/domain/custody/types';
import type { User } from '@/domain/people/types';
import { previewDecisions, toSignedDecisions } from '@/domain/signatures/signedDecisions';
import { listUnsignedLines } from '@/domain/signatures/signers';
import { listLineTools } from '@/domain/warnings/handoverWarnings';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecord, useRecordSelector } from '@/hooks/data/useRecords';
import { useSheetSubject } from '@/hooks/data/useSheetSubject';
import { useUnitCountQuestion } from '@/screens/pools/useUnitCountQuestion';
import type { ScreenProps } from '@/screens/routes';
import { RejectSheet } from '@/screens/transfers/RejectSheet';
import { useAudibleWarnings } from '@/screens/warnings/useWarnings';
import { WarningNotices } from '@/screens/warnings/WarningNotices';

import { SignatureForm } from './SignatureForm';
import { SignedLineCard } from './SignedLineCard';

function SigningSteps({
  navigation,
  route,
  signer,
  resultText,
}: ScreenProps<'SignInPerson'> & { signer: User; resultText: string }) {
  const { t } = useTranslation();
  const { transferId } = route.params;
  const [signTransferLines, isSubmitting] = useOperation('signTransferLines');
  const unsignedLines = useRecordSelector((view) =>
    listUnsignedLines(view, signer.id).filter((line) => !transferId || line.transferId === transferId),
  );
  // Nobody signs for a tool that arrived after they checked the list.
  const [shownLineIds] = useState(
    () => new Set(unsignedLines.slice(0, MAX_TRANSFER_LINE_COUNT).map(({ id }) => id)),
  );
  const [reasonsByLineId, setReasonsByLineId] = useState<Record<string, RejectReason>>({});
  const lines = previewDecisions(
    unsignedLines.filter(({ id }) => shownLineIds.has(id)),
    reasonsByLineId,
  );
  const [linesToReject, setLinesToReject] = useSheetSubject<TransferLine[]>((subjectLines, view) =>
    subjectLines.every(({ id }) => view.getRecord('transferLines', id)?.state === 'pending'),
  );
  const { askUnitCount, unitCountSheet } = useUnitCountQuestion();
  const acceptedLines = lines.filter((line) => line.state === 'accepted');
  const acceptedCount = acceptedLines.length;
  const rejectedCount = lines.length - acceptedCount;
  const warnings = useAudibleWarnings((view) => listLineTools(view, acceptedLines));

  function getConfirmLabel(): string {
    if (rejectedCount === 0) return t('signatures.accept', { count: acceptedCount });
    if (acceptedCount === 0) return t('transfers.confirmReject', { count: rejectedCount });
    return t('signatures.acceptAndReject', { acceptedCount, rejectedCount });
  }

  async function submitSignature(points: number[]): Promise<boolean> {
    const payload = { userId: signer.id, points, ...toSignedDecisions(lines) };
    return !!(await signTransferLines(payload, { successText: resultText, localText: resultText }));
  }

  return (
    <Screen
      title={t('signatures.title')}
      subtitle={signer.displayName}
      isScrollable={false}
      footer={
        lines.length > 0 || isSubmitting ? (
          <SignatureForm
            confirmLabel={getConfirmLabel()}
            hasOtherInput={rejectedCount > 0}
            isSubmitting={isSubmitting}
            onSubmit={submitSignature}
          />
        ) : (
          <Button label={t('common.done')} onPress={navigation.goBack} />
        )
      }
    >
      <CardList
        data={groupPoolLines(lines)}
        ListHeaderComponent={
          lines.length > 0 ? (
            <Column>
              <WarningNotices warnings={warnings} namesTools />
              <AppText>{t('signatures.instructions')}</AppText>
            </Column>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title={t('signatures.emptyTitle')}
            message={t('signatures.emptyHint')}
          />
        }
        renderItem={({ item: group }) => (
          <SignedLineCard
            line={group.line}
            quantity={group.lines.length}
            onAccept={() =>
              setReasonsByLineId(
                omit(
                  reasonsByLineId,
                  group.lines.map(({ id }) => id),
                ),
              )
            }
            onReject={() =>
              askUnitCount({
                poolId: group.line.poolId,
                maximum: group.lines.length,
                action: 'reject',
                onConfirm: (quantity) => setLinesToReject(group.lines.slice(-quantity)),
              })
            }
          />
        )}
      />
      {unitCountSheet}
      {linesToReject && (
        <RejectSheet
          toolIds={linesToReject.map((line) => line.toolId)}
          onReject={async (reason) => {
            setReasonsByLineId({
              ...reasonsByLineId,
              ...Object.fromEntries(linesToReject.map(({ id }) => [id, reason])),
            });
            setLinesToReject(null);
            // The signature submits the rejection.
            return null;
          }}
          onClose={() => setLinesToReject(null)}
        />
      )}
    </Screen>
  );
}

/** The receiver holds the phone, so the screen is in their language. The result is in that of the phone's user. */
export function SignInPersonScreen({ navigation, route }: ScreenProps<'SignInPerson'>) {
  const { t } = useTranslation();
  const signer = useRecord('users', route.params.userId);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  // On iOS, a stroke to the right would otherwise swipe back.
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);
  if (!signer) return <MissingRecordScreen title={t('signatures.action')} />;
  return (
    <LocaleProvider locale={signer.locale}>
      <SigningSteps
        navigation={navigation}
        route={route}
        signer={signer}
        resultText={t('signatures.signed', { name: signer.displayName })}
      />
    </LocaleProvider>
  );
}
