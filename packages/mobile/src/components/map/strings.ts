export const strings = {
  journeyMap: (fromName: string, toName: string): string =>
    `Map of the journey from ${fromName} to ${toName}`,
  expand: "Show a larger map",
  route: "Your route",
} as const;
