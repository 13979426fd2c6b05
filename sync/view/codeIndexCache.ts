import { CodeIndex } from '@/domain/codes/CodeIndex';
import { LABEL_COLLECTIONS, LABEL_TYPES } from '@/domain/codes/labelCodes';

import type { RecordView } from './OptimisticView';

const RECORDS_PER_STEP = 1000;

const cacheEntriesByView = new WeakMap<RecordView, { codeIndex: CodeIndex; buildSteps: Iterator<void> }>();

function* addExistingRecords(view: RecordView, codeIndex: CodeIndex): Generator<void> {
  let recordCount = 0;
  for (const type of LABEL_TYPES) {
    const collection = LABEL_COLLECTIONS[type];
    for (const { id } of view.listRecords(collection)) {
      // The view can change between steps, so the listed record may be stale.
      const record = view.getRecord(collection, id);
      if (record) codeIndex.addRecord(type, record);
      recordCount += 1;
      if (recordCount % RECORDS_PER_STEP === 0) yield;
    }
  }
}

function getCacheEntry(view: RecordView) {
  const cachedEntry = cacheEntriesByView.get(view);
  if (cachedEntry) return cachedEntry;
  const codeIndex = new CodeIndex();
  view.subscribeToChanges((changes) => {
    for (const { collection, previous, current } of changes) {
      const type = LABEL_TYPES.find((candidate) => LABEL_COLLECTIONS[candidate] === collection);
      if (type && previous) codeIndex.removeRecord(previous);
      if (type && current) codeIndex.addRecord(type, current);
    }
  });
  const entry = { codeIndex, buildSteps: addExistingRecords(view, codeIndex) };
  cacheEntriesByView.set(view, entry);
  return entry;
}

/** Does one short step of building the code index of `view`. Returns whether steps remain. */
export function advanceCodeIndexBuild(view: RecordView): boolean {
  return !getCacheEntry(view).buildSteps.next().done;
}

/** Returns the complete code index of `view`, which follows each later change. */
export function getCodeIndex(view: RecordView): CodeIndex {
  while (advanceCodeIndexBuild(view));
  return getCacheEntry(view).codeIndex;
}
