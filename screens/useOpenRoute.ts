import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { RouteTarget } from './routes';

/** Returns a function that opens `target`. A tab is reached by going back to the existing tab navigator. */
export function useOpenRoute(): (target: RouteTarget) => void {
  const navigation = useNavigation();
  return useCallback(
    ([name, params]) => navigation.dispatch(CommonActions.navigate(name, params, { pop: name === 'Tabs' })),
    [navigation],
  );
}
