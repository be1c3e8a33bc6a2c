import { expect, it } from "vitest";

import { describeError } from "./describeError";
import { ServerError } from "./ServerError";

it.each([
  new ServerError("document orders/1 is invalid"),
  Object.assign(new Error("9 FAILED_PRECONDITION: The query requires an index"), {
    code: 9,
    metadata: {},
  }),
  Object.assign(new Error("Credential has insufficient permission"), { errorInfo: {} }),
])("keeps the message of %s", (error) => {
  expect(describeError(error).errorMessage).toBe(error.message);
});

it("omits any other message, also from a stack that was captured before the message changed", () => {
  const error = new Error("cannot charge tok_123");
  expect(error.stack).toContain("tok_123");
  error.message = `vendor: ${error.message}`;
  const fields = describeError(error);
  expect(JSON.stringify(fields)).not.toContain("tok_123");
  expect(fields.errorStack).toContain("describeError.test.ts");
});

it("reports the code of the cause", () => {
  const cause = Object.assign(new Error("socket closed"), { code: "ECONNRESET" });
  expect(describeError(new TypeError("fetch failed", { cause })).errorCode).toBe("ECONNRESET");
});
