export type RentalErrorCode = 'tool_rented' | 'tool_not_rented' | 'tool_not_returned';
