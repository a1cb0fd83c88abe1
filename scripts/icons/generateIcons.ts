/** Writes the icons and launch images of both native projects. */
import {readFile} from 'node:fs/promises';
import {chromium, type Page} from '@playwright/test';
import {fonts} from 'theme';
import {findChromium} from '../../e2e/support/chromium';
import {
  BACKGROUND,
  BALL_SILHOUETTE,
  LOGO,
  MARK,
  MARK_SILHOUETTE,
  ROUND_ICON,
  scaleDrawing,
} from './drawings';
import {WIDGET_PREVIEW} from './widgetPreview';

const IOS_ASSETS = 'ios/Changeover/Images.xcassets';
// Android scales these down for every lower density.
const DRAWABLES = 'android/app/src/main/res/drawable-xxxhdpi';
const MIPMAPS = 'android/app/src/main/res/mipmap-xxxhdpi';
// Keeps the mark inside the circle that every adaptive icon mask contains.
const ADAPTIVE_SCALE = 0.58;
const FONT_WEIGHTS = {
  [fonts.semiBold]: '600SemiBold',
  [fonts.extraBold]: '800ExtraBold',
  [fonts.black]: '900Black',
};

interface ImageFile {
  path: string;
  drawing: string;
  width: number;
  height?: number;
  viewBox?: string;
  /** The App Store rejects an icon that has an alpha channel. */
  isOpaque?: boolean;
}

const IMAGE_FILES: ImageFile[] = [
  {
    path: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    drawing: BACKGROUND + MARK,
    width: 1024,
    isOpaque: true,
  },
  {
    path: `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@3x.png`,
    drawing: LOGO,
    width: 864,
  },
  {path: `${MIPMAPS}/ic_launcher.png`, drawing: ROUND_ICON, width: 192},
  {
    path: `${MIPMAPS}/ic_launcher_background.png`,
    drawing: BACKGROUND,
    width: 432,
  },
  {
    path: `${MIPMAPS}/ic_launcher_foreground.png`,
    drawing: scaleDrawing(MARK, ADAPTIVE_SCALE),
    width: 432,
  },
  {
    path: `${MIPMAPS}/ic_launcher_monochrome.png`,
    drawing: scaleDrawing(MARK_SILHOUETTE, ADAPTIVE_SCALE),
    width: 432,
  },
  {
    path: `${DRAWABLES}/ic_notification.png`,
    drawing: scaleDrawing(BALL_SILHOUETTE, 2),
    width: 96,
  },
  {path: `${DRAWABLES}/launch_logo.png`, drawing: LOGO, width: 1152},
  {
    path: `${DRAWABLES}/launch_mark.png`,
    drawing: scaleDrawing(MARK, ADAPTIVE_SCALE),
    width: 1152,
  },
  {
    path: `${DRAWABLES}/widget_preview.png`,
    drawing: WIDGET_PREVIEW,
    width: 1280,
    height: 680,
    viewBox: '0 0 320 170',
  },
];

async function buildFontFaces(): Promise<string> {
  const rules = Object.entries(FONT_WEIGHTS).map(async ([family, weight]) => {
    const data = await readFile(
      `node_modules/@expo-google-fonts/nunito/${weight}/Nunito_${weight}.ttf`,
      'base64',
    );
    return `@font-face {font-family: ${family}; src: url(data:font/ttf;base64,${data})}`;
  });
  return (await Promise.all(rules)).join('\n');
}

async function writeImage(
  page: Page,
  fontFaces: string,
  file: ImageFile,
): Promise<void> {
  const {width, height = width, viewBox = '-50 -50 100 100'} = file;
  await page.setViewportSize({width, height});
  await page.setContent(`
    <style>${fontFaces} body {margin: 0} svg {display: block}</style>
    <svg viewBox="${viewBox}">${file.drawing}</svg>`);
  await page.screenshot({path: file.path, omitBackground: !file.isOpaque});
}

async function generateIcons(): Promise<void> {
  const fontFaces = await buildFontFaces();
  const browser = await chromium.launch({executablePath: findChromium()});
  try {
    const page = await browser.newPage();
    for (const file of IMAGE_FILES) {
      await writeImage(page, fontFaces, file);
    }
  } finally {
    await browser.close();
  }
}

generateIcons();
