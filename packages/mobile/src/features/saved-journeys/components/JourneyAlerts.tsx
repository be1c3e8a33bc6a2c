import type { JourneyProblem } from "@thonder/domain";
import { useRouter } from "expo-router";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import type { ReactNode } from "react";

import { Banner, Button } from "@/components/ui";
import { getResultsHref } from "@/lib/planLink";
import type { SavedJourney } from "@/store/savedJourneysStore";

import { describeProblem, listTimetableChanges } from "../lib/describeProblem";
import { listReplanSearches } from "../lib/listReplanSearches";
import { problemStrings as strings } from "../strings";

interface JourneyAlertsProps {
  journey: SavedJourney;
  problem: JourneyProblem | null;
  nowMs: number;
}

export function JourneyAlerts({ journey, problem, nowMs }: JourneyAlertsProps): ReactNode {
  const router = useRouter();
  const timetableChanges = listTimetableChanges(journey);
  const searches = problem ? listReplanSearches(journey, problem, nowMs) : [];
  return (
    <>
      {timetableChanges.length > 0 && (
        <Banner
          tone="warning"
          icon={CalendarClock}
          message={strings.timetableChanged}
          detail={timetableChanges.join(" ")}
        />
      )}
      {problem && <Banner tone="danger" message={describeProblem(problem)} />}
      {searches.map((search, index) => (
        <Button
          key={index}
          label={strings.replan(search.from.name)}
          variant={index === 0 ? "primary" : "secondary"}
          size="small"
          onPress={() => router.push(getResultsHref(search))}
        />
      ))}
    </>
  );
}
