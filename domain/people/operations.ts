import { updateProfile } from './updateProfile';

export const peopleOperations = { updateProfile };
