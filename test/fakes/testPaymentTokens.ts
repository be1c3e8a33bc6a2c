/** The tokens that the fake processor knows. It declines any other. */
export const TEST_PAYMENT_TOKENS = {
  approved: "test-approved",
  declined: "test-declined",
  /** Charged, but the processor does not answer for `PROCESSOR_OUTAGE_MS`. */
  timeout: "test-timeout",
  /** Charged, but the issuer fails for `ISSUER_OUTAGE_MS`. */
  slowIssuer: "test-slow-issuer",
} as const;

export const PROCESSOR_OUTAGE_MS = 15_000;
export const ISSUER_OUTAGE_MS = 75_000;
