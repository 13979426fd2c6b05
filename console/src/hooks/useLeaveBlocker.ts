import { useBeforeUnload, useBlocker, type Blocker } from 'react-router';

/** While `isActive`, holds navigation until the returned blocker proceeds, and has the browser ask before unloading. */
export function useLeaveBlocker(isActive: boolean): Blocker {
  useBeforeUnload((event) => isActive && event.preventDefault());
  return useBlocker(isActive);
}
