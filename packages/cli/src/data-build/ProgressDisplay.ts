import type { BuildProgress } from "@thonder/importer";
import ora from "ora";

/** Shows the running step on standard error, and leaves one line for each finished step. */
export class ProgressDisplay {
  // ora loops for ever on a terminal that reports a width of 0, as a new pseudo-terminal does.
  private readonly isAnimated = process.stderr.columns > 0;
  // Discarding input puts the terminal in raw mode, where Ctrl-C waits for a synchronous stage.
  private readonly spinner = ora({ discardStdin: false, isEnabled: this.isAnimated });
  private step: string | undefined;
  private stepStartMs = 0;

  showProgress({ step, detail }: BuildProgress): void {
    if (step !== this.step) {
      this.finishStep("succeed");
      this.step = step;
      this.stepStartMs = performance.now();
      if (this.isAnimated) this.spinner.start(step);
    }
    this.spinner.text = detail === undefined ? step : `${step}: ${detail}`;
  }

  finishStep(outcome: "succeed" | "fail"): void {
    if (this.step === undefined) return;
    const elapsedSeconds = (performance.now() - this.stepStartMs) / 1000;
    this.spinner[outcome](`${this.spinner.text} (${elapsedSeconds.toFixed(2)} s)`);
    this.step = undefined;
  }
}
