import { getRegionalDate } from "@thonder/domain";
import { useRouter } from "expo-router";
import Settings from "lucide-react-native/icons/settings";
import { type ReactNode, useEffect, useRef, useState } from "react";
import type { ScrollView } from "react-native";

import { Screen } from "@/components/layout";
import { MainStations, PlacePicker, useQuickPlan } from "@/components/places";
import { IconButton } from "@/components/ui";
import { useNow } from "@/hooks/useNow";
import { useStartPlan } from "@/hooks/useStartPlan";
import { formatLongDate } from "@/lib/format";
import {
  getPlanDraft,
  type PlanDraft,
  updatePlanDraft,
  usePlanDraftStore,
} from "@/store/planDraftStore";
import { useRecentsStore } from "@/store/recentsStore";

import { strings } from "../strings";
import { type PlaceField, PlanForm } from "./PlanForm";
import { RecentSearches } from "./RecentSearches";

interface HomeViewProps {
  beforeForm?: ReactNode;
  afterForm?: ReactNode;
}

export function HomeView({ beforeForm, afterForm }: HomeViewProps): ReactNode {
  const router = useRouter();
  const startPlan = useStartPlan();
  const nowMs = useNow();
  const { recents } = useRecentsStore();
  const error = usePlanDraftStore((draft) => draft.error);
  const { planJourney, endPicker } = useQuickPlan();
  const scrollRef = useRef<ScrollView>(null);
  const [editedField, setEditedField] = useState<PlaceField | null>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);

  useEffect(() => {
    if (error) scrollRef.current?.scrollTo({ y: 0 });
  }, [error]);

  function submitDraft(changes?: Partial<PlanDraft>): void {
    setIsSubmitting(true);
    void startPlan(changes).finally(() => setIsSubmitting(false));
  }

  return (
    <>
      <Screen
        title={strings.title}
        eyebrow={formatLongDate(getRegionalDate(nowMs))}
        action={
          <IconButton
            icon={Settings}
            label={strings.settings}
            onPress={() => router.navigate("/settings")}
          />
        }
        scrollRef={scrollRef}
      >
        {beforeForm}
        <PlanForm isSubmitting={isSubmitting} onEditPlace={setEditedField} onSubmit={submitDraft} />
        {afterForm}
        {recents.length > 0 ? (
          <RecentSearches
            recents={recents}
            onSelect={(recent) => submitDraft({ from: recent.from, to: recent.to })}
          />
        ) : (
          <MainStations
            title={strings.mainStations}
            onSelect={(to) => planJourney({ from: getPlanDraft().from, to })}
          />
        )}
      </Screen>
      {editedField && (
        <PlacePicker
          title={strings.pickerTitle[editedField]}
          allowCurrentLocation={editedField !== "parkedAt"}
          onSelect={(place) => {
            setEditedField(null);
            updatePlanDraft({ [editedField]: place });
          }}
          onClose={() => setEditedField(null)}
        />
      )}
      {endPicker}
    </>
  );
}
