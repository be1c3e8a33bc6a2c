/** A failure whose message holds no search text, position or token, so that it can be logged. */
export class ServerError extends Error {
  override readonly name = "ServerError";
}
