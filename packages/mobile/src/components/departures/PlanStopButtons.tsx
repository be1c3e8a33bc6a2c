import { isSamePlace, type Place } from "@thonder/domain";
import CircleDot from "lucide-react-native/icons/circle-dot";
import MapPin from "lucide-react-native/icons/map-pin";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { useStartPlan } from "@/hooks/useStartPlan";
import { isLocationUsable, useLocationStore } from "@/store/locationStore";
import { updatePlanDraft, usePlanDraftStore } from "@/store/planDraftStore";
import { spacing } from "@/theme";

import { PlacePicker } from "../places";
import { Button, Row } from "../ui";
import { strings } from "./strings";

const JOURNEY_ENDS = [
  { end: "from", otherEnd: "to", icon: CircleDot },
  { end: "to", otherEnd: "from", icon: MapPin },
] as const;
type JourneyEnd = (typeof JOURNEY_ENDS)[number]["end"];

interface PlanStopButtonsProps {
  place: Place;
  variant: "secondary" | "ghost";
}

/** Plans from or to `place` in one press, and asks for the other end only when the draft lacks it. */
export function PlanStopButtons({ place, variant }: PlanStopButtonsProps): ReactNode {
  const startPlan = useStartPlan();
  const draft = usePlanDraftStore();
  const hasLocation = useLocationStore(isLocationUsable);
  const [missingEnd, setMissingEnd] = useState<JourneyEnd | null>(null);

  function planJourney(end: JourneyEnd, otherEnd: JourneyEnd): void {
    const draftPlace = draft[otherEnd];
    const otherPlace = draftPlace && !isSamePlace(draftPlace, place) ? draftPlace : null;
    const changes = { [end]: place, [otherEnd]: otherPlace };
    if (otherPlace || (otherEnd === "from" && hasLocation)) return void startPlan(changes);
    updatePlanDraft(changes);
    setMissingEnd(otherEnd);
  }

  return (
    <Row wrap style={styles.row}>
      {JOURNEY_ENDS.map(({ end, otherEnd, icon }) => (
        <Button
          key={end}
          label={strings.planButton[end]}
          aria-label={strings.planLabel(strings.planButton[end], place.name)}
          icon={icon}
          variant={variant}
          size="small"
          style={styles[variant]}
          onPress={() => planJourney(end, otherEnd)}
        />
      ))}
      {missingEnd && (
        <PlacePicker
          title={strings.pickerTitle[missingEnd]}
          allowCurrentLocation
          onSelect={(otherPlace) => {
            setMissingEnd(null);
            void startPlan({ [missingEnd]: otherPlace });
          }}
          onClose={() => setMissingEnd(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: spacing.xs },
  secondary: { flexGrow: 1, minWidth: "45%" },
  ghost: { paddingHorizontal: spacing.sm },
});
