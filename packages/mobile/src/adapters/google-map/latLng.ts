import type { Position } from "@thonder/domain";
import type { LatLng } from "react-native-maps";

export function toLatLng({ lat, lon }: Position): LatLng {
  return { latitude: lat, longitude: lon };
}

export function toPosition({ latitude, longitude }: LatLng): Position {
  return { lat: latitude, lon: longitude };
}
