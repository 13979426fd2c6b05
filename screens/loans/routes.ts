export type LoanRoutes = { DueTools: undefined };
