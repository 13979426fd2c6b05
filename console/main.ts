import { startPage } from './src/startPage';

startPage(async () => (await import('./src/productionServices')).createProductionServices());
