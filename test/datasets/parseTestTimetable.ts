import { StopTimeFlag } from "@thonder/transit";

interface TestStopTime {
  stopKey: string;
  arrivalSeconds: number;
  departureSeconds: number;
  flags: number;
}

export interface TestTrip {
  id: string;
  lineKey: string;
  attributes: Record<string, string | undefined>;
  stopTimes: TestStopTime[];
}

const FLAGS_BY_RULE: Record<string, number> = {
  "": StopTimeFlag.canBoard | StopTimeFlag.canAlight,
  "(board)": StopTimeFlag.canBoard,
  "(alight)": StopTimeFlag.canAlight,
  "(pass)": 0,
};

function parseSeconds(time: string): number {
  const [hours, minutes, seconds = 0] = time.split(":").map(Number);
  return hours * 3600 + minutes * 60 + seconds;
}

function parseStopTime(stopKey: string, text = ""): TestStopTime {
  const match = /^(\d+:[\d:]+)(?:-(\d+:[\d:]+))?(\((?:board|alight|pass)\))?$/.exec(text);
  if (match === null) throw new Error(`stop "${stopKey}" has the invalid time "${text}"`);
  const [, arrival, departure = arrival, rule = ""] = match;
  return {
    stopKey,
    arrivalSeconds: parseSeconds(arrival),
    departureSeconds: parseSeconds(departure),
    flags: FLAGS_BY_RULE[rule],
  };
}

/**
 * Parses one trip per row: a line name, then pairs of stop and time.
 *
 *     X1  A 08:00  B 08:10-08:12  C 24:30(alight)  days=fri block=1
 *
 * A time is `HH:MM[:SS]` or `arrival-departure`. `(board)`, `(alight)` or `(pass)` after it allows
 * only boarding, only alighting or neither. The attributes are `days` (`daily`, `weekdays`, or a
 * list such as `sat,sun,2027-03-17`), `block`, `headsign`, `wheelchair` and `bikes` (`yes` or
 * `no`), and `id`, which defaults to `<line>-1`, `<line>-2` and so on.
 */
export function parseTestTimetable(text: string): TestTrip[] {
  const tripCounts = new Map<string, number>();
  const rows = text.split("\n").filter((row) => row.trim() !== "");
  return rows.map((row) => {
    const [lineKey, ...tokens] = row.trim().split(/\s+/);
    const attributes = Object.fromEntries(
      tokens.filter((token) => token.includes("=")).map((token) => token.split("=")),
    );
    const calls = tokens.filter((token) => !token.includes("="));
    const stopTimes: TestStopTime[] = [];
    for (let index = 0; index < calls.length; index += 2)
      stopTimes.push(parseStopTime(calls[index], calls[index + 1]));
    const tripNumber = (tripCounts.get(lineKey) ?? 0) + 1;
    tripCounts.set(lineKey, tripNumber);
    return { id: attributes.id ?? `${lineKey}-${tripNumber}`, lineKey, attributes, stopTimes };
  });
}
