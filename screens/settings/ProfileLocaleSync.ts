import { useProfileLocale } from '@/hooks/session/useProfileLocale';
import { useAppDispatch } from '@/hooks/useInterfaceStore';
import { setLocale } from '@/redux/slices/preferencesSlice';

export function ProfileLocaleSync(): null {
  const dispatch = useAppDispatch();
  useProfileLocale((locale) => dispatch(setLocale(locale)));
  return null;
}
