import type { ReactNode } from "react";

import { getErrorCode } from "@/api/RequestError";
import { ErrorBanner } from "@/components/feedback";
import { Banner } from "@/components/ui";

import { strings } from "../strings";

/** Refusals that a retry cannot change. */
const MESSAGE_BY_ERROR_CODE = new Map<string | undefined, string>([
  ...Object.entries(strings.selectionErrors),
  ["fare_not_found", strings.noFareForPair],
  ["fares_unavailable", strings.noFares.title],
]);

export function RetryBanner({ error, onRetry }: { error: Error; onRetry: () => void }): ReactNode {
  const refusalMessage = MESSAGE_BY_ERROR_CODE.get(getErrorCode(error));
  if (refusalMessage) return <Banner tone="warning" message={refusalMessage} />;
  return <ErrorBanner error={error} onRetry={onRetry} />;
}
