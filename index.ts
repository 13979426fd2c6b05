import { registerApp } from '@/app/registerApp';
import { startCrashReporting } from '@/lib/sentry';
import { createProductionServices } from '@/services/productionServices';
import { startUpdateDownloads } from '@/services/updates/startUpdateDownloads';

const reportCrash = startCrashReporting();
startUpdateDownloads();
registerApp(createProductionServices(), { reportCrash });
