export const strings = {
  saveFailed: "Couldn't save that on this phone. Free up some storage and try again.",
} as const;
