export type TagRoutes = { FindTool: { toolId: string }; WriteTag: { toolId: string } };
