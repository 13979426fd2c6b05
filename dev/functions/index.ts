import { createFunctions } from '@/functions/createFunctions';
import { createServerContext } from '@/functions/serverContext';

import { createDevFunctions } from './devFunctions';
import { createDevServerServices } from './devServerServices';

const services = createDevServerServices(Number(process.env.TOOLMUSTER_BASE_PORT));

export = { ...createFunctions(services), ...createDevFunctions(createServerContext(services)) };
