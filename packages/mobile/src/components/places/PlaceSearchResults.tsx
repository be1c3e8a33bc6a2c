import { FlashList } from "@shopify/flash-list";
import type { Place } from "@thonder/domain";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { View } from "react-native";

import { EmptyState, ErrorState } from "@/components/feedback";
import { Divider, SkeletonList } from "@/components/ui";
import { createStyleHook, radius, spacing } from "@/theme";

import { PlaceRow } from "./PlaceRow";
import { strings } from "./strings";
import type { PlaceSearch } from "./usePlaceSearch";

interface PlaceSearchResultsProps {
  search: PlaceSearch;
  onSelect: (place: Place) => void;
}

function SearchStatus({ query, queryText }: PlaceSearch): ReactNode {
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  if (!query.data || query.isPlaceholderData) return <SkeletonList />;
  return (
    <EmptyState
      icon={SearchX}
      title={strings.noMatchTitle}
      message={strings.noMatchMessage(queryText)}
    />
  );
}

/** The scrolling results of an active search, with its loading, empty and error states. */
export function PlaceSearchResults({ search, onSelect }: PlaceSearchResultsProps): ReactNode {
  const styles = useStyles();
  const places = search.query.data?.places ?? [];
  return (
    <FlashList
      data={places}
      keyExtractor={(place) => place.id}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      ListEmptyComponent={<SearchStatus {...search} />}
      renderItem={({ item: place, index }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.firstRow,
            index === places.length - 1 && styles.lastRow,
          ]}
        >
          {index > 0 && <Divider />}
          <PlaceRow place={place} onPress={() => onSelect(place)} />
        </View>
      )}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  list: { padding: spacing.lg, paddingTop: spacing.xs },
  row: { paddingHorizontal: spacing.lg, backgroundColor: colors.card },
  firstRow: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
