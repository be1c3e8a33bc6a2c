export interface HighwayClass {
  /** The mean speed of motor traffic without a speed limit tag. */
  speedKph: number;
  /** Who may use the highway unless its tags say otherwise. */
  foot: boolean;
  bicycle: boolean;
  motor: boolean;
  isMainRoad: boolean;
}

const ROAD = { foot: true, bicycle: true, motor: true, isMainRoad: false };
const MAIN_ROAD = { ...ROAD, isMainRoad: true };
const MOTORWAY = { ...MAIN_ROAD, foot: false, bicycle: false };
const SHARED_PATH = { ...ROAD, motor: false, speedKph: 10 };
const FOOTWAY = { ...SHARED_PATH, bicycle: false };

/** Keyed by the value of `highway`. The defaults are those of the United Kingdom and Ireland. */
export const HIGHWAY_CLASSES: ReadonlyMap<string, HighwayClass> = new Map(
  Object.entries({
    motorway: { ...MOTORWAY, speedKph: 100 },
    motorway_link: { ...MOTORWAY, speedKph: 55 },
    trunk: { ...MAIN_ROAD, speedKph: 80 },
    trunk_link: { ...MAIN_ROAD, speedKph: 45 },
    primary: { ...MAIN_ROAD, speedKph: 65 },
    primary_link: { ...MAIN_ROAD, speedKph: 35 },
    secondary: { ...MAIN_ROAD, speedKph: 55 },
    secondary_link: { ...MAIN_ROAD, speedKph: 30 },
    tertiary: { ...ROAD, speedKph: 40 },
    tertiary_link: { ...ROAD, speedKph: 30 },
    unclassified: { ...ROAD, speedKph: 30 },
    road: { ...ROAD, speedKph: 25 },
    residential: { ...ROAD, speedKph: 22 },
    living_street: { ...ROAD, speedKph: 12 },
    service: { ...ROAD, speedKph: 15 },
    busway: { ...FOOTWAY, foot: false, speedKph: 40 },
    track: SHARED_PATH,
    cycleway: SHARED_PATH,
    bridleway: SHARED_PATH,
    path: SHARED_PATH,
    footway: FOOTWAY,
    pedestrian: FOOTWAY,
    corridor: FOOTWAY,
    platform: FOOTWAY,
    elevator: FOOTWAY,
    steps: FOOTWAY,
  }),
);
