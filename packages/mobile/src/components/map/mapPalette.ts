/** The base map's colours. Both map views use them, so markers have the same contrast on each. */
export interface MapPalette {
  land: string;
  urban: string;
  park: string;
  water: string;
  road: string;
  mainRoad: string;
  roadCasing: string;
  rail: string;
  label: string;
  minorLabel: string;
  waterLabel: string;
}

export const MAP_PALETTES: Record<"light" | "dark", MapPalette> = {
  light: {
    land: "#E3EBDE",
    urban: "#E9EBE8",
    park: "#D0E4CA",
    water: "#B3D6F2",
    road: "#FFFFFF",
    mainRoad: "#FFF3C9",
    roadCasing: "#D3D8DA",
    rail: "#9AA4B2",
    label: "#2F3A4A",
    minorLabel: "#5B6676",
    waterLabel: "#2F5F8A",
  },
  dark: {
    land: "#1B242D",
    urban: "#222A37",
    park: "#1D3330",
    water: "#11365A",
    road: "#38445A",
    mainRoad: "#4D5970",
    roadCasing: "#131922",
    rail: "#5D6A7E",
    label: "#D5DCE7",
    minorLabel: "#A3AEBF",
    waterLabel: "#93B9DE",
  },
};
