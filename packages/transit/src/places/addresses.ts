import { type Place, PLACE_CATEGORIES } from "@thonder/domain";

import type { Dataset } from "../dataset";
import { addressesSection } from "./placeSections";
import { getRowPlace } from "./placeTable";

export function getAddressPlace(dataset: Dataset, rowIndex: number): Place {
  const addresses = dataset.getSection(addressesSection);
  const place = getRowPlace(addresses, rowIndex, PLACE_CATEGORIES[addresses.categories[rowIndex]]);
  const street = addresses.streets.get(rowIndex);
  if (street !== "") place.street = street;
  return place;
}
