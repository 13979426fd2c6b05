import type { AreaModule } from '@/screens/AreaModule';

import { CounterScreen } from './CounterScreen';
import type { CounterRoutes } from './routes';

export const counterArea: AreaModule<CounterRoutes> = { screens: { Counter: () => CounterScreen } };
