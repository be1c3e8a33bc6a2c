import { create } from "zustand";

import { strings } from "@/lib/strings";

const PROGRESS_DELAY_MS = 800;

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

/** Shows `message` while `operation` is pending, unless it settles within `PROGRESS_DELAY_MS`. */
export function showProgressToast<Result>(
  message: string,
  operation: Promise<Result>,
): Promise<Result> {
  const toast = { message };
  const timer = setTimeout(() => showToast(toast), PROGRESS_DELAY_MS);
  return operation.finally(() => {
    clearTimeout(timer);
    if (useToastStore.getState().toast === toast) dismissToast();
  });
}
