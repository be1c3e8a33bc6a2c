import { type EndpointInput, endpoints } from "@thonder/domain";
import { randomUUID } from "expo-crypto";
import { z } from "zod";

import { createPersistedStore } from "./persistence/createPersistedStore";

type InstallIdentity = EndpointInput<"registerInstall">;

const backupSchema = z.object({ identity: endpoints.registerInstall.request.nullable() });

const store = createPersistedStore<{ identity: InstallIdentity | null; isRegistered: boolean }>({
  name: "install",
  formatVersion: 1,
  schema: backupSchema.extend({ isRegistered: z.boolean() }),
  initialState: { identity: null, isRegistered: false },
});

/** The server can supply a damaged ticket again, but not the secret, so that has a second key. */
const backupStore = createPersistedStore<{ identity: InstallIdentity | null }>({
  name: "installBackup",
  formatVersion: 1,
  schema: backupSchema,
  initialState: { identity: null },
});

/** Returns the identity that owns this phone's tickets, creating it on first use. */
export async function getInstall(): Promise<{ identity: InstallIdentity; isRegistered: boolean }> {
  const loadResults = await Promise.all([store.load(), backupStore.load()]);
  const { identity, isRegistered } = store.useStore.getState();
  if (identity !== null) return { identity, isRegistered };

  const backupIdentity = backupStore.useStore.getState().identity;
  // After a failed read, a new identity could hide the stored one and its tickets.
  if (backupIdentity === null && loadResults.includes(false))
    throw new Error("The install store could not be read");
  const install = {
    identity: backupIdentity ?? { installId: randomUUID(), installSecret: randomUUID() },
    isRegistered: false,
  };
  await store.update(() => install, { silent: true });
  return install;
}

export async function markInstallRegistered(): Promise<void> {
  await store.update(() => ({ isRegistered: true }), { silent: true });
}

/** Writes the identity and its backup, and resolves to whether both are on the device's storage. */
export async function saveInstall(): Promise<boolean> {
  if (!(await store.update(() => ({}), { silent: true }))) return false;
  const { identity } = store.useStore.getState();
  return identity !== null && backupStore.update(() => ({ identity }), { silent: true });
}
