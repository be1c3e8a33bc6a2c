import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { BoardView } from "@/features/departures/components/BoardView";
import { FavouriteButton } from "@/features/favourites/components/FavouriteButton";
import { BoardNotices } from "@/features/updates/components/DisruptionNotices";
import { FollowLineChips } from "@/features/updates/components/FollowLineChips";

export default function StopRoute(): ReactNode {
  const { stopId } = useLocalSearchParams<{ stopId: string }>();
  return (
    <BoardView
      key={stopId}
      stopId={stopId}
      renderHeaderAction={(stop) => <FavouriteButton place={stop} />}
      renderNotices={(board) => <BoardNotices board={board} />}
      renderFooter={(board) => <FollowLineChips lines={board.departures} />}
    />
  );
}
