import { startPage } from '@/console/src/startPage';

startPage(async () => (await import('./devServices')).devServices);
