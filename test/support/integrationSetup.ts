import { startBackend } from "../../dev/launcher/startBackend";
import { Supervisor } from "../../dev/launcher/Supervisor";
import { isTestServerRunning } from "./testServerAddress";

/** Starts empty emulators for the integration tests, unless `npm run test:serve` provides them. */
export default async function startIntegrationBackend() {
  if (await isTestServerRunning()) return undefined;
  const supervisor = new Supervisor();
  try {
    await startBackend(supervisor, { profile: "test" });
  } catch (error) {
    await supervisor.stopAll();
    throw error;
  }
  return () => supervisor.stopAll();
}
