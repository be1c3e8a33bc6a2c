import { createContext } from "react";

/** False while the enclosing modal's window cannot yet open the keyboard. */
export const WindowFocusContext = createContext(true);
