import SignatureIcon from 'lucide-react-native/icons/signature';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { RestorationState } from '@/components/feedback/RestorationState';
import { Button } from '@/components/forms/Button';
import { AppText } from '@/components/layout/AppText';
import { Sheet } from '@/components/sheets/Sheet';
import { canReadRecord } from '@/domain/registry/visibility';
import { decodeStrokes } from '@/domain/signatures/strokes';
import type { ToolEvent } from '@/domain/tools/types';
import { useCurrentUser, useRecord } from '@/hooks/data/useRecords';
import { useRestoredRecord } from '@/hooks/useRestoredRecord';
import { formatDateTime } from '@/lib/formatTime';

import { SignatureDrawing } from './SignatureDrawing';

function StoredSignature({ signatureId, label }: { signatureId: string; label: string }) {
  const { t } = useTranslation();
  const [signature, restoration] = useRestoredRecord('signatures', signatureId);
  if (!signature) return <RestorationState {...restoration} />;
  if (signature.points.length === 0) return <Notice tone="info" message={t('signatures.notKept')} />;
  return <SignatureDrawing strokes={decodeStrokes(signature.points)} aria-label={label} />;
}

/** Says on whose phone a decision was signed, and shows the signature to those who may read it. */
export function EventSignature({ event, signatureId }: { event: ToolEvent; signatureId: string }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const signer = useRecord('users', event.userId);
  const witness = useRecord('users', event.witnessUserId);
  const [isOpen, setIsOpen] = useState(false);
  const witnessText = t('signatures.witness', { name: witness?.displayName });
  const label = t('signatures.imageLabel', { name: signer?.displayName });
  // An event has the `userId` of its signature.
  const isReadable = canReadRecord(user, 'signatures', event) && !signer?.erasureScope;
  return (
    <>
      <AppText>{witnessText}</AppText>
      {isReadable && (
        <Button
          variant="secondary"
          isCompact
          icon={SignatureIcon}
          label={t('signatures.show')}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isReadable && isOpen && (
        <Sheet
          title={label}
          subtitle={`${witnessText} · ${formatDateTime(t, event.occurredAt)}`}
          onClose={() => setIsOpen(false)}
        >
          <StoredSignature signatureId={signatureId} label={label} />
        </Sheet>
      )}
    </>
  );
}
