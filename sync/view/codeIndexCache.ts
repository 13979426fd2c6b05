import { buildCodeIndex, type CodeIndex } from '@/domain/codes';
import type { LabelType } from '@/domain/codes/labelCodes';
import type { CollectionName } from '@/domain/records/types';

import type { RecordView } from './OptimisticView';

const LABEL_TYPES: Partial<Record<CollectionName, LabelType>> = {
  tools: 'tool',
  bins: 'bin',
  kits: 'kit',
  users: 'user',
};

const codeIndexesByView = new WeakMap<RecordView, CodeIndex>();

/** Returns the code index of `view`, which is built on first use and then follows each change. */
export function getCodeIndex(view: RecordView): CodeIndex {
  const cachedIndex = codeIndexesByView.get(view);
  if (cachedIndex) return cachedIndex;
  const codeIndex = buildCodeIndex({
    tools: view.listRecords('tools'),
    bins: view.listRecords('bins'),
    kits: view.listRecords('kits'),
    users: view.listRecords('users'),
  });
  view.subscribeToChanges((changes) => {
    for (const { collection, previous, current } of changes) {
      const type = LABEL_TYPES[collection];
      if (type && previous) codeIndex.removeRecord(previous);
      if (type && current) codeIndex.addRecord(type, current);
    }
  });
  codeIndexesByView.set(view, codeIndex);
  return codeIndex;
}
