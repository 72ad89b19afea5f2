import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useRuntime } from './useRuntime.js';

// The client is an argument because a provider at the root would load react-query on a cold start.
const useQueryClient = () => useRuntime().queryCache.getQueryClient();

/** react-query's `useQuery` on the session's cache. */
export const useServerQuery = (options) => useQuery(options, useQueryClient());

/** react-query's `useInfiniteQuery` on the session's cache. */
export const useInfiniteServerQuery = (options) => useInfiniteQuery(options, useQueryClient());
