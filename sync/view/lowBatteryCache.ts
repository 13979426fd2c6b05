import { hasLowTagBattery } from '@/domain/ble/toolTags';
import { listTools } from '@/domain/counts/tally';
import type { Tool } from '@/domain/tools/types';

import type { RecordView } from './OptimisticView';

const toolIdsByView = new WeakMap<RecordView, Set<string>>();

function trackLowBatteries(view: RecordView): Set<string> {
  const toolIds = new Set(
    view
      .listRecords('tools')
      .filter(hasLowTagBattery)
      .map((tool) => tool.id),
  );
  view.subscribeToChanges((changes) => {
    for (const { collection, current } of changes) {
      if (collection === 'tools' && current && hasLowTagBattery(current as Tool)) toolIds.add(current.id);
    }
  });
  toolIdsByView.set(view, toolIds);
  return toolIds;
}

/** Lists the tools whose tag battery is low, lowest first. Only the first call for `view` reads every tool. */
export function listLowBatteryTools(view: RecordView): Tool[] {
  const candidateIds = toolIdsByView.get(view) ?? trackLowBatteries(view);
  return listTools(view, Array.from(candidateIds))
    .filter(hasLowTagBattery)
    .sort((left, right) => Number(left.bleBatteryMillivolts) - Number(right.bleBatteryMillivolts));
}
