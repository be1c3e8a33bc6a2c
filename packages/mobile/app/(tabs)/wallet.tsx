export { WalletView as default } from "@/features/wallet/components/WalletView";
