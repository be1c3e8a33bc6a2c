const lightColors = {
  primary: "#2453E0",
  onPrimary: "#FFFFFF",
  primaryTint: "#E8EEFF",
  background: "#F4F6FA",
  card: "#FFFFFF",
  /** A surface that rests on `sunken`, such as the selected segment. */
  raised: "#FFFFFF",
  sunken: "#EDF0F5",
  border: "#E1E5EC",
  /** Graphics that need 3:1 contrast on a card. */
  outline: "#8590A2",
  text: "#18212F",
  textSecondary: "#5B6676",
  success: "#17753F",
  successTint: "#E2F5E9",
  warning: "#8F5200",
  warningTint: "#FFF1DA",
  danger: "#B3262D",
  dangerTint: "#FDE6E7",
  scrim: "rgba(15, 20, 28, 0.45)",
};

export type ColorName = keyof typeof lightColors;

export interface Theme {
  name: "light" | "dark";
  colors: Record<ColorName, string>;
  cardShadow: string;
  overlayShadow: string;
}

export const lightTheme: Theme = {
  name: "light",
  colors: lightColors,
  cardShadow: "0 2px 8px rgba(24, 33, 47, 0.06)",
  overlayShadow: "0 0 24px rgba(24, 33, 47, 0.16)",
};

export const darkTheme: Theme = {
  name: "dark",
  colors: {
    primary: "#8FACFF",
    onPrimary: "#0D1526",
    primaryTint: "#1F2C4F",
    background: "#0F141C",
    card: "#1A212D",
    raised: "#3B475B",
    sunken: "#262F3E",
    border: "#2C3646",
    outline: "#6E7B90",
    text: "#F1F4F9",
    textSecondary: "#A3AEBF",
    success: "#6AD597",
    successTint: "#14351F",
    warning: "#FFC36B",
    warningTint: "#3A2C12",
    danger: "#FF9A9E",
    dangerTint: "#40191C",
    scrim: "rgba(0, 0, 0, 0.6)",
  },
  cardShadow: "0 2px 8px rgba(0, 0, 0, 0.2)",
  // A shadow alone does not separate a dark surface from the dark map.
  overlayShadow: "0 0 0 1px #3B475B, 0 0 24px rgba(0, 0, 0, 0.5)",
};

export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type SpacingName = keyof typeof spacing;

export const radius = { tile: 10, card: 20, sheet: 28, pill: 999 } as const;

export const MIN_TARGET_SIZE = 44;
/** The widest phone, and the limit for dialogs, toasts and the map's sheets. */
export const MAX_PHONE_WIDTH = 480;
/** Keeps lines of text readable on a tablet. */
export const MAX_COLUMN_WIDTH = 680;
export const MAX_FONT_SCALE = 2;
/** For text that does not scroll away, and so takes space from the content. */
export const MAX_FIXED_FONT_SCALE = 1.4;

export const typography = {
  display: { fontSize: 30, lineHeight: 36, fontWeight: "800", letterSpacing: -0.6 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: "800", letterSpacing: -0.4 },
  numeral: { fontSize: 22, lineHeight: 28, fontWeight: "800", letterSpacing: -0.5 },
  heading: { fontSize: 17, lineHeight: 24, fontWeight: "700" },
  body: { fontSize: 16, lineHeight: 22, fontWeight: "400" },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: "700" },
  label: { fontSize: 14, lineHeight: 20, fontWeight: "600" },
  caption: { fontSize: 14, lineHeight: 20, fontWeight: "400" },
  small: { fontSize: 13, lineHeight: 18, fontWeight: "600" },
  tiny: { fontSize: 11, lineHeight: 16, fontWeight: "600" },
} as const;
export type TextVariant = keyof typeof typography;

export const TONE_COLORS = {
  neutral: { foreground: "textSecondary", background: "sunken" },
  primary: { foreground: "primary", background: "primaryTint" },
  success: { foreground: "success", background: "successTint" },
  warning: { foreground: "warning", background: "warningTint" },
  danger: { foreground: "danger", background: "dangerTint" },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;
export type Tone = keyof typeof TONE_COLORS;
