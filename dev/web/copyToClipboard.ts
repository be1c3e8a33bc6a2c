import { showToast } from "@/store/toastStore";

/** Stands in for the phone's share sheet. */
export async function copyToClipboard(text: string): Promise<void> {
  await navigator.clipboard.writeText(text);
  showToast({ message: "Copied, ready to paste into a message" });
}
