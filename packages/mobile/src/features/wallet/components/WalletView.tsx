import { FlashList } from "@shopify/flash-list";
import { useRouter } from "expo-router";
import HardDrive from "lucide-react-native/icons/hard-drive";
import Plus from "lucide-react-native/icons/plus";
import Ticket from "lucide-react-native/icons/ticket";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { EmptyState, LastUpdated } from "@/components/feedback";
import { Screen } from "@/components/layout";
import { Button, Section } from "@/components/ui";
import { useNow } from "@/hooks/useNow";
import { getBuyHref, getTicketHref } from "@/lib/ticketLink";
import { loadWallet, useWalletStore } from "@/store/wallet";
import { spacing } from "@/theme";

import { useWalletRefresh } from "../hooks/useWalletSync";
import { getLastUpdatedAtMs } from "../lib/syncWallet";
import { isRemovable, listWalletRows, type WalletGroup, type WalletItem } from "../lib/walletItem";
import { strings } from "../strings";
import { ActiveTicketCard } from "./ActiveTicketCard";
import { TicketRow } from "./TicketRow";
import { TicketSwipeable } from "./TicketSwipeable";
import { WalletNotices } from "./WalletNotices";

function getRowType(row: WalletGroup | WalletItem): string {
  if (typeof row === "string") return "heading";
  return isRemovable(row) ? "removable" : row.state;
}

function WalletRow({ row, nowMs }: { row: WalletGroup | WalletItem; nowMs: number }): ReactNode {
  const router = useRouter();
  if (typeof row === "string") return <Section title={strings.groups[row]} />;
  const TicketCard = row.state === "active" ? ActiveTicketCard : TicketRow;
  return (
    // The key closes the swipe of a recycled row.
    <TicketSwipeable key={row.id} item={row} onPress={() => router.push(getTicketHref(row.id))}>
      {(onPress) => <TicketCard item={row} nowMs={nowMs} onPress={onPress} />}
    </TicketSwipeable>
  );
}

export function WalletView(): ReactNode {
  const router = useRouter();
  const nowMs = useNow();
  const entries = useWalletStore((state) => state.entries);
  const isLoaded = useWalletStore((state) => state.isLoaded);
  const { error, refetch } = useWalletRefresh();

  const rows = listWalletRows(entries, nowMs);
  const updatedAtMs = getLastUpdatedAtMs(entries);
  const buyAction = { label: strings.buy, onPress: () => router.push(getBuyHref({})) };
  return (
    <Screen
      title={strings.title}
      eyebrow={strings.eyebrow}
      scrollable={false}
      action={
        rows.length > 0 && <Button {...buyAction} variant="outline" size="small" icon={Plus} />
      }
    >
      <FlashList
        data={rows}
        keyExtractor={(row) => (typeof row === "string" ? row : row.id)}
        getItemType={getRowType}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <WalletRow row={item} nowMs={nowMs} />
          </View>
        )}
        ListHeaderComponent={WalletNotices}
        ListEmptyComponent={
          isLoaded ? (
            <EmptyState icon={Ticket} {...strings.empty} action={buyAction} />
          ) : (
            <EmptyState
              icon={HardDrive}
              {...strings.unreadWallet}
              action={{ label: strings.retry, onPress: loadWallet }}
            />
          )
        }
        ListFooterComponent={
          updatedAtMs > 0 ? (
            <LastUpdated updatedAtMs={updatedAtMs} onRetry={error ? refetch : undefined} />
          ) : null
        }
        ListFooterComponentStyle={styles.footer}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  row: { paddingVertical: spacing.xs },
  footer: { paddingTop: spacing.md },
});
