import { expect, test } from 'vitest';

import { confirmOwnAddress, requestOwnAddressCode } from '@/functions/auth/ownAddresses';
import { seedTestCompany, waitForEmail } from '@/tests/support/emulator';
import { pushOperation } from '@/tests/support/serverOperations';
import {
  createSignInServer,
  createTestEmail,
  createTestPhone,
  extractCode,
  getOutcome,
  getWrongCode,
} from '@/tests/support/signInServer';

async function openAccount(arrangeCompany = (_builder) => {}) {
  const [email, server] = [createTestEmail(), createSignInServer()];
  const company = await seedTestCompany((builder) => {
    builder.addEmailAddress('crew', email);
    arrangeCompany(builder);
  });
  const caller = { companyId: company.companyId, userId: 'crew', sessionVersion: 1 };
  return {
    email,
    server,
    company,
    async receiveCode(address) {
      await requestOwnAddressCode(server.context, caller, { ...caller, address }, 'client');
      return extractCode(server.messages.findLast(({ to }) => to === address));
    },
    confirmAddress: (address, code) =>
      confirmOwnAddress(server.context, caller, { ...caller, address, code }, 'client'),
  };
}

test('a code sent to the new address replaces or adds it, and the old address is told', async () => {
  const { email, server, receiveCode, confirmAddress } = await openAccount((builder) =>
    builder.updateRecord('users', 'crew', { emailNotificationsEnabled: false }),
  );
  const [newEmail, phone] = [createTestEmail(), await createTestPhone()];
  const code = await receiveCode(newEmail);

  expect(await getOutcome(confirmAddress(newEmail, getWrongCode(code)))).toBe('code_wrong');
  expect(await getOutcome(confirmAddress(createTestEmail(), code))).toBe('code_expired');
  await confirmAddress(newEmail, code);
  expect(await confirmAddress(phone, await receiveCode(phone))).toEqual({ email: newEmail, phone });

  expect(await getOutcome(server.signIn(email))).toBe('unknown_account');
  expect((await server.signIn(newEmail)).session.userId).toBe('crew');
  expect((await waitForEmail(email)).subject).toBe('Your Toolmuster sign-in changed');
});

test('neither a signed-out phone nor a demo visitor changes an address', async () => {
  const { company, receiveCode, confirmAddress } = await openAccount();
  const address = createTestEmail();
  const code = await receiveCode(address);
  await pushOperation(company, 'manager', 'revokeSessions', { userId: 'crew' });
  expect(await getOutcome(confirmAddress(address, code))).toBe('permission-denied');

  const demo = await openAccount((builder) =>
    builder.updateRecord('companies', builder.companyId, { isDemo: true }),
  );
  expect(await getOutcome(demo.receiveCode(address))).toBe('demo_restricted');
  expect(await getOutcome(demo.confirmAddress(address, code))).toBe('demo_restricted');
});
