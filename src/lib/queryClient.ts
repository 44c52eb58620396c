import { QueryCache, QueryClient } from '@tanstack/react-query'
import { logged } from '@/services/diagnostics/errorLog'

/** For reads that only the server can answer. Records always come from the device. */
export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: logged('loading for a screen') }),
  // Connectivity never gates a request: a browser may call a working network "offline".
  defaultOptions: { queries: { staleTime: 5 * 60_000, retry: 1, networkMode: 'always' } },
})
