import { startPage } from './src/startPage';

// The build has checked both settings.
const { EXPO_PUBLIC_OPERATOR_NAME: name = '', EXPO_PUBLIC_OPERATOR_EMAIL: email = '' } = import.meta.env;

startPage({ name, email }, async () => (await import('./src/productionServices')).createProductionServices());
