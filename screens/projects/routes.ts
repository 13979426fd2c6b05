export type ProjectRoutes = { Task: { taskId: string } };
