import { toEpochMs } from "@thonder/domain";
import History from "lucide-react-native/icons/rotate-ccw-clock";
import type { ReactNode } from "react";

import { LastUpdated } from "@/components/feedback";
import { Icon, ListCard, ListRow, Section } from "@/components/ui";
import { useIsOnline } from "@/hooks/useIsOnline";
import { formatJourneyEnds } from "@/lib/format";
import type { RecentSearch } from "@/store/recentsStore";

import { strings } from "../strings";

interface RecentSearchesProps {
  /** Not empty, newest first. */
  recents: RecentSearch[];
  onSelect: (recent: RecentSearch) => void;
}

export function RecentSearches({ recents, onSelect }: RecentSearchesProps): ReactNode {
  const isOnline = useIsOnline();
  return (
    <Section title={strings.recentSearches}>
      <ListCard>
        {recents.map((recent) => (
          <ListRow
            key={recent.id}
            testID="recent-search"
            title={formatJourneyEnds(recent)}
            leading={<Icon icon={History} color="textSecondary" />}
            onPress={() => onSelect(recent)}
          />
        ))}
      </ListCard>
      {!isOnline && <LastUpdated updatedAtMs={toEpochMs(recents[0].searchedAt)} />}
    </Section>
  );
}
