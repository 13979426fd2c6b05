export type TransferRoutes = {
  Scan: undefined;
  Transfer: { toolIds?: string[]; toUserId?: string } | undefined;
  TransferDetail: { transferId: string };
};
