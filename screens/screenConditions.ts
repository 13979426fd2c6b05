import type { DisplayConditions } from '@/hooks/data/useDisplayFilter';
import { APP_CATALOG_ROLES } from '@/hooks/useCanEditCatalog';

import type { RouteName, StackRoutes } from './routes';

/** The screen suits every role, or hides by itself what a role may not do. */
const ANY_ROLE: DisplayConditions = {};
const CARD_READERS: DisplayConditions = { readableCollection: 'certifications' };

const SCREEN_CONDITIONS: {
  [Name in RouteName]: DisplayConditions | ((params: StackRoutes[Name], userId: string) => DisplayConditions);
} = {
  AddCertification: { op: 'submitCertification' },
  Badge: ANY_ROLE,
  Bin: ANY_ROLE,
  CardWarnings: { readableCollection: 'cardWarnings' },
  Certification: ANY_ROLE,
  Certifications: (params, userId) => (params && params.userId !== userId ? CARD_READERS : ANY_ROLE),
  CheckIn: { op: 'checkInTools' },
  Conversation: ANY_ROLE,
  Conversations: ANY_ROLE,
  Count: { op: 'submitCount' },
  CountDetail: ANY_ROLE,
  Counter: { op: 'checkInTools' },
  CountStock: { op: 'countStock' },
  CrewCertifications: CARD_READERS,
  DueInspections: ANY_ROLE,
  DueTools: ANY_ROLE,
  EditKit: { op: 'updateKit', roles: APP_CATALOG_ROLES },
  EditPool: { op: 'updatePool', roles: APP_CATALOG_ROLES },
  EditRequest: { op: 'updateRequest' },
  EditTool: { op: 'updateTool', roles: APP_CATALOG_ROLES },
  FindAndCount: ANY_ROLE,
  FindNearby: ANY_ROLE,
  FindTool: ANY_ROLE,
  Handover: { op: 'decideHandover' },
  HandoverCode: ANY_ROLE,
  Inspector: ANY_ROLE,
  InspectTools: { op: 'recordInspections' },
  Item: ANY_ROLE,
  Items: ANY_ROLE,
  Kit: ANY_ROLE,
  Link: ANY_ROLE,
  LinkLabel: { op: 'linkToolLabel' },
  LowBatteries: ANY_ROLE,
  MovePin: { op: 'moveTaskPin' },
  MoveStock: { op: 'moveStock' },
  NewRequest: { op: 'submitRequest' },
  Notifications: ANY_ROLE,
  OwnAddress: { op: 'updateProfile' },
  PairTag: { op: 'pairBleTag' },
  Person: ANY_ROLE,
  PlanSheet: ANY_ROLE,
  Pool: ANY_ROLE,
  Privacy: ANY_ROLE,
  Project: ANY_ROLE,
  Projects: ANY_ROLE,
  ReceiveStock: { op: 'receiveStock' },
  ReceiveTools: { op: 'acceptTransferLines' },
  RegisterTool: { op: 'registerTool', roles: APP_CATALOG_ROLES },
  Rentals: ANY_ROLE,
  Reorders: ANY_ROLE,
  Repairs: { readableCollection: 'repairs' },
  ReportTool: ({ status }) => ({ op: status === 'damaged' ? 'reportDamaged' : 'reportMissing' }),
  Request: ANY_ROLE,
  Requests: ANY_ROLE,
  SampleLabels: ANY_ROLE,
  Scan: ANY_ROLE,
  Settings: ANY_ROLE,
  SignInPerson: { op: 'signTransferLines' },
  SyncQueue: ANY_ROLE,
  Tabs: ANY_ROLE,
  Task: ANY_ROLE,
  TaskForm: (params) => ({ op: 'taskId' in params ? 'updateTask' : 'createTask' }),
  Tasks: ANY_ROLE,
  Tool: ANY_ROLE,
  ToolGroups: ANY_ROLE,
  ToolInspections: ANY_ROLE,
  ToolList: ANY_ROLE,
  Transfer: { op: 'transferTools' },
  TransferDetail: ANY_ROLE,
  VerifyCertifications: { op: 'verifyCertification' },
  WriteTag: { op: 'bindNfcTag' },
};

/** Returns the conditions under which the user with `userId` may have a screen open. */
export function getScreenConditions<Name extends RouteName>(
  name: Name,
  params: StackRoutes[Name],
  userId: string,
): DisplayConditions {
  const conditions = SCREEN_CONDITIONS[name];
  return typeof conditions === 'function' ? conditions(params, userId) : conditions;
}
