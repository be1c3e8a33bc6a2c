import type { ReactNode } from "react";

import { Column, Text } from "@/components/ui";

import type { ProgressDescription } from "../lib/describeProgress";

export function ProgressSummary({ headline, detail }: ProgressDescription): ReactNode {
  return (
    <Column>
      <Text variant="numeral">{headline}</Text>
      {detail !== "" && (
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      )}
    </Column>
  );
}
