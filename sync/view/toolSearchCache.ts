import type { User } from '@/domain/people/types';
import type { Place } from '@/domain/places/types';
import { ToolSearchIndex } from '@/domain/search/ToolSearchIndex';

import type { RecordView } from './OptimisticView';

type UserOrPlace = Partial<User & Place> | undefined;

const LOCATION_TEXT_FIELDS = ['displayName', 'name', 'parentPlaceId'] as const;

const searchIndexesByView = new WeakMap<RecordView, ToolSearchIndex>();

function isLocationTextChanged(previous: UserOrPlace, current: UserOrPlace): boolean {
  return LOCATION_TEXT_FIELDS.some((field) => previous?.[field] !== current?.[field]);
}

/** Returns the tool search index of `view`, which is created on first use and then follows each change. */
export function getToolSearchIndex(view: RecordView): ToolSearchIndex {
  const cachedIndex = searchIndexesByView.get(view);
  if (cachedIndex) return cachedIndex;
  const searchIndex = new ToolSearchIndex(view);
  view.subscribeToChanges((changes) => {
    for (const { collection, previous, current } of changes) {
      const id = (current ?? previous)?.id ?? '';
      if (collection === 'tools') searchIndex.invalidateTool(id);
      else if (
        (collection === 'users' || collection === 'places') &&
        isLocationTextChanged(previous, current)
      ) {
        searchIndex.invalidateLocation(id);
      }
    }
  });
  searchIndexesByView.set(view, searchIndex);
  return searchIndex;
}
