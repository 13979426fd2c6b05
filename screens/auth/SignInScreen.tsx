import { useState } from 'react';

import { AddressForm } from './AddressForm';
import { AuthLayout } from './AuthLayout';
import { CodeForm } from './CodeForm';

export function SignInScreen() {
  const [address, setAddress] = useState<string | null>(null);
  return (
    <AuthLayout>
      {address ? (
        <CodeForm address={address} onChangeAddress={() => setAddress(null)} />
      ) : (
        <AddressForm onCodeSent={setAddress} />
      )}
    </AuthLayout>
  );
}
