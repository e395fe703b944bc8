import { QueryClient } from "@tanstack/react-query";

export function createQueryClient(): QueryClient {
  // "always": most queries and mutations use SQLite, and the others must fail rather than wait.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false },
      mutations: { networkMode: "always" },
    },
  });
}
