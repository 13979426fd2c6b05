export type OpenReorderState = 'draft' | 'ordered';

export type MaterialRoutes = {
  Bin: { binId: string };
  Item: { itemId: string };
  Items: undefined;
  ReceiveStock: { itemId: string; binId?: string } | undefined;
  MoveStock: { binId: string } | undefined;
  CountStock: { binId: string } | undefined;
  Reorders: { reorderState: OpenReorderState } | undefined;
};
