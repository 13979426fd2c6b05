import { useEffect, useEffectEvent } from 'react';

import type { Locale } from '@/domain/people/types';
import { useOperation } from '@/hooks/data/useOperation';
import { useCompany, useCurrentUser } from '@/hooks/data/useRecords';
import { useAppSelector } from '@/hooks/useInterfaceStore';

/** Copies a language chosen on this phone to the user's profile, where it governs their emails. */
export function ProfileLocaleSync(): null {
  const chosenLocale = useAppSelector((state) => state.preferences.locale);
  const user = useCurrentUser();
  const { isDemo } = useCompany();
  const [updateProfile] = useOperation('updateProfile');
  // Not reactive to `user.locale`: two phones with different languages would overwrite each other forever.
  const saveLocale = useEffectEvent((locale: Locale | null) => {
    if (locale && locale !== user.locale && !isDemo) void updateProfile({ locale });
  });
  useEffect(() => saveLocale(chosenLocale), [chosenLocale]);
  return null;
}
