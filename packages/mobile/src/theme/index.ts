export * from "./createStyleHook";
export * from "./getLineColors";
export * from "./ThemeContext";
export * from "./tokens";
export * from "./useIsTextLarge";
