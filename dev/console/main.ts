import { startPage } from '@/console/src/startPage';

startPage(
  { name: 'Example Operator LLC', email: 'privacy@example.com' },
  async () => (await import('./devServices')).devServices,
);
