import type { UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

/** Returns the error of the last request that ended. A query with no data clears it at each retry. */
export function useSettledError({ error, isPending }: UseQueryResult): Error | null {
  const [settledError, setSettledError] = useState(error);
  if (!isPending && error !== settledError) setSettledError(error);
  return settledError;
}
