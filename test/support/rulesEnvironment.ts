import { readFileSync } from "node:fs";

import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { setLogLevel } from "firebase/firestore";
import { afterAll } from "vitest";

import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from "../../dev/emulatorConfig";
import { resolveProjectPath } from "../../dev/launcher/resolveProjectPath";

/** Returns Firestore clients under `firestore.rules`, in a separate project where no trigger fires. */
export async function createRulesClients() {
  setLogLevel("silent");
  const environment = await initializeTestEnvironment({
    projectId: `${PROJECT_ID}-rules`,
    firestore: {
      host: LOOPBACK_HOST,
      port: EMULATOR_PORTS.firestore,
      rules: readFileSync(resolveProjectPath("firestore.rules"), "utf8"),
    },
  });
  await environment.clearFirestore();
  afterAll(() => environment.cleanup());
  return {
    /** Returns a client signed in as `uid` with `claims`, or signed out when `uid` is null. */
    getClient: (uid, claims = {}) =>
      (uid === null
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(uid, claims)
      ).firestore(),
    seedDocument: (path, data) =>
      environment.withSecurityRulesDisabled((context) => context.firestore().doc(path).set(data)),
  };
}
