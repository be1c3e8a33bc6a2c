export const strings = {
  cancel: "Cancel",
  clearText: "Clear text",
  close: "Close",
  loading: "Loading",
} as const;
