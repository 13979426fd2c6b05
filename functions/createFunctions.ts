import { createAuthFunctions } from './auth';
import { createCustodyFunctions } from './custody';
import { createDemoFunctions } from './demo';
import { createEmailFunctions } from './email';
import { createMediaFunctions } from './media';
import { createServerContext, type ServerServices } from './serverContext';
import { createSyncFunctions } from './sync';

/** Returns every Cloud Function, keyed by its deployed name. */
export function createFunctions(services: ServerServices) {
  const context = createServerContext(services);
  return {
    ...createAuthFunctions(context),
    ...createCustodyFunctions(context),
    ...createDemoFunctions(context),
    ...createEmailFunctions(context),
    ...createMediaFunctions(context),
    ...createSyncFunctions(context),
  };
}
