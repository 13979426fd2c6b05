export type PoolRoutes = {
  /** `asksQuantity` is set after a scan. */
  Pool: { poolId: string; asksQuantity?: boolean };
  /** With `toolId`, it makes that tool and the others of its name a pool. */
  EditPool: { poolId: string } | { toolId: string };
};
