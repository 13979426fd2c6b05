import type { ServerContext } from '@/functions/serverContext';

export function createCustodyFunctions(_context: ServerContext) {
  return {};
}
