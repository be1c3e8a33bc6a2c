import type { DescribedLine } from "@thonder/domain";
import { useRouter } from "expo-router";
import Search from "lucide-react-native/icons/search";
import type { ReactNode } from "react";

import { Screen } from "@/components/layout";
import { IconTile, ListCard, ListRow, Section } from "@/components/ui";
import { showUndoToast } from "@/store/toastStore";
import { useUpdatesStore } from "@/store/updatesStore";

import { formatLineName } from "../lib/describeDisruption";
import { followLines } from "../lib/followedLines";
import { strings } from "../strings";
import { AlertSettings } from "./AlertSettings";
import { LineRow } from "./LineRow";
import { LineSuggestions } from "./LineSuggestions";

function offerUndo(line: DescribedLine): void {
  showUndoToast(strings.unfollowed(formatLineName(line)), () => followLines([line]));
}

export function PreferencesView(): ReactNode {
  const router = useRouter();
  const followedLines = useUpdatesStore((state) => state.followedLines);
  return (
    <Screen showBack title={strings.preferencesTitle} eyebrow={strings.title}>
      <Section title={strings.yourLines}>
        <ListCard>
          {followedLines.map((line) => (
            <LineRow key={line.lineId} line={line} onUnfollow={() => offerUndo(line)} />
          ))}
          <ListRow
            title={strings.findLine}
            subtitle={followedLines.length === 0 ? strings.noFollowedLines : undefined}
            leading={<IconTile icon={Search} />}
            onPress={() => router.push("/find-line")}
          />
        </ListCard>
      </Section>
      <AlertSettings />
      <LineSuggestions hidesFollowed />
    </Screen>
  );
}
