import { networkInterfaces } from "node:os";

import { LauncherError } from "./LauncherError";

export function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === "IPv4" && !entry.internal);
  if (lanInterface === undefined)
    throw new LauncherError(
      "This computer has no local network address. Join the phone's network, then try again.",
    );
  return lanInterface.address;
}
