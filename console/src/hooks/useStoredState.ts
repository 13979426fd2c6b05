import { useLocalStorage } from '@mantine/hooks';
import { useMemo } from 'react';

import type { Session } from '@/domain/operations/protocol';
import type { Locale } from '@/domain/people/types';
import { toLocale } from '@/locales/translator';

/** Returns state that this browser keeps and shares among its tabs. */
export function useStoredState<Value>(name: string, defaultValue: Value) {
  return useLocalStorage<Value>({ key: `toolmuster.${name}`, defaultValue, getInitialValueInEffect: false });
}

export function useStoredLocale() {
  return useStoredState<Locale>('locale', toLocale(navigator.language));
}

export function useStoredSession() {
  const [storedSession, setSession] = useStoredState<Session | null>('session', null);
  const { companyId, userId } = storedSession ?? {};
  // Each read from storage gives a new object, which would reopen the sync client.
  const session = useMemo(() => (companyId && userId ? { companyId, userId } : null), [companyId, userId]);
  return [session, setSession] as const;
}

export function useHasPrintedLabels(companyId: string) {
  return useStoredState(`${companyId}.hasPrintedLabels`, false);
}
