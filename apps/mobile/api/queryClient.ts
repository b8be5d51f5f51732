import { QueryClient } from '@tanstack/react-query';

/** For route and geocode requests. Each query states its own retries, and handles being offline itself. */
export const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, networkMode: 'always', refetchOnWindowFocus: false } },
});
