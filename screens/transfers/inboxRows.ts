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
import type { TransferLine } from '@/domain/custody/types';
import type { User } from '@/domain/people/types';
import type { RecordReader } from '@/domain/records/types';

type LineSection = 'incoming' | 'sent' | 'supervised';

export type InboxRow = { id: string } & (
  | { type: 'empty' }
  | { type: 'heading'; section: LineSection | 'waiting'; toolCount: number }
  | { type: LineSection; group: TransferGroup }
  | { type: 'line'; line: TransferLine }
  | { type: 'waiting'; handover: WaitingHandover }
);

function prependHeading(section: LineSection | 'waiting', toolCount: number, rows: InboxRow[]): InboxRow[] {
  return rows.length > 0 ? [{ id: section, type: 'heading', section, toolCount }, ...rows] : [];
}

/** Only the transfers that wait for the user are expanded into their lines. */
function listSectionRows(section: LineSection, lines: TransferLine[]): InboxRow[] {
  const rows = groupLinesByTransfer(lines).flatMap((group): InboxRow[] => [
    { id: group.id, type: section, group },
    ...(section === 'incoming'
      ? group.lines.map((line) => ({ id: line.id, type: 'line' as const, line }))
      : []),
  ]);
  return prependHeading(section, lines.length, rows);
}

/** Flattens the sections of the inbox for one virtualised list. */
export function listInboxRows(reader: RecordReader, user: User): InboxRow[] {
  const handovers = listWaitingHandovers(reader, user);
  const rows = [
    ...listSectionRows('incoming', listInboxLines(reader, user)),
    ...prependHeading(
      'waiting',
      sumBy(handovers, ({ toolIds }) => toolIds.length),
      handovers.map((handover) => ({ id: handover.id, type: 'waiting', handover })),
    ),
    ...listSectionRows('sent', listSentLines(reader, user)),
    ...listSectionRows('supervised', listSupervisedLines(reader, user)),
  ];
  return rows.length > 0 ? rows : [{ id: 'empty', type: 'empty' }];
}
