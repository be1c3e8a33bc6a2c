import { ACCESSIBLE_MAX_WALK_METRES, CAR_GRAMS_PER_KM } from "@thonder/domain";

export const strings = {
  title: "Settings",
  eyebrow: "Kept on this phone",
  planning: "Journey planning",
  accessibility: "Accessibility by default",
  accessibilityHint: "Step-free stops, short walks and 10 minutes to change",
  maxWalk: "Maximum walk",
  maxWalkHint: `The longest single walk. With Accessibility on, it is ${ACCESSIBLE_MAX_WALK_METRES} m at most.`,
  co2: "CO₂ comparison",
  co2Hint: `Savings are measured against driving the same distance, at ${CAR_GRAMS_PER_KM} g per km.`,
  co2Baselines: { car: "Average car" },
  appearance: "Appearance",
  theme: "Theme",
  themeModes: { system: "System", light: "Light", dark: "Dark" },
  yourData: "Your data",
  recents: "Recent searches",
  recentCount: (count: number): string => (count === 0 ? "None saved" : `${count} saved`),
  clear: "Clear",
  clearRecents: "Clear recents",
  recentsCleared: "Recent searches cleared",
} as const;
