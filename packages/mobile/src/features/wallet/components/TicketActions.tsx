import { ticketSelectionSchema } from "@thonder/domain";
import { useRouter } from "expo-router";
import Check from "lucide-react-native/icons/check";
import Repeat from "lucide-react-native/icons/repeat";
import UserPlus from "lucide-react-native/icons/user-plus";
import { type ReactNode, useState } from "react";

import { Button, Column, Dialog } from "@/components/ui";
import { getBuyHref } from "@/lib/ticketLink";
import { setTicketUsed } from "@/store/wallet";

import { removeTicket } from "../lib/removeTicket";
import { isRemovable, type WalletItem } from "../lib/walletItem";
import { strings } from "../strings";

function FinishedTicketActions({ item }: { item: WalletItem }): ReactNode {
  const router = useRouter();
  const { travelDate, ...undatedSelection } = ticketSelectionSchema.parse(item.details);

  function removeAndClose(): void {
    router.dismissTo("/wallet");
    removeTicket(item.id);
  }

  return (
    <Column gap="sm">
      <Button
        label={strings.detail.buyAgain}
        icon={Repeat}
        onPress={() => router.push(getBuyHref(undatedSelection))}
      />
      <Button label={strings.detail.remove} variant="danger" onPress={removeAndClose} />
      {item.isMarkedAsUsed && (
        <Button
          label={strings.detail.markAsUnused}
          variant="ghost"
          onPress={() => setTicketUsed(item.id, false)}
        />
      )}
    </Column>
  );
}

function UnusedTicketActions({ item }: { item: WalletItem }): ReactNode {
  const router = useRouter();
  const [isConfirming, setIsConfirming] = useState(false);
  const buyHref = getBuyHref(ticketSelectionSchema.parse(item.details), { additional: true });
  return (
    <Column gap="xs">
      {item.state !== "pending" && (
        <Button
          label={strings.detail.markAsUsed}
          variant="secondary"
          icon={Check}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <Button
        label={strings.detail.addPassenger}
        variant="ghost"
        icon={UserPlus}
        onPress={() => router.push(buyHref)}
      />
      {isConfirming && (
        <Dialog
          {...strings.detail.confirmUse}
          confirmLabel={strings.detail.markAsUsed}
          onConfirm={() => setTicketUsed(item.id, true)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Column>
  );
}

export function TicketActions({ item }: { item: WalletItem }): ReactNode {
  if (item.state === "checking") return null;
  return isRemovable(item) ? (
    <FinishedTicketActions item={item} />
  ) : (
    <UnusedTicketActions item={item} />
  );
}
