import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

const ASSET_DIRECTORY = path.join(__dirname, '../assets');
const BACKGROUND = 'background: linear-gradient(#3134B4, #5558E8)';
const ALL_WHITE = '#light { fill: #fff }';

/** Android crops an adaptive icon to its central 61%, and a splash icon to a circle. */
const ICONS = [
  { fileName: 'icon.png', sizePx: 1024, markScale: 1, css: `div { ${BACKGROUND} }` },
  { fileName: 'adaptive-icon.png', sizePx: 1024, markScale: 0.62, css: '' },
  { fileName: 'monochrome-icon.png', sizePx: 1024, markScale: 0.62, css: ALL_WHITE },
  { fileName: 'notification-icon.png', sizePx: 96, markScale: 1.25, css: ALL_WHITE },
  {
    fileName: 'splash-icon.png',
    sizePx: 512,
    markScale: 0.95,
    css: `div { ${BACKGROUND}; border-radius: 22% }`,
  },
];

/** Renders assets/mark.svg as each PNG that app.config.ts names. */
async function renderIcons(): Promise<void> {
  const markSvg = readFileSync(path.join(ASSET_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
  const page = await browser.newPage();
  for (const { fileName, sizePx, markScale, css } of ICONS) {
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(`
      <style>
        body { margin: 0 }
        div { overflow: hidden }
        svg { display: block; scale: ${markScale} }
        ${css}
      </style>
      <div>${markSvg}</div>`);
    await page.screenshot({ path: path.join(ASSET_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
