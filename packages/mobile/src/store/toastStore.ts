import { create } from "zustand";

import { strings } from "@/lib/strings";

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function showUndoToast(message: string, onUndo: () => void): void {
  showToast({ message, action: { label: strings.undo, onPress: onUndo } });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
