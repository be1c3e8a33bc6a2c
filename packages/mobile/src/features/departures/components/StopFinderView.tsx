import { useIsRestoring } from "@tanstack/react-query";
import type { Place } from "@thonder/domain";
import { useRouter } from "expo-router";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { type ReactNode, useState } from "react";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";

import { Screen } from "@/components/layout";
import { PlaceSearchField, PlaceSearchResults, usePlaceSearch } from "@/components/places";
import { Banner } from "@/components/ui";
import { useIsOnline } from "@/hooks/useIsOnline";
import { getStopHref } from "@/lib/departureLinks";
import { spacing } from "@/theme";

import { strings } from "../strings";
import { SavedBoards } from "./SavedBoards";
import { StopSuggestions } from "./StopSuggestions";

export function StopFinderView({ favourites }: { favourites: ReactNode }): ReactNode {
  const router = useRouter();
  const isOnline = useIsOnline();
  const isCacheRestoring = useIsRestoring();
  const [text, setText] = useState("");
  const search = usePlaceSearch(text, "stops");

  function openBoard({ id }: Place): void {
    Keyboard.dismiss();
    router.push(getStopHref(id));
  }

  return (
    <Screen title={strings.title} eyebrow={strings.finderEyebrow} scrollable={false}>
      <View style={styles.field}>
        <PlaceSearchField scope="stops" value={text} onChangeText={setText} />
      </View>
      {search.isActive ? (
        <PlaceSearchResults search={search} onSelect={openBoard} />
      ) : (
        <ScrollView
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {!isOnline && (
            <Banner
              tone="warning"
              icon={WifiOff}
              message={strings.offline}
              detail={strings.offlineDetail}
            />
          )}
          {favourites}
          {isOnline && <StopSuggestions onSelect={openBoard} />}
          {!isOnline && !isCacheRestoring && <SavedBoards onSelect={openBoard} />}
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
