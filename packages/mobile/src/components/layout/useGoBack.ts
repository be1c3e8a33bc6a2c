import { useRouter } from "expo-router";

/** Returns a function that goes back, or to Home from a screen that a link opened. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace("/"));
}
