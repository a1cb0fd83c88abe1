/** The sample in Android's widget picker, in a 320 × 170 view box. Its players are fictional. */
import {colors, fonts, gradients, SKEW_DEGREES} from 'theme';
import {drawStops} from './drawings';

const STRONG_TEXT = `font-family="${fonts.extraBold}" fill="${colors.text}"`;
const MUTED_TEXT = `font-family="${fonts.semiBold}" fill="${colors.mutedText}"`;

export const WIDGET_PREVIEW = `
  <linearGradient id="tint" x1="1" x2="0" y2="1">${drawStops(gradients.redTint)}</linearGradient>
  <rect width="320" height="170" rx="24" fill="${colors.background}"/>
  <rect width="320" height="170" rx="24" fill="url(#tint)"/>
  <rect x="25" y="15" width="44" height="18" rx="4" transform="skewX(${SKEW_DEGREES})" fill="${colors.primary}"/>
  <circle cx="228" cy="49" r="3.5" fill="${colors.success}"/>
  <path d="M16 90H304M16 125H304" stroke="${colors.controlBorder}"/>
  <g font-size="11">
    <text x="27" y="28" letter-spacing="0.9" ${STRONG_TEXT}>LIVE</text>
    <text x="72" y="28" ${MUTED_TEXT}>Harbour Open · SF</text>
    <text x="304" y="28" text-anchor="end" ${MUTED_TEXT}>as of 9:38</text>
  </g>
  <g font-size="15" ${STRONG_TEXT}>
    <text x="16" y="54">A. Marlowe</text>
    <text x="242 290" y="54">64</text>
    <text x="266" y="54" ${MUTED_TEXT}>5</text>
    <text x="16" y="77">L. Okafor</text>
    <text x="242" y="77" ${MUTED_TEXT}>3</text>
    <text x="266 290" y="77">73</text>
  </g>
  <g font-size="13" ${STRONG_TEXT}>
    <text x="16" y="112">Qualifier saves two match points in thriller</text>
    <text x="16" y="148">Five things to watch in Sunday’s final</text>
  </g>`;
