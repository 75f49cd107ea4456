import { QueryClient } from "@tanstack/react-query";

export const appQueryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Everything is on the device: it needs no network, and goes stale only when a write says so.
      networkMode: "always",
      staleTime: Infinity,
      retry: false,
      refetchOnWindowFocus: false,
      // A first read that fails shows the screen's error page. A failed refresh keeps what is there, and any typed text.
      throwOnError: (_error, query) => query.state.data === undefined,
    },
    mutations: { networkMode: "always" },
  },
});
