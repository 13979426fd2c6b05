export type CounterRoutes = { Counter: undefined };
