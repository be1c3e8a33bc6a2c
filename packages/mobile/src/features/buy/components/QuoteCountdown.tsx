import {
  type FareQuote,
  isQuoteExpired,
  QUOTE_LIFETIME_MS,
  SECOND_MS,
  toEpochMs,
} from "@thonder/domain";
import type { ReactNode } from "react";

import { useNow } from "@/hooks/useNow";

import { strings } from "../strings";

/** Renders text only, so that each tick redraws nothing else. */
export function QuoteCountdown({ quote }: { quote: FareQuote }): ReactNode {
  const nowMs = useNow(SECOND_MS);
  if (isQuoteExpired(quote, nowMs)) return strings.priceNotHeld;
  const seconds = Math.floor(
    Math.min(toEpochMs(quote.expiresAt) - nowMs, QUOTE_LIFETIME_MS) / SECOND_MS,
  );
  return strings.priceHeld(`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`);
}
