import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { MANEUVER_MODIFIERS, MANEUVER_TYPES } from '../src/types/directions';
import {
  getManeuverShape,
  getShapeKey,
  MANEUVER_SHAPE_SIZE,
  type ManeuverShape,
} from '../src/utils/maneuverShape';

const OUTPUT_PATH = path.join(__dirname, '../assets/maneuverImages.json');
const SCALE = 3;

function listShapes(): Map<string, ManeuverShape> {
  const shapes = MANEUVER_TYPES.flatMap((type) =>
    MANEUVER_MODIFIERS.flatMap((modifier) =>
      (['right', 'left'] as const).map((drivingSide) =>
        getManeuverShape({ type, modifier, drivingSide, name: '', exitNumber: null }),
      ),
    ),
  );
  return new Map(shapes.map((shape) => [getShapeKey(shape), shape]));
}

function createPage({ path: mainPath, contextPath = '', isMirrored }: ManeuverShape): string {
  return `
    <body style="margin: 0">
      <svg viewBox="0 0 ${MANEUVER_SHAPE_SIZE} ${MANEUVER_SHAPE_SIZE}"
        style="display: block; scale: ${isMirrored ? -1 : 1} 1"
        fill="none" stroke="#fff" stroke-width="5" stroke-linecap="round" stroke-linejoin="round">
        <path d="${contextPath}" opacity="0.35" />
        <path d="${mainPath}" />
      </svg>
    </body>`;
}

/** Renders every maneuver shape as a PNG data URI, for the car display's templates. */
async function renderManeuverImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
  const sizePx = MANEUVER_SHAPE_SIZE * SCALE;
  const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
  const uris: Record<string, string> = {};
  for (const [key, shape] of listShapes()) {
    await page.setContent(createPage(shape));
    const png = await page.screenshot({ omitBackground: true });
    uris[key] = `data:image/png;base64,${png.toString('base64')}`;
  }
  await browser.close();
  writeFileSync(OUTPUT_PATH, `${JSON.stringify({ scale: SCALE, uris }, null, 2)}\n`);
}

void renderManeuverImages();
