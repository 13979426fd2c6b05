import { createFunctions } from './createFunctions';
import { createProductionServerServices } from './productionServices';

export = createFunctions(createProductionServerServices());
