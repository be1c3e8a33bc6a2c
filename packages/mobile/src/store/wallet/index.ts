export * from "./useWalletTickets";
export * from "./walletEntry";
export * from "./walletStore";
