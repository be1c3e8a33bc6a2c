const STEPS_PER_DEGREE = 100;

function roundCoordinate(degrees: number, round: (steps: number) => number): number {
  // toFixed removes the binary error that would move an exact multiple to the next step.
  return round(Number((degrees * STEPS_PER_DEGREE).toFixed(6))) / STEPS_PER_DEGREE;
}

/** Rounds `west,south,east,north` outwards, so that the result contains the original box. */
function roundBoundingBoxText(text: string): string {
  return text
    .split(",")
    .map((edge, edgeIndex) => roundCoordinate(Number(edge), edgeIndex < 2 ? Math.floor : Math.ceil))
    .join(",");
}

/** The platform logs URLs, so the coordinates of a GET request are limited to 0.01 degrees. */
export function roundUrlCoordinates<Input extends object>(input: Input): Input {
  const { lat, lon, bbox }: { lat?: unknown; lon?: unknown; bbox?: unknown } = input;
  return {
    ...input,
    ...(typeof lat === "number" && { lat: roundCoordinate(lat, Math.round) }),
    ...(typeof lon === "number" && { lon: roundCoordinate(lon, Math.round) }),
    ...(typeof bbox === "string" && { bbox: roundBoundingBoxText(bbox) }),
  };
}
