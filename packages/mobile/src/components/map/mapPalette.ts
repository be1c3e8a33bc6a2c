/** The base map's colours. Both map views use them, so markers have the same contrast on each. */
export interface MapPalette {
  land: string;
  urban: string;
  park: string;
  water: string;
  road: string;
  roadCasing: string;
  rail: string;
  label: string;
  minorLabel: string;
  waterLabel: string;
}

export const MAP_PALETTES: Record<"light" | "dark", MapPalette> = {
  light: {
    land: "#E8EEE4",
    urban: "#EEEFEC",
    park: "#D3E5CD",
    water: "#BBDAF2",
    road: "#FFFFFF",
    roadCasing: "#D3D8DA",
    rail: "#9AA4B2",
    label: "#2F3A4A",
    minorLabel: "#5B6676",
    waterLabel: "#2F5F8A",
  },
  dark: {
    land: "#161E26",
    urban: "#1C232F",
    park: "#1A2E2A",
    water: "#0D2740",
    road: "#364256",
    roadCasing: "#131922",
    rail: "#5D6A7E",
    label: "#D5DCE7",
    minorLabel: "#A3AEBF",
    waterLabel: "#7FA9D1",
  },
};
