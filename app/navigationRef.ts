import { createNavigationContainerRef } from '@react-navigation/native';

import type { StackRoutes } from '@/screens/routes';

export const navigationRef = createNavigationContainerRef<StackRoutes>();
