import { useEffect, useEffectEvent } from 'react';

import type { Locale } from '@/domain/people/types';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useOperation } from '@/hooks/data/useOperation';
import { useCurrentUser } from '@/hooks/data/useRecords';
import { useAppSelector } from '@/hooks/useInterfaceStore';

/** Copies a language chosen on this phone to the user's profile, where it governs their emails. */
export function ProfileLocaleSync(): null {
  const chosenLocale = useAppSelector((state) => state.preferences.locale);
  const user = useCurrentUser();
  const canUpdateProfile = useCanSubmit('updateProfile');
  const [updateProfile] = useOperation('updateProfile');
  // Not reactive to `user.locale`: two phones with different languages would overwrite each other forever.
  const saveLocale = useEffectEvent((locale: Locale | null) => {
    if (locale && locale !== user.locale && canUpdateProfile) void updateProfile({ locale });
  });
  useEffect(() => saveLocale(chosenLocale), [chosenLocale]);
  return null;
}
