import {
  type EndpointRequest,
  getServiceDate,
  type Itinerary,
  MINUTE_MS,
  type PlanRequest,
} from "@thonder/domain";
import { useRouter } from "expo-router";
import { create } from "zustand";

import { useApiQuery } from "@/api/useApiQuery";
import { useNow } from "@/hooks/useNow";
import { getReturnSearch } from "@/lib/getReturnSearch";
import { getResultsHref } from "@/lib/planLink";
import { getRideOptions } from "@/lib/rides";
import { isAtSavedPlace, useSavedPlacesStore } from "@/store/savedPlacesStore";

import { describeWayBack, type WayBackAdvice } from "../lib/describeWayBack";

const REFRESH_INTERVAL_MS = 2 * MINUTE_MS;

/** The last return that was opened from a banner. Its own results need no way back. */
const useOpenedReturnStore = create<{ key: string | null }>(() => ({ key: null }));

function getSearchKey({
  from,
  to,
  serviceDate,
}: Pick<EndpointRequest<"findLastJourney">, "from" | "to" | "serviceDate">): string {
  return JSON.stringify([from.id, to.id, serviceDate]);
}

/** `itinerary` has a ride. `advice` is null while loading, on failure, and on the way home. */
export function useWayBack(
  request: PlanRequest,
  itinerary: Itinerary,
): { advice: WayBackAdvice | null; planReturn: () => void } {
  const router = useRouter();
  const nowMs = useNow();
  const home = useSavedPlacesStore((places) => places.home);
  const openedReturnKey = useOpenedReturnStore(({ key }) => key);

  const serviceDate = getServiceDate(itinerary.arriveAt);
  const isReturn =
    isAtSavedPlace(request.to, home) ||
    request.parkedAt !== undefined ||
    openedReturnKey === getSearchKey({ ...request, serviceDate });
  const options = getRideOptions(request, itinerary);
  const returnSearch = getReturnSearch({ ...request, ...options }, itinerary);
  const { from, to, modes, parkedAt } = returnSearch;
  const input = { ...options, from, to, modes, parkedAt, serviceDate };
  const { data } = useApiQuery("findLastJourney", isReturn ? null : input, {
    pollIntervalMs: REFRESH_INTERVAL_MS,
    staleTimeMs: REFRESH_INTERVAL_MS,
  });
  const advice = data
    ? describeWayBack(data, { serviceDate, arriveAt: itinerary.arriveAt }, nowMs)
    : null;

  function planReturn(): void {
    useOpenedReturnStore.setState({ key: getSearchKey(input) });
    const lastArrival = advice?.lastJourney?.arriveAt;
    router.push(
      getResultsHref(
        lastArrival ? { ...returnSearch, time: lastArrival, timeMode: "arrive" } : returnSearch,
      ),
    );
  }

  return { advice, planReturn };
}
