// Draws the mark, three staggered bars and a diamond, into every icon and splash under assets/.
import { chromium } from '@playwright/test';

import { DARK, LIGHT } from '@/constants/theme';
import { launchOptions } from '@/scripts/chromium';

const WHITE = LIGHT.onNavy;
const BLUE = '#5B9BFF';

/** On a square of 100, shrunk about its middle. */
function mark(scale: number, accent: string): string {
  const bar = (x: number, y: number, width: number, fill: string) =>
    `<rect x="${x}" y="${y}" width="${width}" height="14" rx="5" fill="${fill}"/>`;
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    ${bar(17, 24, 34, WHITE)}${bar(28, 43, 40, accent)}${bar(39, 62, 24, WHITE)}
    <rect x="-6.5" y="-6.5" width="13" height="13" rx="2.5" fill="${accent}" transform="translate(75 69) rotate(45)"/>
  </g>`;
}

const ground = (fill: string, corner: number) =>
  `<rect width="100" height="100" rx="${corner}" fill="${fill}"/>`;

const PICTURES = [
  { name: 'icon', size: 1024, drawing: ground(LIGHT.navy, 0) + mark(1, BLUE) },
  { name: 'adaptive-icon', size: 1024, drawing: mark(0.66, BLUE) },
  { name: 'monochrome-icon', size: 1024, drawing: mark(0.66, WHITE) },
  { name: 'notification-icon', size: 96, drawing: mark(1.35, WHITE) },
  { name: 'splash', size: 512, drawing: ground(LIGHT.navy, 24) + mark(1, BLUE) },
  { name: 'splash-dark', size: 512, drawing: ground(DARK.navy, 24) + mark(1, BLUE) },
];

async function drawIcons() {
  const browser = await chromium.launch(launchOptions);
  for (const { name, size, drawing } of PICTURES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin:0"><svg viewBox="0 0 100 100">${drawing}</svg>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
