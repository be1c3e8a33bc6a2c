import { skipToken, useQuery } from "@tanstack/react-query";
import type { FareQuote, TicketSelection } from "@thonder/domain";
import { useIsFocused } from "expo-router";
import { useId, useState } from "react";

import { useApi } from "@/api/ApiContext";
import { callAsInstall } from "@/api/callAsInstall";
import { getRefetchIntervalMs } from "@/api/getRefetchIntervalMs";
import { useRequestError } from "@/hooks/useRequestError";

interface QuoteState {
  quote: FareQuote | undefined;
  error: Error | null;
  /** Discards the quote at once, and fetches another. */
  renewQuote: () => void;
}

/** A quote is never replaced in the background, so the price on screen is the price that is paid. */
export function useQuote(selection: TicketSelection | null): QuoteState {
  const api = useApi();
  const formId = useId();
  const [renewalCount, setRenewalCount] = useState(0);
  const { data, error } = useQuery({
    queryKey: ["quote", selection, formId, renewalCount],
    queryFn: selection === null ? skipToken : () => callAsInstall(api, "quote", selection),
    staleTime: Infinity,
    gcTime: 0,
    enabled: useIsFocused(),
    refetchInterval: ({ state }) => getRefetchIntervalMs(state.error),
  });
  return {
    quote: data,
    error: useRequestError(error),
    renewQuote: () => setRenewalCount((count) => count + 1),
  };
}
