import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { LanguageChoice } from '@/components/forms/LanguageChoice';
import { Column } from '@/components/layout/Stack';
import type { InviteKey } from '@/domain/auth/inviteLinks';
import { useSignInFlow } from '@/hooks/session/useSignInFlow';
import { useSignInOptions } from '@/hooks/useSignIn';

import { AddressForm } from './AddressForm';
import { AuthLayout } from './AuthLayout';
import { CodeForm } from './CodeForm';
import { InviteForm } from './InviteForm';
import { JoinForm } from './JoinForm';

interface SignInScreenProps {
  inviteKey: InviteKey | null;
  onCloseInvite(): void;
}

export function SignInScreen({ inviteKey, onCloseInvite }: SignInScreenProps) {
  const options = useSignInOptions();
  const flow = useSignInFlow({
    ...options,
    onSignedIn(session) {
      onCloseInvite();
      options.onSignedIn(session);
    },
  });
  const [isJoining, setIsJoining] = useState(false);

  function openForm(form: 'address' | 'join'): void {
    flow.cancelRequest();
    onCloseInvite();
    setIsJoining(form === 'join');
  }

  function renderRequestForm() {
    if (inviteKey) return <InviteForm flow={flow} inviteKey={inviteKey} onBack={() => openForm('address')} />;
    if (isJoining) return <JoinForm flow={flow} onBack={() => openForm('address')} />;
    return <AddressForm flow={flow} onJoin={() => openForm('join')} />;
  }

  return (
    <AuthLayout>
      {/* The form stays mounted, so that going back from the code keeps what was typed. */}
      <Column gap="md" style={flow.sentRequest && styles.hidden}>
        {renderRequestForm()}
        <Column style={styles.language}>
          <LanguageChoice />
        </Column>
      </Column>
      {flow.sentRequest && <CodeForm flow={flow} request={flow.sentRequest} />}
    </AuthLayout>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' }, language: { alignItems: 'center' } });
