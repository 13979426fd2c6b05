import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/cards/ListCard';
import { LoadingState } from '@/components/feedback/LoadingState';
import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { AppText } from '@/components/layout/AppText';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { addressFormSchema } from '@/domain/auth/signIn';
import { isEmailAddress } from '@/domain/people/addresses';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';
import { useOwnAddresses, useOwnAddressFlow } from '@/hooks/session/useOwnAddresses';
import { useServices } from '@/hooks/useServices';
import { AddressField } from '@/screens/auth/AddressField';
import { CodeForm } from '@/screens/auth/CodeForm';
import type { ScreenProps } from '@/screens/routes';

function CurrentAddresses() {
  const { t } = useTranslation();
  const { addresses, errorText, refetch } = useOwnAddresses(useServices().backend);
  if (addresses)
    return addresses.map((address) => (
      <ListCard key={address} icon={isEmailAddress(address) ? Mail : Smartphone} title={address} />
    ));
  if (!errorText) return <LoadingState />;
  return (
    <Notice tone="warning" message={errorText}>
      <Button variant="secondary" isCompact label={t('common.tryAgain')} onPress={refetch} />
    </Notice>
  );
}

export function OwnAddressScreen({ navigation }: ScreenProps<'OwnAddress'>) {
  const { t } = useTranslation();
  const flow = useOwnAddressFlow(useServices().backend, () => navigation.isFocused() && navigation.goBack());
  const { control, handleSubmit } = useValidatedForm(addressFormSchema, { address: '' });
  const sendCode = handleSubmit((values) => flow.requestCode({ type: 'ownAddress', ...values }));
  if (flow.sentRequest)
    return (
      <Screen title={t('ownAddress.title')}>
        <CodeForm flow={flow} request={flow.sentRequest} />
      </Screen>
    );
  return (
    <Screen
      title={t('ownAddress.title')}
      footer={<Button label={t('auth.sendCode')} isLoading={flow.isSending} onPress={sendCode} />}
    >
      <Section title={t('ownAddress.current')}>
        <CurrentAddresses />
      </Section>
      <Section title={t('ownAddress.change')}>
        <AppText>{t('ownAddress.hint')}</AppText>
        <AddressField
          control={control}
          name="address"
          label={t('ownAddress.label')}
          error={flow.errorText}
          onSubmit={sendCode}
        />
      </Section>
    </Screen>
  );
}
