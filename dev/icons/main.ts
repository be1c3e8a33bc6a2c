import { writeFile } from "node:fs/promises";

import { Resvg } from "@resvg/resvg-js";

import { darkTheme, lightTheme } from "../../packages/mobile/src/theme/tokens";
import { resolveProjectPath } from "../launcher/resolveProjectPath";
import { drawIcon, type IconStyle } from "./drawIcon";

const ASSETS_DIRECTORY = "packages/mobile/assets";
const WHITE = "#FFFFFF";
/** Android guarantees to show only the central 66 dp circle of a 108 dp adaptive icon. */
const ADAPTIVE_SCALE = 0.64;
/** Android masks the splash image to a circle. */
const SPLASH_SCALE = 1.25;

const markOnPrimary = { routeColor: WHITE, branchColor: darkTheme.colors.primary };
const markOnDark = { routeColor: darkTheme.colors.primary, branchColor: "#3868F2" };
const appIcon: IconStyle = { ...markOnPrimary, gradient: ["#3868F2", "#1C45C8"], markScale: 1 };

async function renderIcon(outputPath: string, widthPx: number, style: IconStyle): Promise<void> {
  const renderer = new Resvg(drawIcon(style), {
    fitTo: { mode: "width", value: widthPx },
    font: { loadSystemFonts: false },
  });
  await writeFile(resolveProjectPath(outputPath), renderer.render().asPng());
  console.log(`Wrote ${outputPath}`);
}

const stylesByName: Record<string, IconStyle> = {
  icon: appIcon,
  "icon-dark": { ...markOnDark, markScale: 1 },
  "icon-tinted": {
    routeColor: WHITE,
    branchColor: "#8C8C8C",
    gradient: ["#000000", "#000000"],
    markScale: 1,
  },
  "adaptive-icon": { ...markOnPrimary, markScale: ADAPTIVE_SCALE },
  "monochrome-icon": { routeColor: WHITE, markScale: ADAPTIVE_SCALE },
  "splash-icon": {
    routeColor: lightTheme.colors.primary,
    branchColor: darkTheme.colors.primary,
    markScale: SPLASH_SCALE,
  },
  "splash-icon-dark": { ...markOnDark, markScale: SPLASH_SCALE },
};

for (const [name, style] of Object.entries(stylesByName))
  await renderIcon(`${ASSETS_DIRECTORY}/${name}.png`, 1024, style);
await renderIcon(`${ASSETS_DIRECTORY}/notification-icon.png`, 96, {
  routeColor: WHITE,
  markScale: 1.5,
});
await renderIcon(`${ASSETS_DIRECTORY}/logo.png`, 264, appIcon);
await renderIcon("dev/web/favicon.png", 96, { ...appIcon, markScale: 1.2, cornerRadius: 224 });
