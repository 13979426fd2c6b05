import { isLocationCaptured } from '@/domain/detections/coordinates';
import type { Detection } from '@/domain/detections/operations';
import type { AppServices } from '@/services/AppServices';
import { systemClock } from '@/services/DataServices';
import { DetectionReporter } from '@/services/detections/DetectionReporter';
import type { SyncClient } from '@/sync/SyncClient';

import { useSyncClient } from './data/useSyncClient';
import { useServices } from './useServices';

/** All screens share one reporter, so a batch outlives the screen that started it. */
const reportersByClient = new WeakMap<SyncClient, DetectionReporter>();

function getReporter(
  client: SyncClient,
  { foregroundSignal, keyValueStore, locationProvider }: AppServices,
): DetectionReporter {
  const reporter =
    reportersByClient.get(client) ??
    new DetectionReporter({
      clock: systemClock,
      keyValueStore,
      isForeground: foregroundSignal.isForeground,
      subscribeToBackground: foregroundSignal.subscribeToPause,
      isCaptureEnabled: () =>
        isLocationCaptured(client.getView()?.getRecord('companies', client.session.companyId)),
      getCoordinates: () => locationProvider.getCoordinates(),
      submitDetections: (payload) => client.submitOperation('recordDetections', payload),
    });
  reportersByClient.set(client, reporter);
  return reporter;
}

export function useSharedReporter(): DetectionReporter {
  return getReporter(useSyncClient(), useServices());
}

/** Returns a stable function to call for every scan or tag hit of a tool. It applies the location rules. */
export function useDetectionReporter(): (detection: Detection) => void {
  return useSharedReporter().reportDetection;
}
