import { useNavigation } from '@react-navigation/native';
import SignatureIcon from 'lucide-react-native/icons/signature';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { getSigningError } from '@/domain/signatures/signers';
import { useCurrentUser, useRecord, useRecordQuery } from '@/hooks/data/useRecords';

/** Lets the receiver of a pending transfer sign on this phone, or says where one without the app can. */
export function SignInPersonButton({ transferId }: { transferId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const line = useRecordQuery('transferLines', 'transferId', transferId).find(
    ({ state }) => state === 'pending',
  );
  const receiver = useRecord('users', line?.receiverUserId);
  if (!receiver) return null;
  if (getSigningError(user, receiver))
    return (
      !receiver.hasSignedIn && (
        <Notice tone="info" message={t('signatures.needsWitness', { name: receiver.displayName })} />
      )
    );
  return (
    <Button
      variant="secondary"
      isCompact
      icon={SignatureIcon}
      label={t('signatures.action')}
      onPress={() => navigation.navigate('SignInPerson', { userId: receiver.id, transferId })}
    />
  );
}
