import type { ErrorEvent, ReactNativeOptions } from '@sentry/react-native';
import { pick } from 'es-toolkit';

/**
 * Rebuilds `event` from the fields that describe the code and the device model. Error messages are dropped
 * too, because a runtime error can quote the text that it failed on.
 */
function removePersonalData(event: ErrorEvent): ErrorEvent {
  const { os = {}, device = {} } = event.contexts ?? {};
  return {
    ...pick(event, [
      'type',
      'event_id',
      'timestamp',
      'level',
      'platform',
      'release',
      'dist',
      'environment',
      'sdk',
      'debug_meta',
    ]),
    contexts: { os: pick(os, ['name', 'version']), device: pick(device, ['manufacturer', 'model']) },
    exception: {
      values: event.exception?.values?.map(({ type, stacktrace, mechanism }) => ({
        type,
        stacktrace,
        mechanism: mechanism && pick(mechanism, ['type', 'handled']),
      })),
    },
  };
}

/** Native crashes bypass `beforeSend`, so the other options keep personal data from being collected at all. */
export const CRASH_REPORT_OPTIONS = {
  sendDefaultPii: false,
  maxBreadcrumbs: 0,
  attachScreenshot: false,
  attachViewHierarchy: false,
  enableAutoSessionTracking: false,
  enableAutoPerformanceTracing: false,
  enableCaptureFailedRequests: false,
  beforeSend: removePersonalData,
} satisfies ReactNativeOptions;
