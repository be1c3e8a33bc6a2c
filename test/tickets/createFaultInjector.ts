import fc from "fast-check";

/** One entry per step: no fault, a failure before the step's effect, or a failure after it. */
export const faultsArbitrary = fc.array(
  fc.oneof({ arbitrary: fc.constant("none"), weight: 6 }, fc.constantFrom("before", "after")),
  { maxLength: 80, size: "max" },
);

export class InjectedFault extends Error {}

/** Returns a function that runs one step under the next entry of `faults`, which it consumes. */
export function createFaultInjector(faults: string[]) {
  return async (runStep) => {
    const fault = faults.shift();
    if (fault === "before") throw new InjectedFault();
    const result = await runStep();
    if (fault === "after") throw new InjectedFault();
    return result;
  };
}
