import { compileTestNetwork } from "../datasets/buildTestDataset";
import { buildTestNetwork, getTestPosition } from "../datasets/buildTestNetwork";

/** Compiles `timetable` with one bike station, `bikes:1`, which has 7 bikes in 20 docks. */
export function buildBikeDataset(timetable: string) {
  return compileTestNetwork(buildTestNetwork(timetable), {
    placeRecords: [
      {
        id: "bikes:1",
        kind: "bikeStation",
        name: "City Hall",
        capacity: 20,
        freeBikes: 7,
        ...getTestPosition(50),
      },
    ],
  });
}
