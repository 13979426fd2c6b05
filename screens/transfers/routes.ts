import type { LoanTerms, TransferClaim } from '@/domain/custody/types';
import type { PoolQuantity } from '@/domain/pools/types';

export type TransferRoutes = {
  Scan: undefined;
  /** The parameters fill the draft. `isReturn` selects the user's usual warehouse as its destination. */
  Transfer:
    { toolIds?: string[]; toUserId?: string; isReturn?: boolean; equipmentRequestId?: string } | undefined;
  TransferDetail: { transferId: string };
  CheckIn: undefined;
  ReceiveTools: undefined;
  HandoverCode: { transferId: string };
  Handover: {
    claim: TransferClaim;
    terms?: Partial<LoanTerms>;
    toolIds: string[];
    pools?: PoolQuantity[];
    unknownToolCount: number;
  };
};
