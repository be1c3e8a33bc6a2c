import { parsePrivateKey, SIGNING_KEY_SECRET_NAME } from "@thonder/backend/handlers";
import { execa } from "execa";

/** Returns the value of secret `name`, or null when it cannot be read. */
type SecretReader = (projectId: string, name: string) => Promise<string | null>;

async function readProjectSecret(projectId: string, name: string): Promise<string | null> {
  const { failed, stdout } = await execa(
    "firebase",
    ["functions:secrets:access", name, "--project", projectId],
    { reject: false },
  );
  return failed ? null : stdout;
}

export async function listSigningKeyProblems(
  projectId: string,
  readSecret: SecretReader = readProjectSecret,
): Promise<string[]> {
  const subject = `secret ${SIGNING_KEY_SECRET_NAME} of project "${projectId}"`;
  const privateKeyPem = await readSecret(projectId, SIGNING_KEY_SECRET_NAME);
  if (privateKeyPem === null)
    return [
      `${subject} is missing or unreadable; set it with "firebase functions:secrets:set ${SIGNING_KEY_SECRET_NAME} --data-file FILE"`,
    ];
  try {
    parsePrivateKey(privateKeyPem);
    return [];
  } catch {
    return [`${subject} is not an Ed25519 private key in PEM form`];
  }
}
