import { StyleSheet } from "react-native";

import { useTheme } from "./ThemeContext";
import { darkTheme, lightTheme, type Theme } from "./tokens";

/** Returns a hook that gives the style sheet of `defineStyles` for the current theme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = {
    light: StyleSheet.create(defineStyles(lightTheme)),
    dark: StyleSheet.create(defineStyles(darkTheme)),
  };
  return function useStyles() {
    return stylesByTheme[useTheme().name];
  };
}
