import { FlashList } from "@shopify/flash-list";
import { SERVICE_TYPES } from "@thonder/domain";
import { useRouter } from "expo-router";
import BellPlus from "lucide-react-native/icons/bell-plus";
import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { LastUpdated, RefreshButton } from "@/components/feedback";
import { useRefreshControl } from "@/components/layout";
import { Banner, Column, Section } from "@/components/ui";
import { useNow } from "@/hooks/useNow";
import { spacing } from "@/theme";

import { useFollowedLineIds } from "../hooks/useFollowedLineIds";
import { useUnreadDisruptions } from "../hooks/useUnreadDisruptions";
import { type DisruptionReport, getServiceStatus } from "../lib/getServiceStatus";
import {
  filterDisruptions,
  listUpdateRows,
  type UpdateFilter,
  type UpdateRow,
} from "../lib/listUpdateRows";
import { recordAlertIds } from "../lib/recordAlertIds";
import { strings } from "../strings";
import { DisruptionCard } from "./DisruptionCard";
import { NoUpdatesState } from "./NoUpdatesState";
import { ServiceStatusGrid } from "./ServiceStatusGrid";
import { UpdateFilters } from "./UpdateFilters";

interface UpdateListProps {
  report: DisruptionReport;
  /** Set after a failed refresh. It states the list's age. */
  staleNotice: ReactNode;
  onRefresh: () => Promise<unknown>;
}

export function UpdateList({ report, staleNotice, onRefresh }: UpdateListProps): ReactNode {
  const router = useRouter();
  const nowMs = Math.max(useNow(), report.fetchedAtMs);
  const refreshControl = useRefreshControl(onRefresh);
  const followedLineIds = useFollowedLineIds();
  const unreadDisruptions = useUnreadDisruptions();
  const [filter, setFilter] = useState<UpdateFilter>({});
  const disruptions = filterDisruptions(report.disruptions, {}, nowMs);
  const rows = listUpdateRows(
    filterDisruptions(disruptions, filter, nowMs),
    followedLineIds,
    nowMs,
  );
  const markAllRead = {
    label: strings.markAllRead,
    onPress: () => recordAlertIds("readAlertIds", unreadDisruptions),
  };

  const renderRow = ({ item: row }: { item: UpdateRow }): ReactElement => (
    <View style={styles.row}>
      {typeof row === "string" ? (
        <Section
          title={strings.sections[row]}
          action={row === "followed" && unreadDisruptions.length > 0 ? markAllRead : undefined}
        />
      ) : (
        <DisruptionCard disruption={row} isUnread={unreadDisruptions.includes(row)} nowMs={nowMs} />
      )}
    </View>
  );

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => (typeof row === "string" ? `section:${row}` : row.id)}
      getItemType={(row) => typeof row}
      refreshControl={refreshControl}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <Column gap="md" style={styles.row}>
          {staleNotice}
          <ServiceStatusGrid
            report={report}
            nowMs={nowMs}
            selected={filter.serviceType}
            onSelect={(serviceType) => setFilter({ serviceType })}
          />
          {followedLineIds.length === 0 && (
            <Banner
              icon={BellPlus}
              message={strings.followPrompt}
              detail={strings.followPromptDetail}
              onPress={() => router.push("/update-preferences")}
            />
          )}
          {disruptions.length > 0 && (
            <UpdateFilters disruptions={disruptions} filter={filter} onChange={setFilter} />
          )}
        </Column>
      }
      ListEmptyComponent={
        <NoUpdatesState
          hasInformation={SERVICE_TYPES.some(
            (serviceType) => getServiceStatus(report, serviceType, nowMs) !== "unknown",
          )}
          onClearFilter={disruptions.length > 0 ? () => setFilter({}) : undefined}
        />
      }
      ListFooterComponent={
        <Column>
          {!staleNotice && <LastUpdated updatedAtMs={report.fetchedAtMs} />}
          <RefreshButton onPress={onRefresh} />
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  row: { paddingBottom: spacing.md },
});
