import { captureException, init } from '@sentry/react-native';

import { CRASH_REPORT_OPTIONS } from './crashReportOptions';

/** Starts crash reporting if a DSN is configured, and returns the function that reports a caught error. */
export function startCrashReporting(): (error: unknown) => void {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  if (dsn) init({ ...CRASH_REPORT_OPTIONS, dsn });
  return (error) => void captureException(error);
}
