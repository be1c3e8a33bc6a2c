export interface BuildProgress {
  /** What the build is doing, such as "Reading stops.csv". */
  step: string;
  /** How far the step has come, such as "3 MiB of 12 MiB". */
  detail?: string;
}

export type ProgressListener = (progress: BuildProgress) => void;
