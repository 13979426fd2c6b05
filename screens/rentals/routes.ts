export type RentalRoutes = { Rentals: undefined };
