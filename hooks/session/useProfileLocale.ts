import { useEffectEvent, useLayoutEffect } from 'react';

import type { Locale } from '@/domain/people/types';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useCurrentUser } from '@/hooks/data/useRecords';

/** Makes the device follow the user's language. Demo visitors share their user, and keep their own. */
export function useProfileLocale(setDeviceLocale: (locale: Locale) => void): void {
  const { locale } = useCurrentUser();
  const ownsProfile = useCanSubmit('updateProfile');
  const applyLocale = useEffectEvent(setDeviceLocale);
  useLayoutEffect(() => {
    if (ownsProfile) applyLocale(locale);
  }, [locale, ownsProfile]);
}
