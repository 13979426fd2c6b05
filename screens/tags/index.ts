import type { AreaModule } from '@/screens/AreaModule';

import { FindNearbyScreen } from './FindNearbyScreen';
import { FindToolScreen } from './FindToolScreen';
import { LinkScreen } from './LinkScreen';
import { LowBatteriesScreen, LowBatteriesSection } from './LowBatteries';
import { PairTagScreen } from './PairTagScreen';
import type { TagRoutes } from './routes';
import { LinkOpener } from './useLinks';
import { WriteTagScreen } from './WriteTagScreen';

export const tagArea: AreaModule<TagRoutes> = {
  screens: {
    FindNearby: () => FindNearbyScreen,
    FindTool: () => FindToolScreen,
    PairTag: () => PairTagScreen,
    WriteTag: () => WriteTagScreen,
    LowBatteries: () => LowBatteriesScreen,
    Link: () => LinkScreen,
  },
  homeSections: [{ order: 44, Component: LowBatteriesSection, roles: ['warehouse'] }],
  backgroundComponents: [LinkOpener],
};
