/** SVG fragments of the app's mark. Each is centred on the origin of a 100 × 100 view box. */
import {colors, fonts, gradients, SKEW_DEGREES, type GradientStop} from 'theme';

const BALL_RADIUS = 22;
const BALL_STOPS: GradientStop[] = [
  {offset: 0, color: '#EAFA86'},
  {offset: 0.55, color: colors.success},
  {offset: 1, color: '#86A81E'},
];

export function drawStops(stops: GradientStop[]): string {
  return stops
    .map(
      ({offset, color, opacity = 1}) =>
        `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`,
    )
    .join('');
}

function drawPlate(attributes: string): string {
  return `<rect x="-34" y="-30" width="68" height="60" rx="13" transform="skewX(${SKEW_DEGREES})" ${attributes}/>`;
}

function drawSeams(color: string, width: number): string {
  return `
    <clipPath id="ball"><circle r="${BALL_RADIUS}"/></clipPath>
    <g clip-path="url(#ball)">
      <path d="M-19 -17C-3.5 -10 -3.5 10 -19 17M19 -17C3.5 -10 3.5 10 19 17" transform="rotate(32)"
        fill="none" stroke="${color}" stroke-width="${width}"/>
    </g>`;
}

/** Draws white wherever `mask` is white, and leaves the rest transparent. */
function drawSilhouette(mask: string): string {
  return `
    <mask id="silhouette">${mask}</mask>
    <rect x="-50" y="-50" width="100" height="100" fill="white" mask="url(#silhouette)"/>`;
}

export function scaleDrawing(drawing: string, factor: number): string {
  return `<g transform="scale(${factor})">${drawing}</g>`;
}

export const BACKGROUND = `
  <radialGradient id="glow" r="0.7">${drawStops(gradients.glow)}</radialGradient>
  <rect x="-50" y="-50" width="100" height="100" fill="${colors.tabBar}"/>
  <rect x="-50" y="-50" width="100" height="100" fill="url(#glow)"/>`;

export const MARK = `
  <linearGradient id="plate" x2="0.6" y2="1">${drawStops(gradients.primary)}</linearGradient>
  <linearGradient id="rim" x2="0" y2="0.5">
    <stop stop-color="white" stop-opacity="0.45"/>
    <stop offset="1" stop-color="white" stop-opacity="0"/>
  </linearGradient>
  <radialGradient id="felt" cx="0.36" cy="0.28" r="0.8">${drawStops(BALL_STOPS)}</radialGradient>
  <filter id="blur" x="-50%" y="-50%" width="200%" height="200%">
    <feGaussianBlur stdDeviation="1.8"/>
  </filter>
  <clipPath id="plate-area">${drawPlate('')}</clipPath>
  ${drawPlate('fill="url(#plate)"')}
  <g clip-path="url(#plate-area)">${drawPlate('fill="none" stroke="url(#rim)"')}</g>
  <circle cx="0.8" cy="2.4" r="${BALL_RADIUS}" fill="${colors.selectedFill}" opacity="0.55" filter="url(#blur)"/>
  <circle r="${BALL_RADIUS}" fill="url(#felt)"/>
  ${drawSeams('rgba(74, 100, 6, 0.32)', 3.9)}
  ${drawSeams('white', 2.6)}`;

export const ROUND_ICON = `
  <clipPath id="round"><circle r="46"/></clipPath>
  <g clip-path="url(#round)">${BACKGROUND}${scaleDrawing(MARK, 0.8)}</g>`;

export const MARK_SILHOUETTE = drawSilhouette(`
  ${drawPlate('fill="white"')}
  <circle r="${BALL_RADIUS - 0.2}"/>
  ${drawSeams('white', 3.4)}`);

export const BALL_SILHOUETTE = drawSilhouette(`
  <circle r="${BALL_RADIUS - 0.2}" fill="white"/>
  ${drawSeams('black', 3.4)}`);

export const LOGO = `
  <g transform="translate(0 -8)">${scaleDrawing(MARK, 0.5)}</g>
  <text y="23" text-anchor="middle" font-family="${fonts.black}" font-size="11" fill="${colors.text}">Changeover</text>`;
