import { useEffect, useState } from 'react';

import type { IndexClass } from '@/domain/records/RecordIndex';

import { useRecordView } from './useRecords';

/** Builds an index of the view in slices, between which the screen responds. Returns whether it is built. */
export function useIndexBuild(indexClass: IndexClass, sliceRecordCount: number): boolean {
  const index = useRecordView().getIndex(indexClass);
  const [builtIndex, setBuiltIndex] = useState(index.isBuilt ? index : null);
  useEffect(() => {
    let timer = setTimeout(function buildNextSlice() {
      index.buildSlice(sliceRecordCount);
      if (index.isBuilt) setBuiltIndex(index);
      else timer = setTimeout(buildNextSlice);
    });
    return () => clearTimeout(timer);
  }, [index, sliceRecordCount]);
  return builtIndex === index;
}
