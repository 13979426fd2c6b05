import { orderBy, uniqBy } from 'es-toolkit';

import type { ToolEvent } from './types';

/**
 * Returns distinct events, newest first in the server's order. Unsynced events lead, whatever the phone's clock
 * says, and `occurredAt` orders the events of one commit.
 */
export function sortToolEvents(events: readonly ToolEvent[]): ToolEvent[] {
  return orderBy(
    uniqBy(events, (event) => event.id),
    [(event) => event.sequenceNumber === undefined, 'at', 'occurredAt', 'id'],
    ['desc'],
  );
}
