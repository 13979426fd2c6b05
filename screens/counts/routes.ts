export type CountRoutes = { CountDetail: { countId: string } };
