export type RepairRoutes = { Repairs: undefined };
