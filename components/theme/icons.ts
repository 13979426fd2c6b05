import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hammer from 'lucide-react-native/icons/hammer';
import Handshake from 'lucide-react-native/icons/handshake';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Info from 'lucide-react-native/icons/info';
import Layers from 'lucide-react-native/icons/layers';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import PackageCheck from 'lucide-react-native/icons/package-check';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import Warehouse from 'lucide-react-native/icons/warehouse';
import Wrench from 'lucide-react-native/icons/wrench';

import type { PlaceType } from '@/domain/places/types';
import type { DisplayStatus } from '@/domain/tools/types';

import type { Tone } from './tokens';

export type Icon = LucideIcon;

export const TOOL_STATUS_ICONS: Record<DisplayStatus, Icon> = {
  available: CircleCheck,
  in_use: Wrench,
  in_transit: ArrowRightLeft,
  damaged: TriangleAlert,
  missing: SearchX,
  retired: Archive,
  at_shop: Hammer,
  returned_to_vendor: PackageCheck,
};

export const PLACE_ICONS: Record<PlaceType, Icon> = {
  warehouse: Warehouse,
  van: Truck,
  jobsite: HardHat,
  area: LayoutGrid,
  repair_shop: Hammer,
};

export const TONE_ICONS: Record<Tone, Icon> = {
  success: CircleCheck,
  warning: TriangleAlert,
  danger: OctagonAlert,
  info: Info,
  neutral: Info,
  brand: Info,
};

export const RENTAL_ICON: Icon = Handshake;
export const POOL_ICON: Icon = Layers;
