// Draws the app's icons, which match src/components/Brand.tsx: npx tsx apps/mobile/assets/draw-icons.mjs
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { browserOptions } from '../../../e2e/support/browser.ts';

const bars = [48, 34, 13]
  .map(
    (width, row) => `<rect x="27" y="${25 + row * 18.5}" width="${width}" height="13" rx="6.5"/>`,
  )
  .join('');
const mark = `<g fill="#FFFFFF">${bars}</g>`;
const tile = (radius) => `<rect width="100" height="100" rx="${radius}" fill="#2563EB"/>${mark}`;

const icons = [
  ['icon.png', 1024, tile(0)],
  // Android crops an adaptive icon to its middle two thirds.
  ['adaptive-icon.png', 1024, `<g transform="translate(17 17) scale(0.66)">${mark}</g>`],
  ['splash-icon.png', 512, tile(24)],
  ['favicon.png', 96, tile(24)],
];

const browser = await chromium.launch(browserOptions);
for (const [name, size, shapes] of icons) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<svg viewBox="0 0 100 100" style="position:fixed;inset:0">${shapes}</svg>`,
  );
  await page.screenshot({ path: join(import.meta.dirname, name), omitBackground: true });
}
await browser.close();
