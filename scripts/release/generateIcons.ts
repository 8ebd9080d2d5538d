import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium, type Page } from '@playwright/test';

import playwrightConfig from '../../playwright.config';
import { COLORS } from '../../src/constants/theme';

interface IconDefinition {
  fileName: string;
  /** The width and height in pixels. */
  size: number;
  /** SVG content in the coordinates of rosette.svg. */
  artwork: string;
  /** The artwork's width as a fraction of `size`. */
  scale: number;
  background?: string;
}

const ASSETS_DIRECTORY = path.resolve(__dirname, '../../assets');

/** In pixels: the largest drawing, 200 pt, on a 3x screen. */
const GROWTH_FORM_SIZE = 600;

const rosetteSvg = readFileSync(path.join(ASSETS_DIRECTORY, 'rosette.svg'), 'utf8');
/** One SVG group per leaf, outermost first. */
const leaves = rosetteSvg.match(/<g .*?<\/g>/g) ?? [];
const rosette = leaves.join('');

/** Android reads only the alpha channel of these icons, so the leaf outlines are transparent. */
function createSilhouette(leafGroups: string[], outlineWidth: number): string {
  return `
    <style>
      mask path { fill: white; stroke: black; stroke-width: ${outlineWidth}px;
        stroke-linejoin: round; vector-effect: non-scaling-stroke; }
      mask path + path { display: none; }
    </style>
    <mask id="silhouette">${leafGroups.join('')}</mask>
    <circle r="100" fill="white" mask="url(#silhouette)" />`;
}

const ICONS: IconDefinition[] = [
  {
    fileName: 'icon.png',
    size: 1024,
    artwork: rosette,
    scale: 0.82,
    background: COLORS.light.primary,
  },
  { fileName: 'icon-dark.png', size: 1024, artwork: rosette, scale: 0.82 },
  {
    fileName: 'icon-tinted.png',
    size: 1024,
    artwork: `<g style="filter: grayscale(1) brightness(1.15)">${rosette}</g>`,
    scale: 0.82,
    background: 'black',
  },
  // A launcher's mask is certain to keep only the central 66 of an adaptive icon's 108 dp.
  { fileName: 'adaptive-icon.png', size: 1024, artwork: rosette, scale: 0.56 },
  {
    fileName: 'adaptive-icon-monochrome.png',
    size: 1024,
    artwork: createSilhouette(leaves, 9),
    scale: 0.54,
  },
  // At 24 dp, the outlines of all the leaves would merge.
  {
    fileName: 'notification-icon.png',
    size: 96,
    artwork: createSilhouette([...leaves.slice(0, 8), ...leaves.slice(16, 21)], 4),
    scale: 1.04,
  },
  { fileName: 'splash-icon.png', size: 1024, artwork: rosette, scale: 0.96 },
];

function createIconHtml({ artwork, scale, background = 'transparent' }: IconDefinition): string {
  // The top leaf is the longest, so the translation centers the rosette's bounding box.
  return `
    <body style="margin: 0; background: ${background}">
      <svg viewBox="-100 -100 200 200" style="display: block">
        <g transform="scale(${scale}) translate(4 4)">${artwork}</g>
      </svg>
    </body>`;
}

function createGrowthFormHtml(svgFileName: string): string {
  return `
    <style>body { margin: 0 } svg { display: block; width: 100vw; height: 100vh }</style>
    ${readFileSync(path.join(ASSETS_DIRECTORY, 'growth-forms', svgFileName), 'utf8')}`;
}

async function writePng(page: Page, fileName: string, size: number, html: string): Promise<void> {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(html);
  await page.screenshot({ path: path.join(ASSETS_DIRECTORY, fileName), omitBackground: true });
  console.log(`Wrote assets/${fileName}`);
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  try {
    const page = await browser.newPage();
    for (const icon of ICONS) {
      await writePng(page, icon.fileName, icon.size, createIconHtml(icon));
    }
    const fileNames = readdirSync(path.join(ASSETS_DIRECTORY, 'growth-forms'));
    for (const svgFileName of fileNames.filter((fileName) => fileName.endsWith('.svg'))) {
      const pngFileName = `growth-forms/${path.parse(svgFileName).name}.png`;
      await writePng(page, pngFileName, GROWTH_FORM_SIZE, createGrowthFormHtml(svgFileName));
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
