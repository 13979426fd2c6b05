import { sortBy } from 'es-toolkit';

import { RecordIndex, type IndexedSource, type RecordChange } from '@/domain/records/RecordIndex';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { RecordKey } from '@/domain/records/types';
import type { Tool } from '@/domain/tools/types';

import { hasLowTagBattery } from './toolTags';

class LowBatteryIndex extends RecordIndex {
  private readonly toolsById = new Map<string, Tool>();

  constructor(source: RecordSource) {
    super(source, ['tools']);
  }

  applyChange(change: RecordChange): boolean {
    if (change.collection !== 'tools') return false;
    const wasListed = this.toolsById.has(change.id);
    this.indexRecord(change);
    return wasListed || this.toolsById.has(change.id);
  }

  listTools(): Tool[] {
    this.completeBuild();
    return sortBy(Array.from(this.toolsById.values()), ['bleBatteryMillivolts']);
  }

  protected override indexRecord({ id }: RecordKey): void {
    const tool = this.source.getRecord('tools', id);
    if (tool && hasLowTagBattery(tool)) this.toolsById.set(id, tool);
    else this.toolsById.delete(id);
  }
}

/** Lists the tools whose tag battery is low, lowest first. Only the first call for `source` reads every tool. */
export function listLowBatteryTools(source: IndexedSource): Tool[] {
  return source.getIndex(LowBatteryIndex).listTools();
}
