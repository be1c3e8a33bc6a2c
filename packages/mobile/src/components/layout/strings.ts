export const strings = { back: "Back" } as const;
