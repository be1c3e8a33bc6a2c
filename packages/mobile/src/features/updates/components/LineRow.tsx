import type { DescribedLine } from "@thonder/domain";
import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { LineBadge } from "@/components/transit";
import { Badge, Caption, Column, Row, Text, Touchable } from "@/components/ui";
import { joinDetails } from "@/lib/format";
import { spacing, useFontScale } from "@/theme";

import { useFollowedLineIds } from "../hooks/useFollowedLineIds";
import { formatLineName } from "../lib/describeDisruption";
import { followLines, unfollowLine } from "../lib/followedLines";
import { strings } from "../strings";

/** With less room than this, the follow badge moves below the description. */
const MIN_DESCRIPTION_WIDTH = 140;

interface LineRowProps {
  line: DescribedLine;
  onUnfollow?: () => void;
}

/** The whole row follows or unfollows the line. */
export function LineRow({ line, onUnfollow }: LineRowProps): ReactNode {
  const isFollowed = useFollowedLineIds().includes(line.lineId);
  const fontScale = useFontScale();

  function toggleLine(): void {
    if (isFollowed) {
      unfollowLine(line.lineId);
      onUnfollow?.();
    } else {
      followLines([line]);
    }
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isFollowed}
      aria-label={joinDetails([strings.followLine(formatLineName(line)), line.description], ", ")}
      onPress={toggleLine}
      style={styles.row}
    >
      <Column
        gap="xs"
        style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_DESCRIPTION_WIDTH * fontScale }}
      >
        <Row wrap style={styles.name}>
          <LineBadge line={line} />
          {line.operator !== line.line && <Text variant="label">{line.operator}</Text>}
        </Row>
        {line.description ? <Caption>{line.description}</Caption> : null}
      </Column>
      {isFollowed ? (
        <Badge label={strings.following} icon={Check} tone="neutral" />
      ) : (
        <Badge label={strings.follow} icon={Plus} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  name: { rowGap: 2 },
});
