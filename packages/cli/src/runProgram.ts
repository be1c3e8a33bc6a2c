import type { Command } from "commander";

/** Runs the action of `program`, and reports a failure as one line with exit code 1. */
export async function runProgram(program: Command): Promise<void> {
  try {
    await program.parseAsync();
  } catch (error) {
    // These types indicate a defect, so they keep their stack trace.
    if (!(error instanceof Error) || error instanceof TypeError || error instanceof RangeError)
      throw error;
    program.error(`error: ${error.message}`);
  }
}
