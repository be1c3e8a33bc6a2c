import { formatRegionalTime, type Place, type TransitMode } from "@thonder/domain";
import { useRouter } from "expo-router";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { PlanStopButtons, useStopResolution } from "@/components/departures";
import { ErrorState } from "@/components/feedback";
import { Screen } from "@/components/layout";
import { describePlace, StepFreeStatus } from "@/components/places";
import { Caption, Row, SkeletonList } from "@/components/ui";
import { useNow } from "@/hooks/useNow";
import { correctDeviceTime } from "@/store/clockStore";
import { useFavourite } from "@/store/favouritesStore";
import { spacing } from "@/theme";

import { type Board, useBoard } from "../hooks/useBoard";
import { strings } from "../strings";
import { BoardDepartures } from "./BoardDepartures";
import { FindStopState } from "./FindStopState";
import { LiveDataNotice } from "./LiveDataNotice";
import { ModeFilter } from "./ModeFilter";

interface BoardViewProps {
  stopId: string;
  renderHeaderAction: (stop: Place) => ReactNode;
  /** Content above the departures. */
  renderNotices?: (board: Board) => ReactNode;
  /** Content below the departures. */
  renderFooter?: (board: Board) => ReactNode;
}

export function BoardView({
  stopId,
  renderHeaderAction,
  renderNotices,
  renderFooter,
}: BoardViewProps): ReactNode {
  const router = useRouter();
  const nowMs = useNow();
  const [mode, setMode] = useState<TransitMode | null>(null);
  const { board, dataUpdatedAt, query } = useBoard(stopId, mode);
  const resolution = useStopResolution(stopId, query.error, ({ id }) =>
    router.setParams({ stopId: id }),
  );
  const favourite = useFavourite(stopId);
  const stop = board ? board.stop : favourite?.place;
  const header = stop
    ? { title: stop.name, action: renderHeaderAction(stop) }
    : { title: strings.title };

  if (resolution === "removed") {
    return (
      <Screen {...header} showBack>
        <FindStopState
          icon={MapPinOff}
          title={strings.stopRemovedTitle}
          message={strings.stopRemovedMessage}
        />
      </Screen>
    );
  }
  if (!board || resolution === "resolving") {
    return (
      <Screen {...header} showBack>
        {query.error && resolution === "known" ? (
          <ErrorState error={query.error} onRetry={query.refetch} />
        ) : (
          <SkeletonList rowCount={8} />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      {...header}
      eyebrow={strings.boardEyebrow(formatRegionalTime(correctDeviceTime(dataUpdatedAt)))}
      showBack
      onRefresh={query.refetch}
      footer={<PlanStopButtons place={board.stop} variant="secondary" />}
    >
      <Row wrap justify="space-between" style={styles.summary}>
        <Caption>{describePlace(board.stop)}</Caption>
        <StepFreeStatus stepFree={board.stop.stepFree} />
      </Row>
      {board.modes.length > 1 && <ModeFilter modes={board.modes} value={mode} onChange={setMode} />}
      <LiveDataNotice
        realtimeStatus={board.realtimeStatus}
        error={query.error}
        updatedAtMs={dataUpdatedAt}
        onRetry={query.refetch}
      />
      {renderNotices?.(board)}
      <BoardDepartures board={board} query={query} nowMs={nowMs} />
      {renderFooter?.(board)}
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { rowGap: 2, paddingHorizontal: spacing.xs } });
