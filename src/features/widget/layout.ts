import type {Widget} from 'data/api/generated/client';

// In dp. The widget is an image that cannot scroll, so its rows have fixed heights.
export const VERTICAL_PADDING = 10;
export const HEADER_HEIGHT = 22;
export const SIDE_HEIGHT = 22;
export const HEADLINE_PADDING = 4;
const TITLE_LINE_HEIGHT = 20;
export const SOURCE_HEIGHT = 16;

export interface HeadlineLayout {
  titleLineCount: number;
  hasSource: boolean;
}

const SMALLEST_LAYOUT: HeadlineLayout = {titleLineCount: 1, hasSource: false};
const PREFERRED_LAYOUTS: HeadlineLayout[] = [
  {titleLineCount: 2, hasSource: true},
  {titleLineCount: 2, hasSource: false},
  {titleLineCount: 1, hasSource: true},
];

function measureHeadline({titleLineCount, hasSource}: HeadlineLayout): number {
  return (
    2 * HEADLINE_PADDING +
    titleLineCount * TITLE_LINE_HEIGHT +
    (hasSource ? SOURCE_HEIGHT : 0)
  );
}

/** Returns the most detailed layout with which every headline fits in `height`. */
export function selectHeadlineLayout(
  {match, headlines}: Widget,
  height: number,
): HeadlineLayout {
  const scoreHeight = (match?.sides.length ?? 0) * SIDE_HEIGHT;
  const availableHeight =
    height - 2 * VERTICAL_PADDING - HEADER_HEIGHT - scoreHeight;
  return (
    PREFERRED_LAYOUTS.find(
      layout => headlines.length * measureHeadline(layout) <= availableHeight,
    ) ?? SMALLEST_LAYOUT
  );
}
