import type { TicketSelection } from "@thonder/domain";
import type { Href } from "expo-router";

/** `additional` marks a deliberate second ticket, which needs no warning about the first. */
export function getBuyHref(selection: Partial<TicketSelection>, { additional = false } = {}): Href {
  return {
    pathname: "/buy",
    params: additional ? { ...selection, additional: "true" } : selection,
  };
}

export function getTicketHref(id: string): Href {
  return { pathname: "/ticket/[id]", params: { id } };
}
