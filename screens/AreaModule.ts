import type { ParseKeys } from 'i18next';
import type { ComponentType, PropsWithChildren } from 'react';

import type { Icon } from '@/components/theme/icons';
import type { User } from '@/domain/people/types';
import type { IndexedSource } from '@/domain/records/RecordIndex';
import type { DisplayConditions } from '@/hooks/data/useDisplayFilter';

import type { RouteName, RouteTarget, ScreenProps } from './routes';

export const MENU_GROUPS = ['tools', 'materials', 'work', 'people', 'account'] as const;

export interface MenuItem extends DisplayConditions {
  group: (typeof MENU_GROUPS)[number];
  icon: Icon;
  labelKey: ParseKeys;
  target: RouteTarget;
  /** Hides the item while the company does not use its feature. */
  isInUse?(source: IndexedSource, user: User): boolean;
}

export interface HomeSection extends DisplayConditions {
  /** Sections appear in ascending order. The Scan and Transfer cards are 20, and My tools is 50. */
  order: number;
  /** Renders null when it has nothing to show. */
  Component: ComponentType;
  /** Surrounds this section and all below it, to hold them back until it is ready. Otherwise it would move them. */
  Gate?: ComponentType<PropsWithChildren>;
}

/** What one area of the app contributes to the navigator, to Home and to the More tab. */
export interface AreaModule<Routes> {
  /** Each getter runs when its screen first opens, which is when the screen's module is evaluated. */
  screens: { [Name in keyof Routes & RouteName]: () => ComponentType<ScreenProps<Name>> };
  menuItems?: MenuItem[];
  homeSections?: HomeSection[];
  /** Components without output that stay mounted while a user is signed in. */
  backgroundComponents?: ComponentType[];
}
