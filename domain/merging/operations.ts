import { mergeTools } from './mergeTools';
import { separateTools } from './separateTools';

export const mergeOperations = { mergeTools, separateTools };
