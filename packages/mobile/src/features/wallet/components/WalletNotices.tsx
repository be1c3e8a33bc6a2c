import type { ReactNode } from "react";

import { Banner, Column } from "@/components/ui";
import { ticketStrings } from "@/lib/ticketStrings";
import { deleteWalletEntry, listPurchases, useWalletStore } from "@/store/wallet";

import { strings } from "../strings";

export function UnsavedWalletBanner(): ReactNode {
  const hasUnsavedEntry = useWalletStore(({ unsavedIds }) => unsavedIds.length > 0);
  return (
    hasUnsavedEntry && (
      <Banner tone="danger" message={strings.unsaved.title} detail={strings.unsaved.message} />
    )
  );
}

export function WalletNotices(): ReactNode {
  const entries = useWalletStore((state) => state.entries);
  return (
    <Column gap="sm">
      <UnsavedWalletBanner />
      {entries.some(({ kind }) => kind === "unreadable") && (
        <Banner
          tone="warning"
          message={strings.unreadable.title}
          detail={strings.unreadable.message}
        />
      )}
      {listPurchases(entries, "unpaid").map(({ id, quote }) => (
        <Banner
          key={id}
          tone="warning"
          message={strings.unpaid.title}
          detail={strings.unpaid.message(ticketStrings.route(quote))}
          action={{ label: strings.dismiss, onPress: () => void deleteWalletEntry(id) }}
        />
      ))}
    </Column>
  );
}
