export type InspectionRoutes = {
  DueInspections: { isOwn: true } | undefined;
  InspectTools: { toolId: string } | undefined;
  ToolInspections: { toolId: string };
};
