import { useFocusEffect, useNavigation } from "expo-router";
import { useCallback, useState } from "react";

/** Returns whether the tabs were pushed over another screen, as Track does from a journey. */
export function useIsPushed(): boolean {
  const navigation = useNavigation();
  const [isPushed, setIsPushed] = useState(false);
  useFocusEffect(
    useCallback(
      () => setIsPushed((navigation.getParent()?.getState().index ?? 0) > 0),
      [navigation],
    ),
  );
  return isPushed;
}
