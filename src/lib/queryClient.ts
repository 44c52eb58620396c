import { QueryClient } from '@tanstack/react-query'

/** For reads that only the server can answer. Records always come from the device. */
export const queryClient = new QueryClient({
  // Connectivity never gates a request: a browser may call a working network "offline".
  defaultOptions: { queries: { staleTime: 5 * 60_000, retry: 1, networkMode: 'always' } },
})
