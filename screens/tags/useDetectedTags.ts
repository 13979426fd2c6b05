import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';

import { findToolByBleTag } from '@/domain/ble/toolTags';
import { useRecordView } from '@/hooks/data/useRecords';
import { useDetectionReporter } from '@/hooks/useDetectionReporter';
import { useRankedSweep } from '@/hooks/useTagSweep';
import type { SweepUpdate } from '@/services/ble/startTagSweep';

/** Keeps the screen on, since the scan stops with it. Returns a function that reports heard tools as seen. */
export function useSweepReporter(): (update: SweepUpdate) => void {
  const view = useRecordView();
  const reportDetection = useDetectionReporter();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return ({ freshSignals }) => {
    for (const { bleTagId, batteryMillivolts } of freshSignals) {
      const tool = findToolByBleTag(view, bleTagId);
      if (tool) reportDetection({ toolId: tool.id, batteryMillivolts });
    }
  };
}

/** Returns the tags that are heard while the screen is in front, or null while there is no scan. */
export function useDetectedTags(onUpdate?: (update: SweepUpdate) => void): SweepUpdate | null {
  const reportUpdate = useSweepReporter();
  return useRankedSweep(useIsFocused(), (update) => {
    reportUpdate(update);
    onUpdate?.(update);
  });
}
