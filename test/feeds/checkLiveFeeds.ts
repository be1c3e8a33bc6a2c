import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { dirname, resolve } from "node:path";

import { formatEpochDay, formatInstant, getDistanceMetres, SECOND_MS } from "@thonder/domain";
import {
  Dataset,
  decodeFeedMessage,
  type FeedEntity,
  findVehicles,
  getServiceDay,
  getTrip,
  listBikeStations,
  type LiveOverlay,
} from "@thonder/transit";

import { resolveProjectPath } from "../../dev/launcher/resolveProjectPath";
import { readRealtimeFiles } from "../../packages/cli/src/query/readRealtimeFiles";
import { checkAgencyAlerts } from "./checkAgencyAlerts";
import { importSources } from "./importSources";

const SAMPLE_GTFS_PATH = resolveProjectPath("data/sample/gtfs");

async function importDataset(gtfsPath: string, ...otherSources: object[]): Promise<Dataset> {
  const sources = [{ type: "gtfs", id: "feed", path: gtfsPath }, ...otherSources];
  return Dataset.fromBytes((await importSources(sources)).bytes);
}

/** Asserts that the entity's absolute times and position come back unchanged. */
function checkEntity(
  dataset: Dataset,
  overlay: LiveOverlay,
  nowMs: number,
  { tripUpdate, vehicle }: FeedEntity,
) {
  if (vehicle?.position) {
    const vehicleId = `feed:${vehicle.vehicle?.id}`;
    const [actual] = findVehicles(dataset, { vehicleId }, overlay, nowMs);
    const { latitude: lat, longitude: lon } = vehicle.position;
    assert.ok(actual && getDistanceMetres(actual, { lat, lon }) < 1, `position of ${vehicleId}`);
  }
  if (!tripUpdate) return;
  const tripId = `feed:${tripUpdate.trip.tripId}`;
  const serviceDate = formatEpochDay(getServiceDay(dataset, nowMs));
  const trip = getTrip(dataset, { tripId, serviceDate }, overlay, nowMs);
  for (const { stopId, arrival, departure } of tripUpdate.stopTimeUpdate ?? []) {
    const stop = trip?.stops.find((candidate) => candidate.stopId === `feed:${stopId}`);
    if (arrival?.time) assert.equal(stop?.expectedArrive, formatInstant(arrival.time * SECOND_MS));
    if (departure?.time)
      assert.equal(stop?.expectedDepart, formatInstant(departure.time * SECOND_MS));
  }
}

/** Checks a message against the only GTFS zip beside it, or else that it matches no sample trip. */
export async function checkRealtimeMessage(path: string): Promise<string> {
  const zipNames = readdirSync(dirname(path)).filter((name) => name.endsWith(".zip"));
  const zipName = zipNames.length === 1 ? zipNames[0] : null;
  const dataset = await importDataset(zipName ? resolve(dirname(path), zipName) : SAMPLE_GTFS_PATH);
  const { timestampMs, entities } = decodeFeedMessage(readFileSync(path));
  const overlay = readRealtimeFiles(dataset, [path]).getOverlay(timestampMs);
  const matchedCount = overlay.predictions.length + overlay.vehicles.length;
  if (zipName) for (const entity of entities) checkEntity(dataset, overlay, timestampMs, entity);
  else assert.equal(matchedCount, 0);
  const alertCount = checkAgencyAlerts(readFileSync(path));
  return `${entities.length} entities, ${matchedCount + alertCount} matched`;
}

/** Checks a GBFS 1 or 2 `station_status.json` against the `station_information.json` beside it. */
export async function checkStationStatus(path: string): Promise<string> {
  const dataset = await importDataset(SAMPLE_GTFS_PATH, {
    type: "places",
    id: "bikes",
    kind: "bikeStation",
    path: resolve(dirname(path), "station_information.json"),
  });
  const { last_updated: updatedSeconds, data } = JSON.parse(readFileSync(path, "utf8"));
  const overlay = readRealtimeFiles(dataset, [path]).getOverlay(updatedSeconds * SECOND_MS);
  const places = listBikeStations(dataset, overlay);
  for (const station of data.stations) {
    const place = places.find(({ id }) => id === `bikes:${station.station_id}`);
    const expectedCount =
      station.is_installed && station.is_renting ? station.num_bikes_available : 0;
    assert.equal(place?.bikeAvailability.freeBikes, expectedCount, `station ${station.station_id}`);
  }
  return `${data.stations.length} stations`;
}
