import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { getRegionalDate, type Itinerary } from "@thonder/domain";
import { useRouter } from "expo-router";
import { type ReactNode, useRef } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useRefreshControl } from "@/components/layout";
import { Button, Column, Section } from "@/components/ui";
import { useNow } from "@/hooks/useNow";
import { countMinutesBetween, formatDay } from "@/lib/format";
import { getItineraryHref } from "@/lib/planLink";
import { hasRide } from "@/lib/rides";
import { spacing } from "@/theme";

import type { PlanResults } from "../hooks/usePlanResults";
import { getAdjacentPages, type ResultsPage } from "../lib/getAdjacentPages";
import { strings } from "../strings";
import type { ItineraryContext, ResultsContext } from "../types";
import { ItineraryCard } from "./ItineraryCard";
import { ResultsNotices } from "./ResultsNotices";

export interface ResultsSlots {
  /** Short badges on a card, which also join its spoken label. */
  getItineraryTags?: (context: ItineraryContext & ResultsContext) => string[];
  /** Content at the foot of a card; it may hold its own buttons. */
  renderItineraryNotes?: (context: ItineraryContext & ResultsContext) => ReactNode;
  renderFooter?: (context: ResultsContext) => ReactNode;
}

interface ResultsListProps {
  results: PlanResults;
  /** True for an arrive-by search, whose best result is the latest. */
  isLatestFirst: boolean;
  isLoading: boolean;
  notices: ReactNode;
  slots: ResultsSlots;
  onShowPage: (page: ResultsPage) => void;
  onRefresh: () => Promise<void>;
}

export function ResultsList({
  results,
  isLatestFirst,
  isLoading,
  notices,
  slots,
  onShowPage,
  onRefresh,
}: ResultsListProps): ReactNode {
  const router = useRouter();
  const nowMs = useNow();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef<FlashListRef<Itinerary>>(null);

  const {
    request,
    response: { itineraries },
  } = results;
  const orderedItineraries = isLatestFirst ? [...itineraries].reverse() : itineraries;
  const pages = getAdjacentPages(itineraries);
  const nextItinerary = itineraries.find(
    (itinerary) => hasRide(itinerary) && countMinutesBetween(nowMs, itinerary.departAt) >= 0,
  );

  const renderPageButton = (direction: "earlier" | "later"): ReactNode =>
    pages && (
      <Button
        label={strings[direction]}
        variant="ghost"
        size="small"
        disabled={isLoading}
        onPress={() => {
          onShowPage(pages[direction]);
          listRef.current?.scrollToOffset({ offset: 0, animated: false });
        }}
        style={styles.pageButton}
      />
    );

  return (
    <FlashList
      ref={listRef}
      data={orderedItineraries}
      keyExtractor={({ id }) => id}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ ...styles.list, paddingBottom: insets.bottom + spacing.lg }}
      ListHeaderComponent={
        <Column gap="md" style={styles.item}>
          {notices}
          <ResultsNotices results={results} nowMs={nowMs} />
          {renderPageButton(isLatestFirst ? "later" : "earlier")}
        </Column>
      }
      ListFooterComponent={
        <Column gap="md">
          {renderPageButton(isLatestFirst ? "earlier" : "later")}
          {slots.renderFooter?.({ request, itineraries })}
        </Column>
      }
      renderItem={({ item: itinerary, index }) => {
        const context = { request, itinerary, itineraries };
        const date = getRegionalDate(itinerary.departAt);
        const previousDate = getRegionalDate(
          orderedItineraries[index - 1]?.departAt ?? request.time,
        );
        return (
          <Column gap="sm" style={[styles.item, isLoading && styles.outdated]}>
            {date !== previousDate && <Section title={formatDay(date, nowMs)} />}
            <ItineraryCard
              itinerary={itinerary}
              nowMs={nowMs}
              isNext={itinerary === nextItinerary}
              showsAccess={request.accessible}
              tags={slots.getItineraryTags?.(context) ?? []}
              notes={slots.renderItineraryNotes?.(context)}
              onPress={() => router.navigate(getItineraryHref(request, itinerary.id))}
            />
          </Column>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  item: { paddingBottom: spacing.md },
  outdated: { opacity: 0.5 },
  pageButton: { marginVertical: -spacing.sm },
});
