import { type EndpointInput, endpoints } from "@thonder/domain";
import { randomUUID } from "expo-crypto";
import { z } from "zod";

import { createPersistedStore } from "./persistence/createPersistedStore";

type InstallIdentity = EndpointInput<"registerInstall">;

const store = createPersistedStore<{ identity: InstallIdentity | null; isRegistered: boolean }>({
  name: "install",
  formatVersion: 1,
  schema: z.object({
    identity: endpoints.registerInstall.request.nullable(),
    isRegistered: z.boolean(),
  }),
  initialState: { identity: null, isRegistered: false },
});

/** Returns the identity that owns this phone's tickets, creating it on first use. */
export async function getInstall(): Promise<{ identity: InstallIdentity; isRegistered: boolean }> {
  // After a failed read, a new identity could hide the stored one and its tickets.
  if (!(await store.load())) throw new Error("The install store could not be read");
  const { identity, isRegistered } = store.useStore.getState();
  if (identity !== null) return { identity, isRegistered };

  const install = {
    identity: { installId: randomUUID(), installSecret: randomUUID() },
    isRegistered: false,
  };
  await store.update(() => install, { silent: true });
  return install;
}

export async function markInstallRegistered(): Promise<void> {
  await store.update(() => ({ isRegistered: true }), { silent: true });
}

/** Writes the identity again, and resolves to whether it is on the device's storage. */
export function saveInstall(): Promise<boolean> {
  return store.update(() => ({}), { silent: true });
}
