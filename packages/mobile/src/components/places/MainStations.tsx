import type { Place } from "@thonder/domain";
import type { ReactNode } from "react";

import { useNetwork } from "@/api/useNetwork";
import { ErrorBanner } from "@/components/feedback";
import { SkeletonList } from "@/components/ui";

import { PlaceSection } from "./PlaceSection";

interface MainStationsProps {
  title: string;
  onSelect: (place: Place) => void;
}

export function MainStations({ title, onSelect }: MainStationsProps): ReactNode {
  const { data, error, refetch } = useNetwork();
  if (data) return <PlaceSection title={title} places={data.mainStations} onSelect={onSelect} />;
  return error ? <ErrorBanner error={error} onRetry={refetch} /> : <SkeletonList rowCount={3} />;
}
