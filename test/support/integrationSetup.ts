import { startBackend } from "../../dev/launcher/startBackend";
import { Supervisor } from "../../dev/launcher/Supervisor";

/** Starts empty emulators for the integration tests. */
export default async function startIntegrationBackend() {
  const supervisor = new Supervisor();
  try {
    await startBackend(supervisor, { profile: "test" });
  } catch (error) {
    await supervisor.stopAll();
    throw error;
  }
  return () => supervisor.stopAll();
}
