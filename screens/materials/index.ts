import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Boxes from 'lucide-react-native/icons/boxes';
import ListChecks from 'lucide-react-native/icons/list-checks';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';

import { hasMaterials } from '@/domain/records/featureUse';
import type { AreaModule } from '@/screens/AreaModule';

import { BinScreen } from './BinScreen';
import { CountStockScreen } from './CountStockScreen';
import { ItemScreen } from './ItemScreen';
import { ItemsScreen } from './ItemsScreen';
import { MoveStockScreen } from './MoveStockScreen';
import { ReceiveStockScreen } from './ReceiveStockScreen';
import { ReorderSections } from './ReorderSections';
import { ReordersScreen } from './ReordersScreen';
import type { MaterialRoutes } from './routes';

export const materialArea: AreaModule<MaterialRoutes> = {
  screens: {
    Bin: () => BinScreen,
    Item: () => ItemScreen,
    Items: () => ItemsScreen,
    ReceiveStock: () => ReceiveStockScreen,
    MoveStock: () => MoveStockScreen,
    CountStock: () => CountStockScreen,
    Reorders: () => ReordersScreen,
  },
  menuItems: [
    {
      group: 'materials',
      icon: Boxes,
      labelKey: 'materials.title',
      target: ['Items'],
      isInUse: hasMaterials,
    },
    {
      group: 'materials',
      icon: PackagePlus,
      labelKey: 'materials.receiveTitle',
      target: ['ReceiveStock'],
      op: 'receiveStock',
      isInUse: hasMaterials,
    },
    {
      group: 'materials',
      icon: ArrowRightLeft,
      labelKey: 'materials.moveTitle',
      target: ['MoveStock'],
      op: 'moveStock',
      isInUse: hasMaterials,
    },
    {
      group: 'materials',
      icon: ListChecks,
      labelKey: 'stockCount.title',
      target: ['CountStock'],
      op: 'countStock',
      isInUse: hasMaterials,
    },
    {
      group: 'materials',
      icon: ShoppingCart,
      labelKey: 'reorders.title',
      target: ['Reorders'],
      roles: ['warehouse', 'manager'],
      isInUse: hasMaterials,
    },
  ],
  homeSections: [{ order: 35, Component: ReorderSections, roles: ['warehouse'] }],
};
