import { useDebounce } from "use-debounce";

const DEBOUNCE_MS = 300;

/** Returns `text` trimmed, once it has stopped changing. */
export function useSearchText(text: string): string {
  return useDebounce(text.trim(), DEBOUNCE_MS)[0];
}
