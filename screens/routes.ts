import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CertificationRoutes } from './certifications/routes';
import type { CounterRoutes } from './counter/routes';
import type { CountRoutes } from './counts/routes';
import type { InspectionRoutes } from './inspections/routes';
import type { LoanRoutes } from './loans/routes';
import type { MaterialRoutes } from './materials/routes';
import type { MessageRoutes } from './messages/routes';
import type { PoolRoutes } from './pools/routes';
import type { ProjectRoutes } from './projects/routes';
import type { RentalRoutes } from './rentals/routes';
import type { RepairRoutes } from './repairs/routes';
import type { RequestRoutes } from './requests/routes';
import type { SignatureRoutes } from './signatures/routes';
import type { TagRoutes } from './tags/routes';
import type { ToolRoutes } from './tools/routes';
import type { TransferRoutes } from './transfers/routes';
import type { WarningRoutes } from './warnings/routes';

export type TabRoutes = { Home: undefined; Tools: undefined; Inbox: undefined; Menu: undefined };

type ShellRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Badge: undefined;
  OwnAddress: undefined;
  Privacy: undefined;
  SampleLabels: undefined;
  Settings: undefined;
  SyncQueue: undefined;
};

/** The parameters of every screen in the signed-in stack. */
export type StackRoutes = ShellRoutes &
  CertificationRoutes &
  CounterRoutes &
  CountRoutes &
  InspectionRoutes &
  LoanRoutes &
  MaterialRoutes &
  MessageRoutes &
  PoolRoutes &
  ProjectRoutes &
  RentalRoutes &
  RepairRoutes &
  RequestRoutes &
  SignatureRoutes &
  TagRoutes &
  ToolRoutes &
  TransferRoutes &
  WarningRoutes;

export type RouteName = keyof StackRoutes;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<StackRoutes, Name>;

/** A destination, as the arguments of `navigation.navigate`. */
export type RouteTarget = {
  [Name in RouteName]: undefined extends StackRoutes[Name]
    ? [Name, StackRoutes[Name]?]
    : [Name, StackRoutes[Name]];
}[RouteName];

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation reads this interface.
    interface RootParamList extends StackRoutes {}
  }
}
