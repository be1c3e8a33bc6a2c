import { ticketSelectionSchema } from "@thonder/domain";
import { useRouter } from "expo-router";
import TicketX from "lucide-react-native/icons/ticket-x";
import type { ReactNode } from "react";

import { EmptyState, ErrorBanner, LastUpdated } from "@/components/feedback";
import { Screen } from "@/components/layout";
import { useNow } from "@/hooks/useNow";
import { getBuyHref } from "@/lib/ticketLink";
import { ticketStrings } from "@/lib/ticketStrings";
import { deleteWalletEntry, useWalletStore, type WalletEntry } from "@/store/wallet";

import { useTicketRefresh } from "../hooks/useWalletSync";
import { getWalletItem, isUnconfirmed, type WalletItem } from "../lib/walletItem";
import { strings } from "../strings";
import { TicketActions } from "./TicketActions";
import { TicketFace } from "./TicketFace";
import { TicketFacts } from "./TicketFacts";
import { TicketStateBadge } from "./TicketStateBadge";
import { UnsavedWalletBanner } from "./WalletNotices";

function MissingTicket({ entry }: { entry: WalletEntry | undefined }): ReactNode {
  const router = useRouter();
  const isLoaded = useWalletStore((state) => state.isLoaded);
  if (entry?.kind === "purchase") {
    const { title, message, tryAgain } = strings.unpaid;
    const restartPurchase = (): void => {
      router.replace(getBuyHref(ticketSelectionSchema.parse(entry.quote)));
      void deleteWalletEntry(entry.id);
    };
    return (
      <EmptyState
        icon={TicketX}
        title={title}
        message={message(ticketStrings.route(entry.quote))}
        action={{ label: tryAgain, onPress: restartPurchase }}
      />
    );
  }
  const absenceText = isLoaded ? strings.detail.missing : strings.unreadWallet;
  return (
    <EmptyState
      icon={TicketX}
      {...(entry ? strings.unreadable : absenceText)}
      action={{ label: strings.detail.openWallet, onPress: () => router.dismissTo("/wallet") }}
    />
  );
}

function TicketDetail({ item, entry }: { item: WalletItem; entry: WalletEntry }): ReactNode {
  const { state, details } = item;
  const { error, refetch } = useTicketRefresh(item.id, state === "active");
  return (
    <Screen
      showBack
      title={strings.detail.title}
      eyebrow={ticketStrings.product(details)}
      action={state !== "checking" && <TicketStateBadge state={state} />}
    >
      <UnsavedWalletBanner />
      {error && isUnconfirmed(item) && <ErrorBanner error={error} onRetry={refetch} />}
      <TicketFace item={item} hasError={error !== null} />
      <TicketFacts item={item} />
      <TicketActions item={item} />
      {entry.kind === "ticket" && (
        <LastUpdated
          updatedAtMs={entry.updatedAtMs}
          onRetry={error && !isUnconfirmed(item) ? refetch : undefined}
        />
      )}
    </Screen>
  );
}

export function TicketDetailView({ id }: { id: string }): ReactNode {
  const nowMs = useNow();
  const entry = useWalletStore(({ entries }) => entries.find((candidate) => candidate.id === id));
  const item = entry && getWalletItem(entry, nowMs);
  if (item) return <TicketDetail item={item} entry={entry} />;
  return (
    <Screen showBack title={strings.detail.title}>
      <MissingTicket entry={entry} />
    </Screen>
  );
}
