import { useRouter } from "expo-router";
import RouteOff from "lucide-react-native/icons/route-off";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/feedback";
import { Banner, Button } from "@/components/ui";
import { getResultsHref, type PlanSearch } from "@/lib/planLink";
import { strings as sharedStrings } from "@/lib/strings";

import { useEditSearch } from "../hooks/useEditSearch";
import type { PlanResults } from "../hooks/usePlanResults";
import { explainNoJourney } from "../lib/explainNoJourney";
import { noJourneyStrings } from "../strings";

interface NoJourneyStateProps {
  search: PlanSearch;
  results: PlanResults;
}

export function NoJourneyState({
  search,
  results: { request, response },
}: NoJourneyStateProps): ReactNode {
  const router = useRouter();
  const editSearch = useEditSearch(search);
  const { title, message, suggestions } = explainNoJourney(
    { ...request, time: search.time },
    response,
  );
  return (
    <>
      {response.reason !== "no_timetable" && response.modesWithoutTimetable.length > 0 && (
        <Banner
          tone="warning"
          message={sharedStrings.noTimetable(response.modesWithoutTimetable)}
        />
      )}
      <EmptyState icon={RouteOff} title={title} message={message}>
        {suggestions.map(({ label, changes }, suggestionIndex) => (
          <Button
            key={label}
            label={label}
            variant={suggestionIndex === 0 ? "primary" : "secondary"}
            onPress={() => router.replace(getResultsHref({ ...search, ...changes }))}
          />
        ))}
        <Button
          label={noJourneyStrings.changeSearch}
          variant={suggestions.length === 0 ? "primary" : "ghost"}
          onPress={editSearch}
        />
      </EmptyState>
    </>
  );
}
