import type { Place } from "@thonder/domain";
import { type ReactNode, useState } from "react";
import { ScrollView, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { SampleLabelFrame } from "@/components/feedback";
import { ScreenHeader } from "@/components/layout";
import { ModalLayer } from "@/components/ui";
import { createStyleHook, spacing } from "@/theme";

import { CurrentLocationOption } from "./CurrentLocationOption";
import { PlaceSearchField } from "./PlaceSearchField";
import { PlaceSearchResults } from "./PlaceSearchResults";
import { PlaceSuggestions } from "./PlaceSuggestions";
import { type PlaceScope, usePlaceSearch } from "./usePlaceSearch";

interface PlacePickerProps {
  title: string;
  scope?: PlaceScope;
  allowCurrentLocation?: boolean;
  /** Further choices above the suggestions. */
  children?: ReactNode;
  /** The caller closes the picker by unmounting it. */
  onSelect: (place: Place) => void;
  onClose: () => void;
}

/** The full-screen place search. */
export function PlacePicker({
  title,
  scope = "all",
  allowCurrentLocation,
  children,
  onSelect,
  onClose,
}: PlacePickerProps): ReactNode {
  const styles = useStyles();
  const [text, setText] = useState("");
  const search = usePlaceSearch(text, scope);
  return (
    <ModalLayer label={title} onClose={onClose}>
      <SafeAreaView edges={["bottom"]} style={styles.picker}>
        <SampleLabelFrame>
          <ScreenHeader title={title} onBack={onClose} />
        </SampleLabelFrame>
        <View style={styles.field}>
          <PlaceSearchField autoFocus scope={scope} value={text} onChangeText={setText} />
        </View>
        {search.isActive ? (
          <PlaceSearchResults search={search} onSelect={onSelect} />
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.suggestions}
          >
            {allowCurrentLocation && <CurrentLocationOption onSelect={onSelect} />}
            {children}
            <PlaceSuggestions scope={scope} onSelect={onSelect} />
          </ScrollView>
        )}
      </SafeAreaView>
    </ModalLayer>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  picker: { flex: 1, backgroundColor: colors.background },
  field: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  suggestions: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
}));
