import type { LucideIcon } from "lucide-react-native";
import Briefcase from "lucide-react-native/icons/briefcase";
import House from "lucide-react-native/icons/house";

import type { SavedPlaceKey } from "@/store/savedPlacesStore";

export const SAVED_PLACE_ICONS: Record<SavedPlaceKey, LucideIcon> = {
  home: House,
  work: Briefcase,
};
