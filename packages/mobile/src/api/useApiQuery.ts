import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";
import {
  type EndpointInput,
  type EndpointName,
  type EndpointResponse,
  SECOND_MS,
} from "@thonder/domain";
import { useIsFocused } from "expo-router";

import { useApi } from "./ApiContext";
import { getRefetchIntervalMs } from "./getRefetchIntervalMs";
import { MAX_CACHE_AGE_MS } from "./queryCacheFormat";
import type { RequestError } from "./RequestError";

const DEFAULT_STALE_TIME_MS = 10 * SECOND_MS;

interface ApiQueryOptions {
  /** Applies only while the screen is focused and the app is in the foreground. */
  pollIntervalMs?: number;
  /** Stores the response on the device, so that it is readable offline. */
  persist?: boolean;
  /** Returns the response for the previous `input` while the next one loads. */
  keepPreviousData?: boolean;
  staleTimeMs?: number;
  /** How long a response stays in memory after its last use. */
  gcTimeMs?: number;
}

export type ApiQueryResult<Name extends EndpointName> = UseQueryResult<
  EndpointResponse<Name>,
  RequestError
>;

/** Reads an endpoint through the query cache. A null `input` disables the query. */
export function useApiQuery<Name extends EndpointName>(
  name: Name,
  input: EndpointInput<Name> | null,
  options: ApiQueryOptions = {},
): ApiQueryResult<Name> {
  const api = useApi();
  const isFocused = useIsFocused();
  return useQuery<EndpointResponse<Name>, RequestError>({
    queryKey: [name, input],
    queryFn: input === null ? skipToken : () => api.call(name, input),
    enabled: isFocused,
    staleTime: options.staleTimeMs ?? DEFAULT_STALE_TIME_MS,
    placeholderData: options.keepPreviousData ? keepPreviousData : undefined,
    refetchInterval: ({ state }) => getRefetchIntervalMs(state.error, options.pollIntervalMs),
    ...(options.gcTimeMs !== undefined && { gcTime: options.gcTimeMs }),
    ...(options.persist && { gcTime: MAX_CACHE_AGE_MS, meta: { persist: true } }),
  });
}
