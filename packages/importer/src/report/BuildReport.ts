import type { ServiceType } from "@thonder/domain";

import { ImportError, type ImportIssue } from "./ImportError";

const MAX_EXAMPLES_PER_GROUP = 100;

/** The records of one file that were skipped for one reason. */
export interface SkipGroup {
  count: number;
  /** The first issues of the group; the cap bounds memory when every row is faulty. */
  examples: ImportIssue[];
}

export interface ServiceTypeAssignment {
  sourceId: string;
  agencyId: string;
  agencyName: string;
  routeId: string;
  routeName: string;
  serviceType: ServiceType;
  origin: "serviceTypes.routes" | "serviceTypes.agencies" | "route_type";
}

/** Collects what the stages of one build imported and skipped. */
export class BuildReport {
  readonly counts = new Map<string, number>();
  readonly skipGroups = new Map<string, SkipGroup>();
  readonly warnings: string[] = [];
  readonly serviceTypeAssignments: ServiceTypeAssignment[] = [];

  /** Adds `count` to the total under `label`, a plural noun such as "stop times". */
  addCount(label: string, count: number): void {
    if (count > 0) this.counts.set(label, (this.counts.get(label) ?? 0) + count);
  }

  addSkip(issue: ImportIssue): void {
    const key = `${issue.fileName}\n${issue.column}\n${issue.reason}`;
    const group = this.skipGroups.get(key) ?? { count: 0, examples: [] };
    this.skipGroups.set(key, group);
    if (group.count++ < MAX_EXAMPLES_PER_GROUP) group.examples.push(issue);
  }

  addWarning(message: string): void {
    this.warnings.push(message);
  }

  /** Returns the result of `readRecord`. If it throws an `ImportError`, records a skip instead. */
  readOrSkip<Result>(readRecord: () => Result): Result | undefined {
    try {
      return readRecord();
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      this.addSkip(error.issue);
      return undefined;
    }
  }
}
