import type { CountMethod } from '@/domain/counts/types';

export type CountRoutes = {
  FindAndCount: undefined;
  Count: { placeId: string; method: CountMethod };
  CountDetail: { countId: string };
};
