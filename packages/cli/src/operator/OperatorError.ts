/** A failure that an operator command reports as one line, without a stack trace. */
export class OperatorError extends Error {
  override readonly name = "OperatorError";
}
