import { formatRegionalTime, getRegionalDate } from "@thonder/domain";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";

import { StaleDataBanner } from "@/components/feedback";
import { Screen } from "@/components/layout";
import { Banner, IconButton } from "@/components/ui";
import { useNow } from "@/hooks/useNow";
import { formatDay, formatJourneyEnds } from "@/lib/format";
import type { PlanSearch } from "@/lib/planLink";

import { usePlanResults } from "../hooks/usePlanResults";
import { strings } from "../strings";
import { NoJourneyState } from "./NoJourneyState";
import { PlanErrorState } from "./PlanErrorState";
import { ResultsList, type ResultsSlots } from "./ResultsList";
import { ResultsSkeleton } from "./ResultsSkeleton";

interface ResultsViewProps extends ResultsSlots {
  search: PlanSearch;
  /** True when a link to an itinerary that no longer runs led here. */
  isReplacement?: boolean;
}

export function ResultsView({ search, isReplacement, ...slots }: ResultsViewProps): ReactNode {
  const nowMs = useNow();
  const { request, results, error, isLoading, showPage, refresh } = usePlanResults(search);
  const { time, timeMode } = results?.request ?? request;
  const screenProps = {
    showBack: true,
    action: (
      <IconButton icon={RefreshCw} label={strings.refresh} variant="plain" onPress={refresh} />
    ),
    title: formatJourneyEnds(search),
    eyebrow: `${formatDay(getRegionalDate(time), nowMs)}, ${strings.searchTime[timeMode]} ${formatRegionalTime(time)}`,
  };

  if (!results || error?.code === "date_too_far") {
    return (
      <Screen {...screenProps}>
        {error ? (
          <PlanErrorState search={search} error={error} onRetry={refresh} />
        ) : (
          <ResultsSkeleton />
        )}
      </Screen>
    );
  }
  if (results.response.itineraries.length === 0) {
    return (
      <Screen {...screenProps}>
        <NoJourneyState search={search} results={results} />
      </Screen>
    );
  }
  return (
    <Screen {...screenProps} scrollable={false}>
      <ResultsList
        results={results}
        isLatestFirst={search.timeMode === "arrive"}
        isLoading={isLoading}
        slots={slots}
        onShowPage={showPage}
        onRefresh={refresh}
        notices={
          <>
            <StaleDataBanner error={error} updatedAtMs={results.updatedAtMs} onRetry={refresh} />
            {isReplacement && (
              <Banner
                tone="warning"
                message={strings.journeyGone}
                detail={strings.journeyGoneDetail}
              />
            )}
          </>
        }
      />
    </Screen>
  );
}
