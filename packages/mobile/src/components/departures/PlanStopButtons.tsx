import { isSamePlace, type Place } from "@thonder/domain";
import CircleDot from "lucide-react-native/icons/circle-dot";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { JourneyEnd } from "@/lib/rides";
import { getPlanDraft } from "@/store/planDraftStore";
import { spacing } from "@/theme";

import { useQuickPlan } from "../places";
import { Button, Row } from "../ui";
import { strings } from "./strings";

const JOURNEY_ENDS = [
  { end: "from", icon: CircleDot },
  { end: "to", icon: MapPin },
] as const;

interface PlanStopButtonsProps {
  place: Place;
  variant: "secondary" | "ghost";
}

/** Plans from or to `place` in one press, and asks for the other end only when the draft lacks it. */
export function PlanStopButtons({ place, variant }: PlanStopButtonsProps): ReactNode {
  const { planJourney, endPicker } = useQuickPlan();

  function planWithStop(end: JourneyEnd): void {
    const draftPlace = getPlanDraft()[end === "from" ? "to" : "from"];
    const otherPlace = draftPlace && !isSamePlace(draftPlace, place) ? draftPlace : null;
    planJourney(end === "from" ? { from: place, to: otherPlace } : { from: otherPlace, to: place });
  }

  return (
    <Row wrap style={styles.row}>
      {JOURNEY_ENDS.map(({ end, icon }) => (
        <Button
          key={end}
          label={strings.planButton[end]}
          aria-label={strings.planLabel(strings.planButton[end], place.name)}
          icon={icon}
          variant={variant}
          size="small"
          style={styles[variant]}
          onPress={() => planWithStop(end)}
        />
      ))}
      {endPicker}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: spacing.xs },
  secondary: { flexGrow: 1, minWidth: "45%" },
  ghost: { paddingHorizontal: spacing.sm },
});
