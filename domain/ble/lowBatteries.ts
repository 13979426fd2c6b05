import { sortBy } from 'es-toolkit';

import type { IndexedSource } from '@/domain/records/RecordIndex';
import { ToolRangeIndex } from '@/domain/tools/ToolRangeIndex';
import type { Tool } from '@/domain/tools/types';

import { hasLowTagBattery, LOW_BATTERY_MILLIVOLTS } from './toolTags';

/** Lists the tools whose tag battery is low, lowest first. */
export function listLowBatteryTools(source: IndexedSource): Tool[] {
  const toolIds = source.getIndex(ToolRangeIndex).listToolIds('bleBatteryMillivolts', LOW_BATTERY_MILLIVOLTS);
  const tools = toolIds.flatMap((id) => source.getRecord('tools', id) ?? []).filter(hasLowTagBattery);
  return sortBy(tools, ['bleBatteryMillivolts']);
}
