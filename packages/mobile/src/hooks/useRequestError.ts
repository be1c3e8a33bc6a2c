import { RequestError } from "@/api/RequestError";

import { useIsOnline } from "./useIsOnline";

const OFFLINE_ERROR = new RequestError("offline", "The device has no network connection");

/** Returns `queryError`, or an `offline` error as soon as the connection drops. */
export function useRequestError(queryError: Error | null): Error | null {
  return useIsOnline() ? queryError : OFFLINE_ERROR;
}
