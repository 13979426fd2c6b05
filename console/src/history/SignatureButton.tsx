import { Button, Paper, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { Signature } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { colors } from '@/components/theme/tokens';
import { Dialog } from '@/console/src/components/Dialog';
import { LoadingState } from '@/console/src/components/LoadingState';
import { Notice } from '@/console/src/components/Notice';
import { useDialog } from '@/console/src/hooks/useDialog';
import { useServices } from '@/console/src/hooks/useServices';
import { decodeStrokes, SIGNATURE_HEIGHT, SIGNATURE_WIDTH } from '@/domain/signatures/strokes';
import type { ToolEvent } from '@/domain/tools/types';
import { useCurrentUser, useRecord } from '@/hooks/data/useRecords';
import { formatStrokePath } from '@/lib/formatStrokePath';

function SignatureImage({ signatureId, label }: { signatureId: string; label: string }) {
  const { t } = useTranslation();
  const { backend } = useServices();
  const { companyId, id: userId } = useCurrentUser();
  const recentSignature = useRecord('signatures', signatureId);
  const { data, isError } = useQuery({
    queryKey: ['signature', companyId, userId, signatureId],
    queryFn: () => backend.fetchRecord(companyId, 'signatures', signatureId),
    enabled: !recentSignature,
    retry: false,
    gcTime: 0,
  });
  const signature = recentSignature ?? data;
  if (signature === undefined)
    return isError ? <Notice tone="warning" text={t('console.history.offline')} /> : <LoadingState />;
  if (!signature?.points.length) return <Notice tone="info" text={t('errors.not_found')} />;
  return (
    <Paper withBorder bg={colors.page}>
      <svg role="img" aria-label={label} viewBox={`0 0 ${SIGNATURE_WIDTH} ${SIGNATURE_HEIGHT}`}>
        <path
          d={decodeStrokes(signature.points).map(formatStrokePath).join('')}
          fill="none"
          stroke={colors.navy}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </svg>
    </Paper>
  );
}

/** Says on whose phone a decision was signed, and opens the signature. */
export function SignatureButton({ event, signatureId }: { event: ToolEvent; signatureId: string }) {
  const { t } = useTranslation();
  const [dialog, openDialog] = useDialog();
  const witness = useRecord('users', event.witnessUserId);
  const label = t('signatures.imageLabel', { name: useRecord('users', event.userId)?.displayName });
  const openSignature = () =>
    openDialog((props) => (
      <Dialog title={label} {...props}>
        <SignatureImage signatureId={signatureId} label={label} />
      </Dialog>
    ));
  return (
    <>
      <Text size="sm">{t('signatures.witness', { name: witness?.displayName })}</Text>
      <Button
        variant="default"
        size="xs"
        mt={6}
        leftSection={<Signature size={16} />}
        onClick={openSignature}
      >
        {t('signatures.show')}
      </Button>
      {dialog}
    </>
  );
}
