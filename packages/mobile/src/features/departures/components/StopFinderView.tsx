import { useIsRestoring } from "@tanstack/react-query";
import type { Place } from "@thonder/domain";
import { useRouter } from "expo-router";
import { type ReactNode, useState } from "react";
import { Keyboard } from "react-native";

import { OfflineBanner } from "@/components/feedback";
import { Screen, SearchLayout } from "@/components/layout";
import { PlaceSearchField, PlaceSearchResults, usePlaceSearch } from "@/components/places";
import { useIsOnline } from "@/hooks/useIsOnline";
import { getStopHref } from "@/lib/departureLinks";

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
      <SearchLayout
        field={<PlaceSearchField scope="stops" value={text} onChangeText={setText} />}
        results={search.isActive && <PlaceSearchResults search={search} onSelect={openBoard} />}
      >
        {!isOnline && <OfflineBanner detail={strings.offlineDetail} />}
        {favourites}
        {isOnline && <StopSuggestions onSelect={openBoard} />}
        {!isOnline && !isCacheRestoring && <SavedBoards onSelect={openBoard} />}
      </SearchLayout>
    </Screen>
  );
}
