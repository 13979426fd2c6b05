import type { TransferClaim } from '@/domain/custody/types';

export type TransferRoutes = {
  Scan: undefined;
  /** The parameters fill the draft. `isReturn` selects the user's usual warehouse as its destination. */
  Transfer: { toolIds?: string[]; toUserId?: string; isReturn?: boolean } | undefined;
  TransferDetail: { transferId: string };
  CheckIn: undefined;
  ReceiveTools: undefined;
  HandoverCode: { transferId: string };
  Handover: { claim: TransferClaim; toolIds: string[]; unknownToolCount: number };
};
