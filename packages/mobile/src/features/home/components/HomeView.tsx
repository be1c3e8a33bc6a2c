import { getRegionalDate, type Place } from "@thonder/domain";
import { useRouter } from "expo-router";
import Settings from "lucide-react-native/icons/settings";
import { type ReactNode, useEffect, useRef, useState } from "react";
import type { ScrollView } from "react-native";

import { useNetwork } from "@/api/useNetwork";
import { Screen } from "@/components/layout";
import { PlacePicker, PlaceSection } from "@/components/places";
import { IconButton } from "@/components/ui";
import { useNow } from "@/hooks/useNow";
import { useStartPlan } from "@/hooks/useStartPlan";
import { formatLongDate } from "@/lib/format";
import { isLocationUsable, useLocationStore } from "@/store/locationStore";
import { type PlanDraft, updatePlanDraft, usePlanDraftStore } from "@/store/planDraftStore";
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
  const network = useNetwork();
  const { recents } = useRecentsStore();
  const { from, error } = usePlanDraftStore();
  const hasLocation = useLocationStore(isLocationUsable);
  const scrollRef = useRef<ScrollView>(null);
  const [picker, setPicker] = useState<{ field: PlaceField; submitsOnSelect?: boolean } | null>(
    null,
  );
  const [isSubmitting, setIsSubmitting] = useState(false);

  useEffect(() => {
    if (error) scrollRef.current?.scrollTo({ y: 0 });
  }, [error]);

  function submitDraft(changes?: Partial<PlanDraft>): void {
    setIsSubmitting(true);
    void startPlan(changes).finally(() => setIsSubmitting(false));
  }

  function planToStation(to: Place): void {
    if (from || hasLocation) return submitDraft({ to });
    updatePlanDraft({ to });
    setPicker({ field: "from", submitsOnSelect: true });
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
        <PlanForm
          isSubmitting={isSubmitting}
          onEditPlace={(field) => setPicker({ field })}
          onSubmit={submitDraft}
        />
        {afterForm}
        {recents.length > 0 ? (
          <RecentSearches
            recents={recents}
            onSelect={(recent) => submitDraft({ from: recent.from, to: recent.to })}
          />
        ) : (
          <PlaceSection
            title={strings.mainStations}
            places={network.data?.mainStations ?? []}
            onSelect={planToStation}
          />
        )}
      </Screen>
      {picker && (
        <PlacePicker
          title={strings.pickerTitle[picker.field]}
          allowCurrentLocation={picker.field !== "parkedAt"}
          onSelect={(place) => {
            setPicker(null);
            if (picker.submitsOnSelect) submitDraft({ [picker.field]: place });
            else updatePlanDraft({ [picker.field]: place });
          }}
          onClose={() => setPicker(null)}
        />
      )}
    </>
  );
}
