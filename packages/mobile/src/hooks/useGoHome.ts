import { useRouter } from "expo-router";

import { useIsInsideTabs } from "./useIsInsideTabs";

/** Returns a function that closes the screens above the tabs and selects the Plan tab. */
export function useGoHome(): () => void {
  const router = useRouter();
  const isInsideTabs = useIsInsideTabs();
  return () => (isInsideTabs ? router.navigate("/") : router.dismissTo("/"));
}
