import { createContext, use } from "react";

import { lightTheme, type Theme } from "./tokens";

export const ThemeContext = createContext<Theme>(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}
