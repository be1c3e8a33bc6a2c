import type { Line } from "@thonder/domain";
import { useRouter } from "expo-router";
import BellPlus from "lucide-react-native/icons/bell-plus";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";

import { Chip, ChipGroup, Section } from "@/components/ui";
import { showToast } from "@/store/toastStore";
import { useUpdatesStore } from "@/store/updatesStore";

import { useFollowedLineIds } from "../hooks/useFollowedLineIds";
import { formatLineName } from "../lib/describeDisruption";
import { followLines, listDistinctLines, unfollowLine } from "../lib/followedLines";
import { strings } from "../strings";

/** `lines` may repeat, as the departures of a board do. */
export function FollowLineChips({ lines }: { lines: readonly Line[] }): ReactNode {
  const router = useRouter();
  const followedLineIds = useFollowedLineIds();
  const pushEnabled = useUpdatesStore((state) => state.pushEnabled);
  if (lines.length === 0) return null;

  function toggleLine(line: Line): void {
    if (followedLineIds.includes(line.lineId)) {
      unfollowLine(line.lineId);
    } else if (followLines([line])) {
      const action = {
        label: strings.getAlerts,
        onPress: () => router.push("/update-preferences"),
      };
      showToast({
        message: strings.followed(formatLineName(line)),
        action: pushEnabled ? undefined : action,
      });
    }
  }

  return (
    <Section title={strings.followForUpdates}>
      <ChipGroup>
        {listDistinctLines(lines).map((line) => {
          const isFollowed = followedLineIds.includes(line.lineId);
          return (
            <Chip
              key={line.lineId}
              label={line.line}
              aria-label={strings.followLine(formatLineName(line))}
              icon={isFollowed ? Check : BellPlus}
              selected={isFollowed}
              onPress={() => toggleLine(line)}
            />
          );
        })}
      </ChipGroup>
    </Section>
  );
}
