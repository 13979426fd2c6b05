import { sumBy } from 'es-toolkit';

import {
  groupLinesByTransfer,
  listInboxLines,
  listSentLines,
  listSupervisedLines,
  listWaitingHandovers,
  type TransferGroup,
  type WaitingHandover,
} from '@/domain/custody/inbox';
import { groupPoolLines, type LineGroup } from '@/domain/custody/lineSelection';
import { listInboxToolRequests, listOwnToolRequests } from '@/domain/custody/toolRequests';
import type { ToolRequest, TransferLine } from '@/domain/custody/types';
import type { User } from '@/domain/people/types';
import { sumQuantities } from '@/domain/pools/poolRecords';
import type { RecordReader } from '@/domain/records/types';
import type { Tool } from '@/domain/tools/types';

type LineSection = 'incoming' | 'sent' | 'supervised';
type RequestSection = 'requested' | 'ownRequests';
type InboxSection = LineSection | RequestSection | 'waiting';

export type InboxRow = { id: string } & (
  | { type: 'empty' }
  | { type: 'heading'; section: InboxSection; toolCount: number }
  | { type: LineSection; group: TransferGroup }
  | ({ type: 'line' } & LineGroup)
  | { type: 'waiting'; handover: WaitingHandover }
  | { type: 'request'; request: ToolRequest; tool: Tool }
);

function prependHeading(section: InboxSection, toolCount: number, rows: InboxRow[]): InboxRow[] {
  return rows.length > 0 ? [{ id: section, type: 'heading', section, toolCount }, ...rows] : [];
}

/** Only the transfers that wait for the user are expanded into their lines. */
function listSectionRows(section: LineSection, lines: TransferLine[]): InboxRow[] {
  const rows = groupLinesByTransfer(lines).flatMap((group): InboxRow[] => [
    { id: group.id, type: section, group },
    ...(section === 'incoming'
      ? groupPoolLines(group.lines).map((lineGroup) => ({ ...lineGroup, type: 'line' as const }))
      : []),
  ]);
  return prependHeading(section, lines.length, rows);
}

function listRequestRows(reader: RecordReader, section: RequestSection, requests: ToolRequest[]): InboxRow[] {
  const rows = requests.flatMap((request): InboxRow[] => {
    const tool = reader.getRecord('tools', request.toolId);
    return tool ? [{ id: request.id, type: 'request', request, tool }] : [];
  });
  return prependHeading(section, rows.length, rows);
}

/** Flattens the sections of the inbox for one virtualised list. */
export function listInboxRows(reader: RecordReader, user: User): InboxRow[] {
  const handovers = listWaitingHandovers(reader, user);
  const rows = [
    ...listSectionRows('incoming', listInboxLines(reader, user)),
    ...listRequestRows(reader, 'requested', listInboxToolRequests(reader, user)),
    ...prependHeading(
      'waiting',
      sumBy(handovers, ({ toolIds, pools }) => toolIds.length + sumQuantities(pools)),
      handovers.map((handover) => ({ id: handover.id, type: 'waiting', handover })),
    ),
    ...listSectionRows('sent', listSentLines(reader, user)),
    ...listRequestRows(reader, 'ownRequests', listOwnToolRequests(reader, user.id)),
    ...listSectionRows('supervised', listSupervisedLines(reader, user)),
  ];
  return rows.length > 0 ? rows : [{ id: 'empty', type: 'empty' }];
}
