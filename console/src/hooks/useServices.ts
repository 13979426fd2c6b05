import { createContext } from 'react';

import type { ConsoleServices } from '@/console/src/browserServices';
import { useRequiredContext } from '@/hooks/interface/useRequiredContext';

export const ServicesContext = createContext<ConsoleServices | null>(null);

export function useServices(): ConsoleServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
