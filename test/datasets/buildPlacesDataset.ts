import { BuildReport, type PlaceRecord } from "@thonder/importer";
import type { Dataset } from "@thonder/transit";

import { parseOverrides } from "../../packages/importer/src/overrides/readOverrides";
import { compileTestNetwork } from "./buildTestDataset";
import { buildTestNetwork, getTestPosition } from "./buildTestNetwork";

/** Returns a place record `[east, north]` metres from Belfast City Hall. */
export function createPlaceRecord(
  kind: PlaceRecord["kind"],
  name: string,
  at: [number, number],
  fields: Partial<PlaceRecord> = {},
): PlaceRecord {
  return {
    id: `${kind}:${name}@${at.join(",")}`,
    kind,
    name,
    ...getTestPosition(...at),
    ...fields,
  };
}

const TIMETABLE = `
  rail central 08:00 lanyon 08:05 bangor 08:30
  rail central 09:00 derry 11:00
  rail central 10:00 connolly 12:00
  212 stand3 08:00 derryBus 09:50
  X1 stand4 08:00 busaras 10:20
  8A hall 08:00 museumSouth 08:10 erinvale 08:20
  8A erinvale 09:00 museumNorth 09:10 hall 09:20
  64 belcoo 08:00 belcooFar 08:05 stand4 10:00
`;

const OVERRIDES = `stop,car_park_spaces,former_name,former_name_change
Lanyon Place,,Belfast Central,renamed
Grand Central,,Great Victoria Street station,replaced
Grand Central,,Europa Buscentre,replaced
Bangor,250,,
`;

/** A small region with every kind of place, built from raw stop names. */
export async function buildPlacesDataset(): Promise<Dataset> {
  const network = buildTestNetwork(TIMETABLE, {
    lines: { rail: { serviceType: "nationalRail" } },
    stops: {
      central: { name: "Belfast Grand Central", at: [-600, -200], isStation: true },
      stand3: { name: "Grand Central Station Stand 3", at: [-560, -260] },
      stand4: { name: "Grand Central Station Stand 4", at: [-570, -260] },
      lanyon: { name: "Belfast Lanyon Place", at: [800, -200], isStation: true },
      bangor: { name: "Bangor", at: [16_000, 7000], isStation: true },
      derry: { name: "Derry~Londonderry", at: [-88_500, 44_000], isStation: true },
      derryBus: { name: "Foyle Street Bus Station", at: [-89_000, 44_400] },
      connolly: { name: "Dublin Connolly", lat: 53.352, lon: -6.247, isStation: true },
      busaras: { name: "Busáras Bus Station", lat: 53.35, lon: -6.252 },
      hall: { name: "City Hall", at: [0, 50] },
      museumSouth: { name: "Ulster Museum", at: [-290, -1600] },
      museumNorth: { name: "Ulster Museum", at: [-310, -1600] },
      erinvale: { name: "Erinvale", at: [-1000, -4000] },
      belcoo: { name: "Main Street", at: [-125_000, -33_000] },
      belcooFar: { name: "Holywell Cross", at: [-124_000, -33_000] },
      closed: { name: "Closed Stop", at: [10, 10] },
    },
  });
  return compileTestNetwork(network, {
    overrides: await parseOverrides(OVERRIDES, "overrides.csv", new BuildReport()),
    placeRecords: [
      createPlaceRecord("locality", "BELFAST", [0, 0], { type: "city" }),
      createPlaceRecord("locality", "BANGOR", [16_200, 7200], { type: "town" }),
      createPlaceRecord("locality", "LONDONDERRY", [-89_000, 44_200], { type: "city" }),
      createPlaceRecord("locality", "BELCOO", [-125_000, -33_050]),
      createPlaceRecord("street", "ST. ANNE'S ROAD", [-3000, -3000]),
      createPlaceRecord("street", "ANNE STREET", [400, 300]),
      createPlaceRecord("street", "HIGH STREET", [200, 500]),
      createPlaceRecord("street", "HIGH STREET", [16_400, 7500]),
      createPlaceRecord("street", "BOTANIC AVENUE", [-100, -1000]),
      createPlaceRecord("street", "Botanic Avenue", [-120, -1100], { id: "osm:botanic" }),
      createPlaceRecord("house", "12 Botanic Avenue", [-150, -850]),
      createPlaceRecord("house", "120 Botanic Avenue", [-100, -1200]),
      createPlaceRecord("postcode", "BT1 5GS", [0, -20]),
      createPlaceRecord("poi", "Cultúrlann McAdam Ó Fiaich", [-2000, -500]),
      createPlaceRecord("poi", "CastleCourt", [-200, 550], {
        address: "Unit 1, 20 ROYAL AVENUE, Belfast",
      }),
      createPlaceRecord("parkAndRide", "Cairnshill Park & Ride", [1800, -4000], { capacity: 720 }),
      createPlaceRecord("bikeStation", "Waterfront", [600, 100], {
        id: "bikes:1",
        capacity: 16,
        freeBikes: 5,
      }),
      createPlaceRecord("bikeStation", "Gasworks", [400, -700]),
    ],
  });
}
