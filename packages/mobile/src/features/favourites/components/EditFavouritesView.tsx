import { useRouter } from "expo-router";
import Star from "lucide-react-native/icons/star";
import type { ReactNode } from "react";
import ReorderableList from "react-native-reorderable-list";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { EmptyState } from "@/components/feedback";
import { Screen } from "@/components/layout";
import { moveFavourite, useFavouritesStore } from "@/store/favouritesStore";
import { spacing } from "@/theme";

import { strings } from "../strings";
import { EditableFavouriteRow } from "./EditableFavouriteRow";

export function EditFavouritesView(): ReactNode {
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const { favourites } = useFavouritesStore();

  if (favourites.length === 0) {
    return (
      <Screen title={strings.title} showBack>
        <EmptyState
          icon={Star}
          title={strings.emptyTitle}
          message={strings.emptyMessage}
          action={{ label: strings.findStop, onPress: () => router.dismissTo("/departures") }}
        />
      </Screen>
    );
  }
  return (
    <Screen title={strings.title} eyebrow={strings.editEyebrow} showBack scrollable={false}>
      <ReorderableList
        data={favourites}
        keyExtractor={({ placeId }) => placeId}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
        renderItem={({ item, index }) => (
          <EditableFavouriteRow favourite={item} index={index} favouriteCount={favourites.length} />
        )}
        onReorder={({ from, to }) => moveFavourite(favourites[from].placeId, to)}
      />
    </Screen>
  );
}
