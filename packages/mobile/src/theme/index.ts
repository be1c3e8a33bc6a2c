export * from "./createStyleHook";
export * from "./getLineColors";
export * from "./ThemeContext";
export * from "./tokens";
export * from "./useFontScale";
export * from "./useIsNarrow";
export * from "./useIsTextLarge";
export * from "./useLayoutWidths";
