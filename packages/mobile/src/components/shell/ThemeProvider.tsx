import { DefaultTheme, ThemeProvider as NavigationThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type PropsWithChildren, type ReactNode, useEffect } from "react";
import { useColorScheme } from "react-native";

import { useSettingsStore } from "@/store/settingsStore";
import { darkTheme, lightTheme, ThemeContext } from "@/theme";

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const themeMode = useSettingsStore((settings) => settings.themeMode);
  const systemScheme = useColorScheme();
  const isDark = (themeMode === "system" ? systemScheme : themeMode) === "dark";
  const theme = isDark ? darkTheme : lightTheme;
  // The navigators paint this colour behind a screen, where a transition shows it.
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: theme.colors.background },
  };

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? "light" : "dark"} />
      <NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>
    </ThemeContext>
  );
}
