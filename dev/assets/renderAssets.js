// Renders the PNG files of mobile/assets. Usage: node dev/assets/renderAssets.js
import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { MARKER_SIZE } from '@ridebell/mobile/src/adapters/map/markerLayout.js';
import { tones } from '@ridebell/mobile/src/styles/tokens.js';
import { drawBell, drawMarker, MARKER_ICON_PATHS } from './drawings.js';

const OUTPUT_DIRECTORY = new URL('../../mobile/assets/', import.meta.url);
const DENSITY_BY_SUFFIX = { '': 1, '@2x': 2, '@3x': 3 };

// Android masks an adaptive icon to a circle of 61% of its side, and a splash image to 67%.
const BRAND_IMAGES = [
  { name: 'icon', size: 1024, svg: drawBell({ scale: 0.66, hasBackground: true }) },
  { name: 'adaptive-icon-foreground', size: 1024, svg: drawBell({ scale: 0.46 }) },
  { name: 'adaptive-icon-monochrome', size: 1024, svg: drawBell({ scale: 0.46, fill: 'white' }) },
  { name: 'splash', size: 1024, svg: drawBell({ scale: 0.66 }) },
  { name: 'notification-icon', size: 96, svg: drawBell({ scale: 0.92, fill: 'white' }) },
];

function listMarkerImages() {
  const images = [];
  for (const [icon, iconPath] of Object.entries(MARKER_ICON_PATHS)) {
    for (const [tone, { color }] of Object.entries(tones)) {
      for (const [suffix, density] of Object.entries(DENSITY_BY_SUFFIX)) {
        const name = `markers/${icon}-${tone}${suffix}`;
        images.push({ name, size: MARKER_SIZE * density, svg: drawMarker(iconPath, color) });
      }
    }
  }
  return images;
}

const executablePath = execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
const browser = await chromium.launch({ executablePath });
const page = await browser.newPage();
for (const { name, size, svg } of [...BRAND_IMAGES, ...listMarkerImages()]) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<body style="margin: 0; display: grid">${svg}</body>`);
  const path = fileURLToPath(new URL(`${name}.png`, OUTPUT_DIRECTORY));
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
