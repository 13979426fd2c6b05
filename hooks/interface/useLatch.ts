import { useState } from 'react';

/** Returns whether `condition` holds now, or has held in an earlier render. */
export function useLatch(condition: boolean): boolean {
  const [hasHeld, setHasHeld] = useState(condition);
  if (condition && !hasHeld) setHasHeld(true);
  return hasHeld;
}
