export type TagRoutes = {
  FindNearby: undefined;
  FindTool: { toolId: string };
  PairTag: { toolId: string };
  WriteTag: { toolId: string };
  LowBatteries: undefined;
  /** Explains a link that opens no other screen. */
  Link: { url: string };
};
