import { registerApp } from '@/app/registerApp';
import { createProductionServices } from '@/services/productionServices';

registerApp(createProductionServices());
