import { useNavigation } from '@react-navigation/native';
import SignatureIcon from 'lucide-react-native/icons/signature';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/cards/ListCard';
import type { User } from '@/domain/people/types';
import { listUnsignedLines } from '@/domain/signatures/signers';
import { useRecordSelector } from '@/hooks/data/useRecords';

/** Opens the signing screen with every line that is pending for `signer`. */
export function SignerCard({ signer }: { signer: User }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useRecordSelector((view) => listUnsignedLines(view, signer.id).length);
  return (
    <ListCard
      icon={SignatureIcon}
      tone="warning"
      title={signer.displayName}
      subtitle={t('transfers.toolCount', { count })}
      onPress={() => navigation.navigate('SignInPerson', { userId: signer.id })}
    />
  );
}
