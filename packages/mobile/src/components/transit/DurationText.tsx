import type { ReactNode } from "react";

import { Text } from "@/components/ui";
import { formatDuration } from "@/lib/format";
import { type ColorName, typography } from "@/theme";

interface DurationTextProps {
  minutes: number;
  color?: ColorName;
}

/** A duration with large numerals and small units. */
export function DurationText({ minutes, color }: DurationTextProps): ReactNode {
  // Splitting on a capture group puts the numbers at the odd indexes.
  const parts = formatDuration(minutes).split(/(\d+)/);
  return (
    <Text variant="numeral" color={color}>
      {parts.map((part, partIndex) =>
        partIndex % 2 === 1 ? (
          part
        ) : (
          <Text
            key={partIndex}
            variant="caption"
            color={color}
            style={{ letterSpacing: 0, lineHeight: typography.numeral.lineHeight }}
          >
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}
