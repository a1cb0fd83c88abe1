import {mkdir, writeFile} from 'node:fs/promises';
import {expect, type Page} from '@playwright/test';
import {
  findAccessibilityViolations,
  findSmallTouchTargets,
} from './accessibility';

const OUTPUT_DIRECTORY = 'screenshots';
const MAX_CAPTURE_ATTEMPTS = 6;

const STANDARD_VARIANTS = [
  {name: '360x640', width: 360, height: 640, textScale: 1},
  {name: '390x844', width: 390, height: 844, textScale: 1},
];
const EXTRA_VARIANTS = [
  {name: '430x932', width: 430, height: 932, textScale: 1},
  {name: '360x640-large-text', width: 360, height: 640, textScale: 1.3},
];
// The default viewport is last, so that a test continues at the size it started with.
const VARIANTS =
  process.env.SCREENSHOT_VARIANTS === 'all'
    ? [...EXTRA_VARIANTS, ...STANDARD_VARIANTS]
    : STANDARD_VARIANTS;

/** Imitates the phone's text size setting, which icons and avatars ignore. */
function setTextScale(page: Page, textScale: number) {
  return page.evaluate(scale => {
    const ANIMATION_ID = 'text-scale';
    // An animation overrides a style without touching the attribute that React owns.
    document
      .getAnimations()
      .filter(({id}) => id === ANIMATION_ID)
      .forEach(animation => animation.cancel());
    const texts = [
      ...document.querySelectorAll('#phone :is([dir], input, textarea)'),
    ].filter(element => scale !== 1 && !element.closest('[aria-hidden=true]'));
    for (const element of texts) {
      const {fontSize, lineHeight} = getComputedStyle(element);
      element.animate(
        {
          fontSize: `calc(${fontSize} * ${scale})`,
          lineHeight:
            lineHeight === 'normal'
              ? lineHeight
              : `calc(${lineHeight} * ${scale})`,
        },
        {id: ANIMATION_ID, fill: 'forwards'},
      );
    }
  }, textScale);
}

/** Repeats the screenshot until two in a row are equal, so that layout and images have settled. */
async function takeStableScreenshot(page: Page) {
  let screenshot = await page.screenshot({animations: 'disabled'});
  for (let attempt = 1; attempt < MAX_CAPTURE_ATTEMPTS; attempt++) {
    const previousScreenshot = screenshot;
    screenshot = await page.screenshot({animations: 'disabled'});
    if (screenshot.equals(previousScreenshot)) {
      break;
    }
  }
  return screenshot;
}

/** Saves `screenshots/<size>/<name>.png` at each size, and checks the screen's accessibility. */
export async function captureScreen(page: Page, name: string) {
  for (const {name: variantName, textScale, ...viewport} of VARIANTS) {
    await page.setViewportSize(viewport);
    await setTextScale(page, textScale);
    const directory = `${OUTPUT_DIRECTORY}/${variantName}`;
    await mkdir(directory, {recursive: true});
    await writeFile(
      `${directory}/${name}.png`,
      await takeStableScreenshot(page),
    );
  }
  expect
    .soft(await findAccessibilityViolations(page), `${name}: accessibility`)
    .toEqual([]);
  expect
    .soft(await findSmallTouchTargets(page), `${name}: touch targets`)
    .toEqual([]);
}
