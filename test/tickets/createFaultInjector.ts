import fc from "fast-check";

/** One entry per step: mostly "none", else a failure before or after the step's effect. */
export function createFaultsArbitrary(stepCount: number, faults = ["before", "after"]) {
  const faultArbitrary = fc.oneof(
    { arbitrary: fc.constant("none"), weight: 6 },
    fc.constantFrom(...faults),
  );
  return fc.array(faultArbitrary, { minLength: stepCount, maxLength: stepCount });
}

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
