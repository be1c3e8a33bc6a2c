/** A failure that the launcher reports as one line, without a stack trace. */
export class LauncherError extends Error {
  override readonly name = "LauncherError";
}
