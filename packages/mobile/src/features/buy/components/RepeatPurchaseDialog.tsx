import type { ReactNode } from "react";

import { Dialog } from "@/components/ui";
import { ticketStrings } from "@/lib/ticketStrings";

import type { EarlierPurchase } from "../lib/findEarlierPurchase";
import { strings } from "../strings";

interface RepeatPurchaseDialogProps {
  earlierPurchase: EarlierPurchase;
  onConfirm: () => void;
  onCancel: () => void;
}

export function RepeatPurchaseDialog({
  earlierPurchase: { reason, selection },
  ...handlers
}: RepeatPurchaseDialogProps): ReactNode {
  const { title, message, confirm } = strings.earlierPurchase[reason];
  const ticketText = `${ticketStrings.product(selection).toLowerCase()}, ${ticketStrings.route(selection)}`;
  return (
    <Dialog
      title={title}
      message={message(ticketText)}
      confirmLabel={confirm}
      destructive={reason === "unresolved"}
      {...handlers}
    />
  );
}
