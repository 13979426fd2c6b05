import { DEV_COMPANY_ID, getTestLoginEmail } from '@/dev/config';
import { createDevServerServices } from '@/dev/functions/devServerServices';
import { buildSampleCompany } from '@/functions/demo/sample';
import { storeCompany } from '@/functions/demo/storeCompany';
import { createServerContext } from '@/functions/serverContext';

/** Stores the sample company with an email login for each of its people, unless it is already there. */
export async function seedDevCompany(basePort: number): Promise<void> {
  const context = createServerContext(createDevServerServices(basePort));
  if (await context.database.readSequence(DEV_COMPANY_ID)) return;
  const builder = buildSampleCompany(DEV_COMPANY_ID, Date.now(), false);
  for (const user of builder.listRecords('users'))
    builder.addEmailAddress(user.id, getTestLoginEmail(user.id));
  await storeCompany(context, builder);
}
