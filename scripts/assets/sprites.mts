import { mdiBinoculars, mdiHiking, mdiMapMarkerPath, mdiPineTree, mdiTent } from '@mdi/js';
import { createCanvas, Path2D, type SKRSContext2D } from '@napi-rs/canvas';

import { MAP_PALETTES } from '../../src/features/map/style/palette.config';
import { colorsByScheme, fixedColors } from '../../src/shared/design/tokens';

interface Sprite {
  name: string;
  width: number;
  height: number;
  /** Left, top, right and bottom of the area that stretches to hold a label. */
  labelBox?: [number, number, number, number];
  draw: (context: SKRSContext2D) => void;
}

const KIND_ICONS = {
  trail: mdiHiking,
  campground: mdiTent,
  park: mdiPineTree,
  longtrail: mdiMapMarkerPath,
};
const ICON_VIEWBOX_SIZE = 24;
const SPRITE_GAP = 2;

function drawIcon(
  context: SKRSContext2D,
  iconPath: string,
  x: number,
  y: number,
  size: number,
  color: string,
): void {
  context.translate(x - size / 2, y - size / 2);
  context.scale(size / ICON_VIEWBOX_SIZE, size / ICON_VIEWBOX_SIZE);
  context.fillStyle = color;
  context.fill(new Path2D(iconPath));
}

/** A pill with an icon disc at its left and a pointer under the disc. */
function createPinSprite(
  name: string,
  iconPath: string,
  pillColor: string,
  discColor: string,
  iconColor: string,
): Sprite {
  return {
    name,
    width: 59,
    height: 46,
    labelBox: [35, 0, 43, 46],
    draw(context) {
      context.save();
      context.shadowColor = 'rgba(16, 20, 17, 0.35)';
      context.shadowBlur = 3 * context.getTransform().a;
      context.shadowOffsetY = context.getTransform().a;
      context.fillStyle = pillColor;
      context.fill(new Path2D('M19 4H43A12 15 0 0 1 43 34H25L19 41L13 32.7A15 15 0 0 1 19 4Z'));
      context.restore();
      context.fillStyle = discColor;
      context.beginPath();
      context.arc(19, 19, 11.5, 0, 2 * Math.PI);
      context.fill();
      drawIcon(context, iconPath, 19, 19, 15, iconColor);
    },
  };
}

function listSprites(): Sprite[] {
  const sprites: Sprite[] = [
    {
      name: 'viewpoint',
      width: 18,
      height: 18,
      draw(context) {
        context.fillStyle = MAP_PALETTES.light.viewpointLabel;
        context.beginPath();
        context.roundRect(0.5, 0.5, 17, 17, 5);
        context.fill();
        drawIcon(context, mdiBinoculars, 9, 9, 12, fixedColors.white);
      },
    },
  ];
  for (const palette of Object.values(MAP_PALETTES)) {
    sprites.push({
      name: palette.peakIcon,
      width: 14,
      height: 12,
      draw(context) {
        const triangle = new Path2D('M7 2L12 10.5H2Z');
        context.strokeStyle = palette.halo;
        context.lineWidth = 2;
        context.stroke(triangle);
        context.fillStyle = palette.peakLabel;
        context.fill(triangle);
      },
    });
  }
  for (const kind of ['trail', 'campground', 'park', 'longtrail'] as const) {
    const icon = KIND_ICONS[kind];
    for (const [scheme, colors] of Object.entries(colorsByScheme)) {
      sprites.push(
        createPinSprite(
          `pin-${scheme}-${kind}`,
          icon,
          colors.surface,
          colors[kind],
          colors.onPrimary,
        ),
      );
    }
    const { route, routeCasing } = fixedColors;
    const selectedDiscColor = kind === 'trail' ? route : colorsByScheme.dark[kind];
    sprites.push(
      createPinSprite(`pin-selected-${kind}`, icon, routeCasing, selectedDiscColor, routeCasing),
    );
  }
  return sprites;
}

/** Returns the sprite sheets and their indexes by relative path. */
export function buildSpriteFiles(): Map<string, Uint8Array> {
  const files = new Map<string, Uint8Array>();
  const sprites = listSprites();
  const sheetWidth = sprites.reduce((sum, sprite) => sum + sprite.width + SPRITE_GAP, 0);
  const sheetHeight = Math.max(...sprites.map((sprite) => sprite.height));

  for (const [suffix, pixelRatio] of [
    ['', 1],
    ['@2x', 2],
  ] as const) {
    const canvas = createCanvas(sheetWidth * pixelRatio, sheetHeight * pixelRatio);
    const context = canvas.getContext('2d');
    const index: Record<string, object> = {};
    let x = 0;
    for (const { name, width, height, labelBox, draw } of sprites) {
      context.setTransform(pixelRatio, 0, 0, pixelRatio, x, 0);
      draw(context);
      const content = labelBox?.map((value) => value * pixelRatio);
      index[name] = {
        x,
        y: 0,
        width: width * pixelRatio,
        height: height * pixelRatio,
        pixelRatio,
        ...(content && { content, stretchX: [[content[0], content[2]]] }),
      };
      x += (width + SPRITE_GAP) * pixelRatio;
    }
    files.set(`sprites/sprite${suffix}.png`, canvas.toBuffer('image/png'));
    files.set(`sprites/sprite${suffix}.json`, Buffer.from(JSON.stringify(index)));
  }
  return files;
}
