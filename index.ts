import { registerApp } from '@/app/registerApp';
import { startCrashReporting } from '@/lib/sentry';
import { createProductionServices } from '@/services/productionServices';
import { startUpdateDownloads } from '@/services/updates/startUpdateDownloads';

// Requires are inlined, so this runs before the other imports are evaluated and their errors are reported too.
const reportCrash = startCrashReporting();
startUpdateDownloads();
registerApp(createProductionServices(), { reportCrash });
