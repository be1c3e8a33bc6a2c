import type { Leg, PlanMode } from "@thonder/domain";
import type { LucideIcon } from "lucide-react-native";
import Bike from "lucide-react-native/icons/bike";
import Bus from "lucide-react-native/icons/bus";
import BusFront from "lucide-react-native/icons/bus-front";
import Car from "lucide-react-native/icons/car";
import Footprints from "lucide-react-native/icons/footprints";
import SquareParking from "lucide-react-native/icons/square-parking";
import TrainFront from "lucide-react-native/icons/train-front";

export const MODE_ICONS: Record<Leg["mode"] | PlanMode, LucideIcon> = {
  walk: Footprints,
  bus: BusFront,
  coach: Bus,
  rail: TrainFront,
  bike: Bike,
  car: Car,
  parkAndRide: SquareParking,
};
