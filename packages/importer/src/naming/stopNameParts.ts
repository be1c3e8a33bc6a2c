import { tokenizeName } from "@thonder/transit";

const BOARDING_CODE_PATTERN =
  /[ ,(–-]{1,3}(stand|stance|bay|platform|gate|stop) ([a-z]?\d{1,3}[a-z]?|[a-z])\)?$/i;
const HUB_SUFFIX_PATTERN =
  /(?:^| )(?:outside )?(?:(?:bus|coach) ?(?:station|stn|cent(?:re|er))|(bus (?:&|and) rail (?:centre|station)|transport (?:hub|centre|interchange)))(?: lay-?by)?$/i;

export interface StopNameParts {
  /** The name without its stand, platform or stop code. */
  baseName: string;
  /** The code of a stand or platform. A street's "Stop C" is not one. */
  standCode: string | null;
  /** "bus" for a bus station, "interchange" for one that is shared with rail. */
  hubType: "bus" | "interchange" | null;
  /** The words that name the location: "grand central" in "Grand Central Station Stand 3". */
  stemTokens: string[];
}

export function removeStationSuffix(name: string): string {
  return name.replace(/ (?:train |railway |rail )?station$/i, "");
}

/** Returns "Botanic" for "Belfast Botanic" in Belfast. */
export function removeLeadingTown(name: string, town: string | null): string {
  return town !== null && name.startsWith(`${town} `) ? name.slice(town.length + 1) : name;
}

function removeBoardingCode(name: string): string {
  return name.replace(BOARDING_CODE_PATTERN, "") || name;
}

/** Returns the parts of a name that denotes a stand, platform or bus station; otherwise null. */
export function parseStationStopName(name: string): StopNameParts | null {
  const code = BOARDING_CODE_PATTERN.exec(name);
  const baseName = code === null ? name : removeBoardingCode(name);
  const hub = HUB_SUFFIX_PATTERN.exec(baseName);
  const isStand =
    code !== null &&
    (hub !== null ||
      code[1].toLowerCase() !== "stop" ||
      / (?:terminus|terminal|interchange)$/i.test(baseName));
  if (hub === null && !isStand) return null;
  const stem = hub === null ? removeStationSuffix(baseName) : baseName.slice(0, hub.index);
  return {
    baseName,
    standCode: isStand ? code[2].toUpperCase() : null,
    hubType: hub && (hub[1] === undefined ? "bus" : "interchange"),
    stemTokens: tokenizeName(stem),
  };
}

/** Returns a stop name as a destination shows it: without its stand or a "(bus stop)" remark. */
export function toDestinationName(name: string): string {
  return removeBoardingCode(name).replace(/ [([](?:bus stop|zone \w+)[)\]]$/i, "");
}
