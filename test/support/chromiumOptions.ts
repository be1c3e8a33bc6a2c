import which from "which";

/** The headless shell draws no browser window, which saves a third of a test's CPU time. */
const EXECUTABLE_NAMES = [
  "chromium-headless-shell",
  "chromium",
  "chromium-browser",
  "google-chrome",
];

/** Returns Playwright launch options for the Chromium at `CHROMIUM_PATH` or on `PATH`. */
export function getChromiumOptions(): { executablePath: string; args: string[] } {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error("Chromium was not found on PATH. Install it, or set CHROMIUM_PATH.");
  // SwiftShader gives the map WebGL on a machine without a GPU.
  return {
    executablePath,
    args: [
      "--disable-background-networking",
      "--disable-component-update",
      "--enable-unsafe-swiftshader",
    ],
  };
}
