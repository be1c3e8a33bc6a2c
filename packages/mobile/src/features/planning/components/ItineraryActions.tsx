import Check from "lucide-react-native/icons/check";
import History from "lucide-react-native/icons/rotate-ccw-clock";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { MODE_ICONS } from "@/components/transit";
import { Button, Icon, Row, Text } from "@/components/ui";
import { getReturnSearch } from "@/lib/getReturnSearch";
import { addRecentSearch, isSameSearch, useRecentsStore } from "@/store/recentsStore";
import { MIN_TARGET_SIZE, spacing } from "@/theme";

import { useEditSearch } from "../hooks/useEditSearch";
import { detailStrings as strings } from "../strings";
import type { ItineraryContext } from "../types";

export function ItineraryActions({
  request,
  itinerary,
  children,
}: ItineraryContext & { children: ReactNode }): ReactNode {
  const isSaved = useRecentsStore(({ recents }) =>
    recents.some((recent) => isSameSearch(recent, request)),
  );
  const returnSearch = getReturnSearch(request, itinerary);
  const editReturnSearch = useEditSearch(returnSearch);
  return (
    <Row wrap align="stretch">
      {children}
      {isSaved ? (
        <Row role="status" justify="center" style={[styles.action, styles.saved]}>
          <Icon icon={Check} size={18} color="success" />
          <Text variant="label" color="success">
            {strings.savedToRecents}
          </Text>
        </Row>
      ) : (
        <Button
          label={strings.saveToRecents}
          icon={History}
          variant="secondary"
          size="small"
          onPress={() => addRecentSearch(request)}
          style={styles.action}
        />
      )}
      {returnSearch.parkedAt && (
        <Button
          label={strings.planReturn}
          icon={MODE_ICONS.car}
          variant="secondary"
          size="small"
          onPress={editReturnSearch}
          style={styles.action}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  saved: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: spacing.lg },
});
