import { useRouter } from "expo-router";

/** Returns a function that closes every stacked screen and selects the Plan tab. */
export function useGoHome(): () => void {
  const router = useRouter();
  return () => {
    if (router.canDismiss()) router.dismissAll();
    router.navigate("/");
  };
}
