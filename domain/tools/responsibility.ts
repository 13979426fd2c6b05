import { getRootPlace } from '@/domain/places/placeTree';
import type { RecordReader } from '@/domain/records/types';

import type { ToolLocation } from './types';

/** Returns the tool's holder or, without one, the person responsible for the van or jobsite that has it. */
export function getResponsibleUserId(reader: RecordReader, tool: ToolLocation): string | null {
  return tool.holderUserId ?? getRootPlace(reader, tool.expectedPlaceId)?.responsibleUserId ?? null;
}
