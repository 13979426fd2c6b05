export type ProjectRoutes = {
  Projects: undefined;
  Project: { projectId: string };
  /** `taskId` selects the pin that is centered and highlighted. */
  PlanSheet: { sheetId: string; taskId?: string };
  /** Without parameters: the user's own tasks. */
  Tasks: { sheetId: string } | undefined;
  Task: { taskId: string };
  MovePin: { taskId: string };
  TaskForm: { taskId: string } | { sheetId: string; x: number; y: number };
};
