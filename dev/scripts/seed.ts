import { DEV_COMPANY_ID, getTestLoginEmail } from '@/dev/config';
import { createDevServerServices } from '@/dev/functions/devServerServices';
import { buildSampleCompany } from '@/functions/demo/sample';
import { storeCompany } from '@/functions/demo/storeCompany';
import { listOutdatedCompanies } from '@/functions/migrations';
import { migrateCompany } from '@/functions/migrations/migrateCompany';
import { createServerContext } from '@/functions/serverContext';

/** (202) 555-0100, the start of a range that is reserved for fiction. */
const FIRST_TEST_PHONE_NUMBER = 1_202_555_0100;

/** Stores the sample company with an email and a phone login for each app user, unless it is already there. */
export async function seedDevCompany(basePort: number): Promise<void> {
  const context = createServerContext(createDevServerServices(basePort));
  if (await context.database.readSequence(DEV_COMPANY_ID)) return;
  const builder = buildSampleCompany(DEV_COMPANY_ID, Date.now(), false);
  const users = builder.listRecords('users').filter((user) => user.hasSignedIn);
  users.forEach(({ id }, index) => {
    builder.addContact(id, { email: getTestLoginEmail(id), phone: `+${FIRST_TEST_PHONE_NUMBER + index}` });
  });
  await storeCompany(context, builder);
}

/** Migrates the data of an earlier run. In production a schedule does that, which the emulator never fires. */
export async function migrateDevData(basePort: number): Promise<void> {
  const context = createServerContext(createDevServerServices(basePort));
  for (const { id } of await listOutdatedCompanies(context)) await migrateCompany(context, id);
}
