import type { ServerContext } from '@/functions/serverContext';

export function createEmailFunctions(_context: ServerContext) {
  return {};
}
