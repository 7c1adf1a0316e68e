import { createCanvas, Path2D } from '@napi-rs/canvas';

import { LOGO_SHAPES } from '../../src/shared/design/logo';
import { fixedColors } from '../../src/shared/design/tokens';

const ICON_SIZE_PX = 1024;

function drawAppIcon(
  logoFraction: number,
  options: { background?: string; fill?: string } = {},
): Uint8Array {
  const canvas = createCanvas(ICON_SIZE_PX, ICON_SIZE_PX);
  const context = canvas.getContext('2d');
  if (options.background) {
    context.fillStyle = options.background;
    context.fillRect(0, 0, ICON_SIZE_PX, ICON_SIZE_PX);
  }
  const margin = (ICON_SIZE_PX * (1 - logoFraction)) / 2;
  const scale = (ICON_SIZE_PX * logoFraction) / 100;
  context.setTransform(scale, 0, 0, scale, margin, margin);
  for (const shape of LOGO_SHAPES) {
    context.fillStyle = options.fill ?? shape.fill;
    context.fill(new Path2D(shape.path));
  }
  return canvas.toBuffer('image/png');
}

/** Returns the launcher, splash and notification icons by file name. */
export function buildAppIconFiles(): Map<string, Uint8Array> {
  return new Map([
    ['icon.png', drawAppIcon(0.92, { background: fixedColors.brand })],
    // Android masks an adaptive icon to its central two thirds.
    ['adaptive-icon.png', drawAppIcon(0.6)],
    ['monochrome-icon.png', drawAppIcon(0.6, { fill: fixedColors.white })],
    ['splash-icon.png', drawAppIcon(0.8)],
  ]);
}
