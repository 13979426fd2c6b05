import type { RecordIndex } from '@/domain/records/RecordIndex';
import type { Unsubscribe } from '@/sync/ports';

/** The longest delay of a tap, whatever the device's speed and the number of builds. */
const SLICE_DURATION_MS = 30;
/** Records between two readings of the clock. */
const STEP_RECORD_COUNT = 100;

const pendingBuilds = new Set<{ index: RecordIndex; onBuilt(): void }>();
let timer: ReturnType<typeof setTimeout> | undefined;

function buildNextSlice(): void {
  const endTime = performance.now() + SLICE_DURATION_MS;
  for (const { index } of pendingBuilds) {
    while (!index.isBuilt && performance.now() < endTime) index.buildSlice(STEP_RECORD_COUNT);
  }
  const finishedBuilds = Array.from(pendingBuilds).filter(({ index }) => index.isBuilt);
  for (const build of finishedBuilds) pendingBuilds.delete(build);
  restartTimer();
  for (const build of finishedBuilds) build.onBuilt();
}

function restartTimer(): void {
  clearTimeout(timer);
  if (pendingBuilds.size > 0) timer = setTimeout(buildNextSlice);
}

/** Builds `index` in slices, after the indexes that were requested before it, until the request is withdrawn. */
export function scheduleIndexBuild(index: RecordIndex, onBuilt: () => void): Unsubscribe {
  const build = { index, onBuilt };
  pendingBuilds.add(build);
  restartTimer();
  return () => {
    pendingBuilds.delete(build);
    restartTimer();
  };
}
