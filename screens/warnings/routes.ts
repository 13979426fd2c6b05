export type WarningRoutes = { CardWarnings: undefined };
