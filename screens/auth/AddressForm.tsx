import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';
import { Grid } from '@/components/layout/Stack';
import { addressFormSchema } from '@/domain/auth/signIn';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';
import type { CodeFlow } from '@/hooks/session/useCodeFlow';
import { useSignInOptions } from '@/hooks/useSignIn';

import { AddressField } from './AddressField';
import { AuthHeading } from './AuthHeading';
import { DemoRoleSheet } from './DemoRoleSheet';

export function AddressForm({ flow, onJoin }: { flow: CodeFlow; onJoin(): void }) {
  const { t } = useTranslation();
  const signInOptions = useSignInOptions();
  const [isChoosingDemoRole, setIsChoosingDemoRole] = useState(false);
  const { control, handleSubmit } = useValidatedForm(addressFormSchema, { address: '' });
  const sendCode = handleSubmit((values) => flow.requestCode({ type: 'signIn', ...values }));
  return (
    <>
      <AuthHeading title={t('auth.title')} />
      <AddressField control={control} name="address" error={flow.errorText} onSubmit={sendCode} />
      <Button label={t('auth.sendCode')} isLoading={flow.isSending} onPress={sendCode} />
      <Grid>
        <Button variant="secondary" isCompact label={t('auth.joinAction')} onPress={onJoin} />
        <Button
          variant="secondary"
          isCompact
          label={t('demo.explore')}
          onPress={() => setIsChoosingDemoRole(true)}
        />
      </Grid>
      {isChoosingDemoRole && (
        <DemoRoleSheet signInOptions={signInOptions} onClose={() => setIsChoosingDemoRole(false)} />
      )}
    </>
  );
}
