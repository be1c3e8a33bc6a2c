import type { ReactNode } from "react";

import { describeError } from "./describeError";
import { EmptyState } from "./EmptyState";
import { strings } from "./strings";

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

/** Explains a failed request when there is no earlier response to show. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  return (
    <EmptyState {...describeError(error)} action={{ label: strings.retry, onPress: onRetry }} />
  );
}
