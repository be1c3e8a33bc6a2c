import Check from "lucide-react-native/icons/check";
import History from "lucide-react-native/icons/rotate-ccw-clock";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { MODE_ICONS } from "@/components/transit";
import { Button, Row } from "@/components/ui";
import { getReturnSearch } from "@/lib/getReturnSearch";
import { addRecentSearch, isSameSearch, useRecentsStore } from "@/store/recentsStore";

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
      <Button
        label={isSaved ? strings.savedToRecents : strings.saveToRecents}
        icon={isSaved ? Check : History}
        variant="secondary"
        size="small"
        disabled={isSaved}
        onPress={() => addRecentSearch(request)}
        style={styles.action}
      />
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
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
