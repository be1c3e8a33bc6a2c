import type { ReactNode } from "react";

import { Button, ListCard, ListRow, Section } from "@/components/ui";
import { clearRecentSearches, restoreRecentSearches, useRecentsStore } from "@/store/recentsStore";
import { showUndoToast } from "@/store/toastStore";

import { strings } from "../strings";

export function RecentsSection(): ReactNode {
  const { recents } = useRecentsStore();

  function clearRecents(): void {
    clearRecentSearches();
    showUndoToast(strings.recentsCleared, () => restoreRecentSearches(recents));
  }

  return (
    <Section title={strings.yourData}>
      <ListCard>
        <ListRow
          title={strings.recents}
          subtitle={strings.recentCount(recents.length)}
          trailing={
            <Button
              label={strings.clear}
              aria-label={strings.clearRecents}
              variant="danger"
              size="small"
              disabled={recents.length === 0}
              onPress={clearRecents}
            />
          }
        />
      </ListCard>
    </Section>
  );
}
