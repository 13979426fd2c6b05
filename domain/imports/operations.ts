import { importItems } from './importItems';
import { importPlaces } from './importPlaces';
import { importTools } from './importTools';

export const importOperations = { importPlaces, importTools, importItems };
