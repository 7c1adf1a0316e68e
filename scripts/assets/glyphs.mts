import TinySDF from '@mapbox/tiny-sdf';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { PbfWriter } from 'pbf';

const FONT_DIRECTORY = 'node_modules/@expo-google-fonts/source-sans-3';
const FONT_FILES = {
  'sans-bold': `${FONT_DIRECTORY}/700Bold/SourceSans3_700Bold.ttf`,
  'sans-italic': `${FONT_DIRECTORY}/500Medium_Italic/SourceSans3_500Medium_Italic.ttf`,
};
// Latin, Latin Extended, modifier letters (the Hawaiian ʻokina) and punctuation.
const RANGE_STARTS = [0, 256, 512, 8192];
const RANGE_SIZE = 256;
const BASELINE_OFFSET_PX = 26;

class NodeTinySDF extends TinySDF {
  _createCanvas(size: number): unknown {
    return createCanvas(size, size);
  }
}

/** Returns MapLibre's signed-distance glyph files by relative path. */
export function buildGlyphFiles(): Map<string, Uint8Array> {
  const files = new Map<string, Uint8Array>();
  for (const [fontName, fontPath] of Object.entries(FONT_FILES)) {
    GlobalFonts.registerFromPath(fontPath, fontName);
    const rasterizer = new NodeTinySDF({ fontFamily: `"${fontName}"` });
    for (const start of RANGE_STARTS) {
      const range = `${start}-${start + RANGE_SIZE - 1}`;
      const writer = new PbfWriter();
      writer.writeMessage(
        1,
        () => {
          writer.writeStringField(1, fontName);
          writer.writeStringField(2, range);
          for (let codePoint = Math.max(start, 32); codePoint < start + RANGE_SIZE; codePoint++) {
            writer.writeMessage(3, () => writeGlyph(writer, rasterizer, codePoint), null);
          }
        },
        null,
      );
      files.set(`glyphs/${fontName}/${range}.pbf`, writer.finish());
    }
  }
  return files;
}

/** Field numbers are those of the `glyph` message in MapLibre's glyphs.proto. */
function writeGlyph(writer: PbfWriter, rasterizer: TinySDF, codePoint: number): void {
  const glyph = rasterizer.draw(String.fromCodePoint(codePoint));
  writer.writeVarintField(1, codePoint);
  if (glyph.glyphWidth > 0 && glyph.glyphHeight > 0)
    writer.writeBytesField(2, new Uint8Array(glyph.data));
  writer.writeVarintField(3, glyph.glyphWidth);
  writer.writeVarintField(4, glyph.glyphHeight);
  writer.writeSVarintField(5, glyph.glyphLeft);
  writer.writeSVarintField(6, glyph.glyphTop - BASELINE_OFFSET_PX);
  writer.writeVarintField(7, Math.round(glyph.glyphAdvance));
}
