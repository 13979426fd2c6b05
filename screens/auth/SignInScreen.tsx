import { clearInitialURL, useLinkingURL } from 'expo-linking';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { LanguageChoice } from '@/components/forms/LanguageChoice';
import { Column } from '@/components/layout/Stack';
import { parseInviteUrl } from '@/domain/auth/inviteLinks';
import { useSignInFlow } from '@/hooks/session/useSignInFlow';
import { useSignInOptions } from '@/hooks/useSignIn';

import { AddressForm } from './AddressForm';
import { AuthLayout } from './AuthLayout';
import { CodeForm } from './CodeForm';
import { InviteForm } from './InviteForm';
import { JoinForm } from './JoinForm';

export function SignInScreen() {
  const flow = useSignInFlow(useSignInOptions());
  const inviteKey = parseInviteUrl(useLinkingURL() ?? '');
  const inviteId = inviteKey?.inviteId;
  const [dismissedInviteId, setDismissedInviteId] = useState<string>();
  const [isJoining, setIsJoining] = useState(false);

  // Otherwise the invite would open again after the next sign-out.
  useEffect(() => {
    if (inviteId) clearInitialURL();
  }, [inviteId]);

  function openForm(form: 'address' | 'join'): void {
    flow.cancelRequest();
    setDismissedInviteId(inviteId);
    setIsJoining(form === 'join');
  }

  function renderRequestForm() {
    if (inviteKey && inviteId !== dismissedInviteId)
      return <InviteForm flow={flow} inviteKey={inviteKey} onBack={() => openForm('address')} />;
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
