import { QueryClient } from '@tanstack/react-query';

// `always`: a request fails and shows its error instead of pausing while the device looks offline.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: 1 },
    mutations: { networkMode: 'always' },
  },
});
