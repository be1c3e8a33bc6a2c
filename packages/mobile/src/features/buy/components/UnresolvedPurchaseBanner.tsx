import { useRouter } from "expo-router";
import Hourglass from "lucide-react-native/icons/hourglass";
import type { ReactNode } from "react";

import { Banner } from "@/components/ui";
import { getTicketHref } from "@/lib/ticketLink";
import { ticketStrings } from "@/lib/ticketStrings";
import { listPurchases, useWalletStore } from "@/store/wallet";

import { strings } from "../strings";

export function UnresolvedPurchaseBanner(): ReactNode {
  const router = useRouter();
  const purchase = useWalletStore(({ entries, openPurchaseId }) =>
    listPurchases(entries, "checking").find(({ id }) => id !== openPurchaseId),
  );
  if (!purchase) return null;
  return (
    <Banner
      tone="warning"
      icon={Hourglass}
      message={strings.earlierPurchase.unresolved.title}
      detail={ticketStrings.route(purchase.quote)}
      onPress={() => router.push(getTicketHref(purchase.id))}
    />
  );
}
