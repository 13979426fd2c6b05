import { useTranslation } from 'react-i18next';

import { Section } from '@/components/layout/Section';
import { listWaitingSigners } from '@/domain/signatures/signers';
import { useCurrentUser, useRecordSelector } from '@/hooks/data/useRecords';

import { SignerCard } from './SignerCard';

/** The receivers who have no Inbox of their own. */
export function WaitingSignersSection() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const signers = useRecordSelector((view) =>
    listWaitingSigners(view, user).filter((signer) => !signer.hasSignedIn),
  );
  if (signers.length === 0) return null;
  return (
    <Section title={t('signatures.waiting')} count={signers.length}>
      {signers.map((signer) => (
        <SignerCard key={signer.id} signer={signer} />
      ))}
    </Section>
  );
}
