import type { ReactNode } from "react";

import { Banner } from "@/components/ui";

import { describeError } from "./describeError";
import { strings } from "./strings";

interface ErrorBannerProps {
  error: Error;
  detail?: string;
  onRetry: () => void;
}

/** Explains a failed request on a screen that has other content. */
export function ErrorBanner({ error, detail, onRetry }: ErrorBannerProps): ReactNode {
  const { icon, title } = describeError(error);
  return (
    <Banner
      tone="warning"
      icon={icon}
      message={title}
      detail={detail}
      action={{ label: strings.retry, onPress: onRetry }}
    />
  );
}
