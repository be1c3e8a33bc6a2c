import type { Itinerary, PlanRequest } from "@thonder/domain";
import type { ReactNode } from "react";

/** Draws Itinerary detail for a feature that has its own source of the itinerary. */
export type DetailRenderer = (props: {
  request: PlanRequest;
  itinerary: Itinerary;
  notices: ReactNode;
}) => ReactNode;
