export type MaterialRoutes = { Bin: { binId: string }; Item: { itemId: string }; Reorders: undefined };
