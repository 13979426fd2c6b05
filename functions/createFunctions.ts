import { createAuthFunctions } from './auth';
import { createCustodyFunctions } from './custody';
import { createDeliveryFunctions } from './delivery';
import { createDemoFunctions } from './demo';
import { createDetectionFunctions } from './detections';
import { createDigestFunctions } from './digest';
import { createErasureFunctions } from './erasure';
import { createMediaFunctions } from './media';
import { createMigrationFunctions } from './migrations';
import { createServerContext, type ServerServices } from './serverContext';
import { createSyncFunctions } from './sync';

/** Returns every Cloud Function, keyed by its deployed name. */
export function createFunctions(services: ServerServices) {
  const context = createServerContext(services);
  return {
    ...createAuthFunctions(context),
    ...createCustodyFunctions(context),
    ...createDeliveryFunctions(context),
    ...createDemoFunctions(context),
    ...createDetectionFunctions(context),
    ...createDigestFunctions(context),
    ...createErasureFunctions(context),
    ...createMediaFunctions(context),
    ...createMigrationFunctions(context),
    ...createSyncFunctions(context),
  };
}
