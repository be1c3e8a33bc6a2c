import { parsePrivateKey, SIGNING_KEY_SECRET_NAME } from "@thonder/backend/handlers";
import { execa } from "execa";

/** Returns the value of secret `name`, or the reason that it cannot be read. */
type SecretReader = (projectId: string, name: string) => Promise<string | { cause: string }>;

const readProjectSecret: SecretReader = async (projectId, name) => {
  const { failed, stdout, stderr, shortMessage } = await execa(
    "firebase",
    ["functions:secrets:access", name, "--project", projectId],
    { reject: false },
  );
  if (!failed) return stdout;
  // The Firebase CLI prints its errors on standard output. Neither stream exists if it cannot start.
  return {
    cause: String(stdout || stderr || shortMessage)
      .replace(/\s+/g, " ")
      .trim(),
  };
};

export async function listSigningKeyProblems(
  projectId: string,
  readSecret: SecretReader = readProjectSecret,
): Promise<string[]> {
  const subject = `secret ${SIGNING_KEY_SECRET_NAME} of project "${projectId}"`;
  const secret = await readSecret(projectId, SIGNING_KEY_SECRET_NAME);
  if (typeof secret !== "string")
    return [
      `${subject} is missing or unreadable (${secret.cause}); set it with "firebase functions:secrets:set ${SIGNING_KEY_SECRET_NAME} --data-file FILE"`,
    ];
  return parsePrivateKey(secret) ? [] : [`${subject} is not an Ed25519 private key in PEM form`];
}
