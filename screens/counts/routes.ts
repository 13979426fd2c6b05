import type { CountMethod, ToolCount } from '@/domain/counts/types';

export type CountRoutes = {
  FindAndCount: undefined;
  Count: { placeId: string; method: CountMethod };
  /** `olderCount` is a count from the server's history, which the replica no longer holds. */
  CountDetail: { countId: string; olderCount?: ToolCount };
};
