import type { Session } from '@/domain/operations/protocol';
import { startSession } from '@/redux/slices/sessionSlice';

import { useAppDispatch } from './useInterfaceStore';
import { useLocale } from './useLocale';
import { useServices } from './useServices';

/** Returns the app's options for `useSignInFlow` and `useTokenSignIn`. */
export function useSignInOptions() {
  const { backend } = useServices();
  const dispatch = useAppDispatch();
  const locale = useLocale();
  return { backend, locale, onSignedIn: (session: Session) => void dispatch(startSession(session)) };
}
