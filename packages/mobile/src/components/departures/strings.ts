export const strings = {
  due: "Due",
  expected: (time: string): string => `Expected ${time}`,
  lineTo: (line: string, destination: string): string => `${line} to ${destination}`,
  inDuration: (duration: string): string => `in ${duration}`,
  planButton: { from: "From here", to: "To here" },
  planLabel: (buttonText: string, stopName: string): string =>
    `${buttonText}: plan with ${stopName}`,
} as const;
