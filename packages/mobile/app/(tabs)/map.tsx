import { idSchema } from "@thonder/domain";
import { useLocalSearchParams, useRouter } from "expo-router";
import type { ReactNode } from "react";

import { LiveMapView } from "@/features/map/components/LiveMapView";
import { useIsPushed } from "@/features/map/hooks/useIsPushed";
import { useGoHome } from "@/hooks/useGoHome";
import { getStopHref, getTripHref } from "@/lib/departureLinks";
import { updatePlanDraft } from "@/store/planDraftStore";

export default function MapRoute(): ReactNode {
  const router = useRouter();
  const params = useLocalSearchParams();
  const goHome = useGoHome();
  const isPushed = useIsPushed();
  return (
    <LiveMapView
      trackedVehicleId={idSchema.safeParse(params.vehicleId).data ?? null}
      onBack={isPushed ? () => router.dismiss() : undefined}
      onTrackVehicle={(vehicleId) => router.setParams({ vehicleId: vehicleId ?? undefined })}
      onOpenStop={(stopId) => router.push(getStopHref(stopId))}
      onOpenTrip={({ tripId, serviceDate }) => router.push(getTripHref({ tripId, serviceDate }))}
      onChoosePlace={(end, place) => {
        updatePlanDraft({ [end]: place });
        goHome();
      }}
    />
  );
}
