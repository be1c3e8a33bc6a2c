export interface IconStyle {
  routeColor: string;
  /** Defaults to `routeColor`. */
  branchColor?: string;
  /** The top and bottom colours of the background. Without them it is transparent. */
  gradient?: [string, string];
  /** At 1, the mark fits a circle that spans 78% of the canvas. */
  markScale: number;
  cornerRadius?: number;
}

const CANVAS_SIZE = 1024;
const CENTRE = CANVAS_SIZE / 2;

/** Returns the SVG of the app's mark: a route that leaves a stop and turns right at a T junction. */
export function drawIcon({
  routeColor,
  branchColor = routeColor,
  gradient,
  markScale,
  cornerRadius = 0,
}: IconStyle): string {
  const background = gradient
    ? `<linearGradient id="background" x2="0" y2="1">
        <stop stop-color="${gradient[0]}"/><stop offset="1" stop-color="${gradient[1]}"/>
      </linearGradient>
      <rect width="100%" height="100%" rx="${cornerRadius}" fill="url(#background)"/>`
    : "";
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">
    ${background}
    <g transform="translate(${CENTRE} ${CENTRE}) scale(${markScale}) translate(${-CENTRE} ${-CENTRE})">
      <g fill="none" stroke="${routeColor}" stroke-width="88" stroke-linecap="round" stroke-linejoin="round">
        <path d="M244 360H640" stroke="${branchColor}"/>
        <path d="M484 652V492A132 132 0 0 1 616 360H780" stroke-linecap="butt"/>
        <path d="M676 244L792 360L676 476"/>
        <circle cx="484" cy="724" r="74" stroke-width="60"/>
      </g>
    </g>
  </svg>`;
}
